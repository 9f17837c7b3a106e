import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";

const MAX_SIDE_PIXELS = 2_048;
const JPEG_QUALITY = 0.8;

/**
 * Re-encodes `sourceUri` as a temporary JPEG and resolves with its URI. Decoding applies the EXIF
 * orientation and only the pixels are encoded, so even a small photo must pass through here to
 * lose its location.
 */
export async function normalizePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: MAX_SIDE_PIXELS,
    maxHeight: MAX_SIDE_PIXELS,
  });
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    // Each holds a native bitmap of up to 16 MB until it is released or garbage-collected.
    image?.release();
    context.release();
  }
}
