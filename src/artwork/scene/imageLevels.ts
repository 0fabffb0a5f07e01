import { FilterMode, MipmapMode, Skia, type SkImage } from '@shopify/react-native-skia';

/**
 * An image followed by its successive halvings. They replace mipmaps, which Skia ignores in a
 * child shader on the CPU but not on a GPU. None is a texture, so any thread can draw them.
 */
export type ImageLevels = readonly [SkImage, ...SkImage[]];

function halveImage(image: SkImage): SkImage {
  const source = { x: 0, y: 0, width: image.width(), height: image.height() };
  const width = Math.ceil(source.width / 2);
  const height = Math.ceil(source.height / 2);
  const surface = Skia.Surface.Make(width, height);
  if (!surface) {
    throw new Error(`Skia could not allocate a ${width} x ${height} surface`);
  }
  const canvas = surface.getCanvas();
  const destination = { ...source, width, height };
  canvas.clear(Skia.Color('transparent'));
  canvas.drawImageRectOptions(image, source, destination, FilterMode.Linear, MipmapMode.None);
  const halvedImage = surface.makeImageSnapshot();
  surface.dispose();
  return halvedImage;
}

export function decodeImageLevels(bytes: Uint8Array): ImageLevels {
  const data = Skia.Data.fromBytes(bytes);
  let image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) {
    throw new Error(`Skia could not decode an image of ${bytes.length} bytes`);
  }
  const levels: [SkImage, ...SkImage[]] = [image];
  while (image.width() > 1) {
    image = halveImage(image);
    levels.push(image);
  }
  return levels;
}

/** Returns the smallest level that is at least `minWidth` wide, or else the largest. */
export function selectImageLevel(levels: ImageLevels, minWidth: number): SkImage {
  return levels.filter(level => level.width() >= Math.round(minWidth)).pop() ?? levels[0];
}
