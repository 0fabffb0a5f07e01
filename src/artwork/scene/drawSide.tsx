import {
  ClipOp,
  drawAsPicture,
  Skia,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';
import type { Rectangle, Side } from '../../services/api/generatedApi';
import type { Size } from '../math';
import type { SceneAssets } from './sceneAssets';
import { SideScene } from './SideScene';

/** `viewBox`, in print-area coordinates, is contained and centred in `width` x `height` pixels. */
export interface SideView extends Size {
  side: Side;
  viewBox: Rectangle;
}

/** Draws `view` in the top-left corner of `surface`. The caller disposes of the returned image. */
export async function drawSide(
  surface: SkSurface,
  { side, viewBox, width, height }: SideView,
  assets: SceneAssets,
): Promise<SkImage> {
  const scale = Math.min(width / viewBox.w, height / viewBox.h);
  const picture = await drawAsPicture(<SideScene side={side} assets={assets} pixelScale={scale} />);
  const bounds = { x: 0, y: 0, width, height };
  const canvas = surface.getCanvas();
  canvas.save();
  canvas.clipRect(bounds, ClipOp.Intersect, false);
  canvas.clear(Skia.Color('transparent'));
  canvas.translate(width / 2, height / 2);
  canvas.scale(scale, scale);
  canvas.translate(-viewBox.x - viewBox.w / 2, -viewBox.y - viewBox.h / 2);
  canvas.drawPicture(picture);
  canvas.restore();
  surface.flush();
  picture.dispose();
  return surface.makeImageSnapshot(bounds);
}
