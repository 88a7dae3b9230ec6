import { access, constants, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ConfigurationError, createNotFoundRefusal, UnavailableError } from '../errors';
import { IMAGE_VARIANTS, type EncodedImage, type ImageVariant } from './imageEncoding';

export interface MediaFiles {
  write(id: string, image: EncodedImage): Promise<void>;
  read(id: string, variant: ImageVariant): Promise<Buffer<ArrayBuffer>>;
  remove(id: string): Promise<void>;
}

function throwUnavailable(error: unknown): never {
  throw new UnavailableError('media', error);
}

export async function createMediaFiles(directory: string): Promise<MediaFiles> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch {
    throw new ConfigurationError(
      `Cannot write to ${directory}. Set MEDIA_DIR to a writable directory.`,
    );
  }
  const getPath = (id: string, variant: ImageVariant): string =>
    join(directory, `${id}.${variant}.jpg`);

  return {
    async write(id, image) {
      await Promise.all(
        IMAGE_VARIANTS.map((variant) =>
          writeFile(getPath(id, variant), image[variant], { flush: true }),
        ),
      ).catch(throwUnavailable);
    },
    read: (id, variant) =>
      readFile(getPath(id, variant)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') throw createNotFoundRefusal('photo');
        return throwUnavailable(error);
      }),
    async remove(id) {
      await Promise.all(IMAGE_VARIANTS.map((variant) => rm(getPath(id, variant), { force: true })));
    },
  };
}
