import ImageResizer from '@bam.tech/react-native-image-resizer';
import type { ResizedImage, ResizeOptions } from '../imageServices';

// The library applies all eight EXIF orientations, but gets the mirrored ones wrong when it also
// rotates (bamlab/react-native-image-resizer#402).
const ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

export async function resizeImage(
  sourceUri: string,
  { maxLongSide, format, quality }: ResizeOptions,
): Promise<ResizedImage> {
  const { uri, width, height, size } = await ImageResizer.createResizedImage(
    sourceUri,
    maxLongSide,
    maxLongSide,
    format,
    quality,
    ROTATION_DEGREES,
    DEFAULT_OUTPUT_DIRECTORY,
    KEEP_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
  return { uri, width, height, byteCount: size };
}
