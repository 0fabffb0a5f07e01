/** Reads catalogue/. Paths are relative to the repository, where npm runs scripts. */
import { imageSize } from 'image-size';
import { readFileSync } from 'node:fs';
import type { Area } from '../../src/artwork/geometry';
import type { LayerImage } from '../../src/artwork/layerFactory';
import type { SideName } from '../../src/artwork/types';
import { readRows } from '../../src/testing/csvRows';

const STARTER_DIRECTORY = 'catalogue/photos/starter';

export interface Product {
  styleId: string;
  hex: string;
  pixelsPerCm: number;
  printArea: Record<SideName, Area>;
}

function readRow<Column extends string>(filePath: string, id: string): Record<Column, string> {
  const row = readRows<Column | 'id'>(filePath).find(candidate => candidate.id === id);
  if (!row) {
    throw new Error(`id must be listed in ${filePath}, got ${id}`);
  }
  return row;
}

export function readProduct(colorId: string): Product {
  const { style_id: styleId, hex } = readRow<'style_id' | 'hex'>('catalogue/colors.csv', colorId);
  const style = readRow('catalogue/styles.csv', styleId);
  const metadata = readFileSync(`catalogue/mockups/${styleId}-front/metadata.json`, 'utf8');
  const pixelsPerCm = (JSON.parse(metadata) as { pixels_per_cm: number }).pixels_per_cm;
  const getArea = (sideName: SideName) => ({
    w: Number(style[`${sideName}_print_width_cm`]) * pixelsPerCm,
    h: Number(style[`${sideName}_print_height_cm`]) * pixelsPerCm,
  });
  const printArea = { front: getArea('front'), back: getArea('back') };
  return { styleId, hex, pixelsPerCm, printArea };
}

export function readStarterPhoto(photoId: string): LayerImage {
  const { file } = readRow<'file'>(`${STARTER_DIRECTORY}/manifest.csv`, photoId);
  const imageUrl = `${STARTER_DIRECTORY}/${file}`;
  const { width, height } = imageSize(readFileSync(imageUrl));
  return {
    imageId: photoId,
    imageUrl,
    imageWidth: width,
    imageHeight: height,
    sourceKind: 'stock',
  };
}
