import fc from 'fast-check';
import { createImageLayer } from '../src/artwork/layerFactory';
import * as limits from '../src/artwork/limits';
import { resizeLayer, shrinkLayerToFit } from '../src/artwork/resizeLayer';
import type { Layer } from '../src/artwork/types';
import type { Catalogue, Rectangle, Side } from '../src/services/api/generatedApi';
import { createTextLayer } from '../src/testing/textLayers';
import { createUser, getCatalogue } from './support/api';
import { expect, test } from './support/fixtures';

const DESIGN_COUNT = 3;
const PHOTO_COUNT = 3;
const TEXTS = [
  'fjord',
  'Jolly\nQ',
  'مرحبا 123',
  'Hi 😀 ₪ 你好',
  '👧🏽🇯🇵',
  'नमस्ते สวัสดี',
  'a 𓀀',
  'The quick brown fox jumps. '.repeat(7).trim(),
];

function anyValueIn({ min, max }: limits.Range): fc.Arbitrary<number> {
  return fc.integer({ min: min * 100, max: max * 100 }).map(percent => percent / 100);
}

/** Returns 20 random layers, each resized and then pushed into a corner of `area`. */
async function createRandomSide(
  catalogue: Catalogue,
  area: Rectangle,
  seed: number,
): Promise<Side> {
  const anyLayer = fc.record({
    factor: anyValueIn({ min: 0, max: 10 }),
    placement: fc.record({
      x: fc.constantFrom(-999, 999),
      y: fc.constantFrom(-999, 999),
      rotation: anyValueIn(limits.ROTATION_RANGE),
    }),
    photo: fc.constantFrom(...catalogue.stockPhotos),
    style: fc.record({
      text: fc.constantFrom(...TEXTS),
      fontId: fc.constantFrom(...catalogue.fonts.map(font => font.id)),
      fontSize: anyValueIn(limits.FONT_SIZE_RANGE),
      curve: fc.oneof(fc.constant(0), anyValueIn(limits.CURVE_RANGE)),
      outlineWidth: anyValueIn(limits.OUTLINE_WIDTH_RANGE),
      letterSpacing: anyValueIn(limits.LETTER_SPACING_RANGE),
      lineSpacing: anyValueIn(limits.LINE_SPACING_RANGE),
    }),
  });
  const samples = fc.sample(anyLayer, { seed, numRuns: limits.MAX_LAYER_COUNT });
  const layers: Layer[] = [];
  for (const { factor, placement, photo, style } of samples) {
    const layer: Layer =
      layers.length < PHOTO_COUNT
        ? createImageLayer(
            {
              imageId: photo.id,
              imageUrl: photo.url,
              imageWidth: photo.width,
              imageHeight: photo.height,
              sourceKind: 'stock',
            },
            area,
            placement,
          )
        : await createTextLayer({ ...style, ...placement }, area);
    const { x, y } = placement;
    layers.push(shrinkLayerToFit({ ...resizeLayer(layer, factor), x, y }, area));
  }
  return { filterId: null, layers };
}

test('the server accepts any layers that the editor makes at the edges of the print area', async () => {
  const catalogue = await getCatalogue();
  const { client } = await createUser();
  const colors = fc.sample(fc.constantFrom(...catalogue.styleColors), {
    seed: 1,
    numRuns: DESIGN_COUNT,
  });

  for (const [index, { id: colorId, styleId }] of colors.entries()) {
    const { printArea } = catalogue.styles.find(style => style.id === styleId)!;
    const front = await createRandomSide(catalogue, printArea.front, 2 * index);
    const back = await createRandomSide(catalogue, printArea.back, 2 * index + 1);
    const design = {
      title: 'Edges',
      styleId,
      colorId,
      visibility: 'private',
      allowRemix: false,
      front,
      back,
    };

    const response = await client.post('/designs', design, { validateStatus: null });

    expect(response.data).toMatchObject({ title: 'Edges' });
  }
});
