import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { decodeImageLevels } from '../artwork/scene/imageLevels';
import { listFontIds } from '../artwork/scene/sceneAssets';
import type { Rectangle, Side } from '../services/api/generatedApi';
import { SCENE_CATALOGUE } from './effects';
import { loadPackageFont } from './fonts';
import { drawBitmap, type Bitmap } from './pixels';

const RENDERER_ARGUMENTS = '-C server run python -m tests.rendering.parity_renderer'.split(' ');

/** The largest mean difference, of 255, between the app's scene and the server's preview. */
export const SCENE_TOLERANCE = 3;

/** Two images that the server's renderer provides. */
export const PHOTO = {
  imageId: 'colosseum',
  imageUrl: '',
  imageWidth: 2400,
  imageHeight: 1350,
  sourceKind: 'stock',
} as const;
/** The ninth at its bottom right is transparent. */
export const TRANSPARENT_CORNER_PHOTO = {
  ...PHOTO,
  imageId: 'transparent-corner',
  imageWidth: 600,
  imageHeight: 600,
};

interface RenderRequest {
  side: Side;
  printArea: Rectangle;
  /** Without it, the server draws at the preview's scale and also makes the print file. */
  scale?: number;
}

interface ServerRendering {
  scale: number;
  layerSizes: Record<string, [number, number]>;
  preview: Bitmap;
  /** Downscaled to the size of `preview`. */
  printFile?: Bitmap;
  /** Draws `side` with `<SideScene>` from the same files, at the size of `preview`. */
  drawInApp(side: Side): Promise<Bitmap>;
}

async function loadSideFonts(side: Side) {
  const fontIds = side.layers.flatMap(listFontIds);
  return new Map(await Promise.all(fontIds.map(async id => [id, await loadPackageFont(id)])));
}

export function renderOnServer(requests: RenderRequest[]): ServerRendering[] {
  const directory = mkdtempSync(join(tmpdir(), 'inkloom-parity-'));
  const readOutput = (name: string) => new Uint8Array(readFileSync(join(directory, name)));
  try {
    const output = execFileSync('poetry', [...RENDERER_ARGUMENTS, directory], {
      input: JSON.stringify(requests),
      encoding: 'utf8',
    });
    const images = new Map(
      readdirSync(directory)
        .filter(name => name.endsWith('.webp'))
        .map(name => [basename(name, '.webp'), decodeImageLevels(readOutput(name))]),
    );
    return JSON.parse(output).map(({ width, height, scale, layerSizes }, index) => ({
      scale,
      layerSizes,
      preview: { width, height, data: readOutput(`${index}.preview`) },
      printFile: requests[index].scale
        ? undefined
        : { width, height, data: readOutput(`${index}.print`) },
      async drawInApp(side: Side) {
        const viewBox = { x: 0, y: 0, w: width / scale, h: height / scale };
        const assets = { catalogue: SCENE_CATALOGUE, fonts: await loadSideFonts(side), images };
        return drawBitmap({ side, viewBox, width, height }, assets);
      },
    }));
  } finally {
    rmSync(directory, { recursive: true });
  }
}
