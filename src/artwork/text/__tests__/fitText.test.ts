import fc from 'fast-check';
import { createText, PROPERTY_OPTIONS } from '../../../testing/layers';
import { isLayerInside } from '../../geometry';

const SMALL_AREA = { w: 220, h: 260 };
const countLines = layer => new Set(layer.glyphs.map(glyph => glyph.y)).size;

test('text that is too wide wraps and keeps its size', async () => {
  const layer = await createText('Happy birthday to you', { fontSize: 64 });

  expect([countLines(layer), layer.fontSize]).toEqual([2, 64]);
});

test('a word that is too wide shrinks on one line', async () => {
  const layer = await createText('NEIGHBOURHOOD', { fontSize: 200 });

  expect(countLines(layer)).toBe(1);
  expect(layer.inkWidth).toBeGreaterThan(385);
});

test('Chinese wraps between characters', async () => {
  expect(countLines(await createText('你好'.repeat(5), { fontSize: 64 }))).toBe(2);
});

test.each([
  ['one word of 200 letters', 'W'.repeat(200), 200],
  ['100 lines', 'W\n'.repeat(100).trim(), 100],
  ['198 line breaks', `W${'\n'.repeat(198)}W`, 2],
  ['198 spaces', `W${' '.repeat(198)}W`, 2],
])('%s fits with every letter', async (_name, text, glyphCount) => {
  const layer = await createText(text, { lineSpacing: 3, letterSpacing: 1 }, SMALL_AREA);

  expect(layer.glyphs).toHaveLength(glyphCount);
  expect(isLayerInside(layer, SMALL_AREA)).toBe(true);
});

test('any text in any style fits with every letter', async () => {
  const anyFraction = (min, max) => fc.integer({ min, max }).map(percent => percent / 100);
  const anyText = fc.string({
    unit: fc.constantFrom(...'WWWMMjjgo  \n'),
    maxLength: 198,
    size: 'max',
  });
  const anyStyle = fc.record({
    fontId: fc.constantFrom('anton', 'pacifico', 'unbounded', 'monoton'),
    fontSize: fc.integer({ min: 8, max: 200 }),
    rotation: fc.integer({ min: -180, max: 180 }),
    curve: fc.oneof(fc.constant(0), fc.integer({ min: -360, max: 360 })),
    align: fc.constantFrom('left', 'center', 'right'),
    letterSpacing: anyFraction(-10, 100),
    lineSpacing: anyFraction(50, 300),
    outlineWidth: anyFraction(0, 20),
  });
  const property = fc.asyncProperty(anyText, anyStyle, async (middle, style) => {
    const text = `W${middle}W`;
    const layer = await createText(text, style, SMALL_AREA);
    expect(isLayerInside(layer, SMALL_AREA)).toBe(true);
    expect(layer.glyphs.length).toBe(text.replace(/\s/g, '').length);
  });

  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 30 });
});
