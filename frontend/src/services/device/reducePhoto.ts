import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

const TARGET_BYTES = 320_000;

type Encoding = { maxEdgePixels: number; quality: number };

const PREFERRED_ENCODINGS: Encoding[] = [
  { maxEdgePixels: 1800, quality: 0.6 },
  { maxEdgePixels: 1600, quality: 0.5 },
  { maxEdgePixels: 1400, quality: 0.45 },
];

/** Below this, handwriting on an A4 sheet is hard to read, so it is used whatever its size. */
const SMALLEST_ENCODING: Encoding = { maxEdgePixels: 1280, quality: 0.4 };

async function encodeJpeg(image: ImageRef, { maxEdgePixels, quality }: Encoding): Promise<string> {
  const scale = Math.min(1, maxEdgePixels / Math.max(image.width, image.height));
  const context = ImageManipulator.manipulate(image).resize({
    width: Math.round(image.width * scale),
    height: Math.round(image.height * scale),
  });
  const resizedImage = await context.renderAsync();
  try {
    return (await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
  } finally {
    resizedImage.release();
    context.release();
  }
}

/**
 * Returns the URI of a temporary JPEG of about 300 KB. The manipulator applies the EXIF
 * orientation while decoding, so the dimensions are read from the decoded image.
 */
export async function reducePhoto(
  captureUri: string,
  getByteCount: (uri: string) => Promise<number>,
): Promise<string> {
  const context = ImageManipulator.manipulate(captureUri);
  const uprightImage = await context.renderAsync();
  try {
    for (const encoding of PREFERRED_ENCODINGS) {
      const uri = await encodeJpeg(uprightImage, encoding);
      if ((await getByteCount(uri)) <= TARGET_BYTES) return uri;
    }
    return await encodeJpeg(uprightImage, SMALLEST_ENCODING);
  } finally {
    uprightImage.release();
    context.release();
  }
}
