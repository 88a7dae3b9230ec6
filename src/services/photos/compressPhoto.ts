import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { LIMITS } from '../../../domain/limits';

const JPEG_QUALITY = 0.8;

/** Writes a temporary JPEG that fits `LIMITS.imageLongEdge`, and resolves to its URI. */
export async function compressPhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker's own width and height can be 0, or precede the EXIF rotation.
  let image = await context.renderAsync();
  const { width, height } = image;

  if (Math.max(width, height) > LIMITS.imageLongEdge) {
    const original = image;
    context.resize(
      width > height ? { width: LIMITS.imageLongEdge } : { height: LIMITS.imageLongEdge },
    );
    image = await context.renderAsync();
    original.release();
  }

  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return uri;
}
