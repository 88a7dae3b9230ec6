import { z } from 'zod';

const draftPhotoSchema = z.object({
  /** A local file's URI, or the server path of a photo that a record already holds. */
  source: z.string(),
  /** The server path, which is null until the upload succeeds. */
  path: z.string().nullable(),
});

export type DraftPhoto = z.infer<typeof draftPhotoSchema>;

export function toDraftPhotos(paths: readonly string[]): DraftPhoto[] {
  return paths.map((path) => ({ source: path, path }));
}

export function isServerPath(source: string): boolean {
  return source.startsWith('/');
}

export function getLocalUris(photos: readonly DraftPhoto[]): string[] {
  return photos.map((photo) => photo.source).filter((source) => !isServerPath(source));
}

/** Marks the local files of a stored draft for upload, as the server expires unattached uploads. */
export function resetUploads(photos: readonly DraftPhoto[]): DraftPhoto[] {
  return photos.map(({ source }) => ({ source, path: isServerPath(source) ? source : null }));
}

/** For a form's schema: refuses unfinished uploads, and outputs the server paths. */
export const uploadedPathsSchema = z
  .array(draftPhotoSchema)
  .refine(
    (photos) => photos.every((photo) => photo.path !== null),
    'A photo has not uploaded yet. Wait for it, or remove it.',
  )
  .transform((photos) => photos.flatMap((photo) => photo.path ?? []));
