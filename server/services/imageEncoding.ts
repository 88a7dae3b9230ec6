import sharp from 'sharp';
import { LIMITS } from '../../domain/limits';
import { Refusal } from '../errors';

export const IMAGE_VARIANTS = ['full', 'thumbnail'] as const;
export type ImageVariant = (typeof IMAGE_VARIANTS)[number];
export type EncodedImage = Record<ImageVariant, Buffer>;

// The JPEG, PNG and WebP signatures. Checking them first keeps SVG and the rest from a decoder.
const ACCEPTED_SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

// Each upload is decoded once, so libvips' operation cache would only hold memory.
sharp.cache(false);

function throwUnsupportedImage(): never {
  throw new Refusal(415, 'unsupported_type', 'Use an undamaged JPEG, PNG or WebP photo.');
}

/** Re-encodes an upload as upright JPEGs without metadata. */
export async function encodeImage(upload: Buffer): Promise<EncodedImage> {
  if (!ACCEPTED_SIGNATURE.test(upload.toString('hex', 0, 12))) throwUnsupportedImage();

  // Some phone cameras write JPEGs that decode with warnings, which sharp rejects by default.
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(throwUnsupportedImage);
  if (width * height > LIMITS.imagePixels) {
    const message = `A photo can have at most ${LIMITS.imagePixels / 1e6} megapixels.`;
    throw new Refusal(413, 'too_large', message);
  }

  const full = await image
    .autoOrient()
    .resize(LIMITS.imageLongEdge, LIMITS.imageLongEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(throwUnsupportedImage);
  const thumbnail = await sharp(full)
    .resize({ width: LIMITS.thumbnailWidth, withoutEnlargement: true })
    .jpeg({ quality: 72 })
    .toBuffer();
  return { full, thumbnail };
}
