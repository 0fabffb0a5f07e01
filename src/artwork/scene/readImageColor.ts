import { AlphaType, ColorType } from '@shopify/react-native-skia';
import type { ImageLayer } from '../../services/api/generatedApi';
import { formatHexColor } from '../color';
import { getLayerFrame, toFramePoint } from '../geometry';
import type { Point } from '../math';
import type { SceneAssets } from './sceneAssets';

const PIXEL_INFO = {
  width: 1,
  height: 1,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Unpremul,
};

function toPixelIndex(fraction: number, length: number): number {
  return Math.min(Math.floor(fraction * length), length - 1);
}

/**
 * Returns the colour of the layer's image, before any effect, at a print-area `point`.
 * Returns null outside the frame and where the image is transparent.
 */
export function readImageColor(
  assets: SceneAssets,
  layer: ImageLayer,
  point: Point,
): string | null {
  const image = assets.images.get(layer.imageId)?.[0];
  const frame = getLayerFrame(layer);
  const { x, y } = toFramePoint(point, frame);
  if (!image || Math.abs(x) > frame.width / 2 || Math.abs(y) > frame.height / 2) {
    return null;
  }
  const { crop, flipX, flipY } = layer;
  const pixel = image.readPixels(
    toPixelIndex(crop.x + crop.w * (0.5 + (flipX ? -x : x) / frame.width), image.width()),
    toPixelIndex(crop.y + crop.h * (0.5 + (flipY ? -y : y) / frame.height), image.height()),
    PIXEL_INFO,
  );
  const [red = 0, green = 0, blue = 0, alpha = 0] = pixel ?? [];
  return alpha > 0 ? formatHexColor([red, green, blue]) : null;
}
