import { Skia } from '@shopify/react-native-skia';
import { loadPackageFont, PACKAGE_FONTS, readPackageFont } from '../../../testing/fonts';
import { AREA, createText, loadFontsFor } from '../../../testing/layers';
import { clampLayerPosition } from '../../geometry';
import { getGlyphOutline, parseFont } from '../fontFace';
import { listMissingCharacters } from '../fontFallback';
import { normalizeText } from '../normalizeText';

const listGlyphIds = layer => layer.glyphs.map(glyph => glyph.glyphId);
const listFontIds = layer => [...new Set(layer.glyphs.map(glyph => glyph.fontId))];

async function shapeWithFont(fontId, text) {
  const { glyphs } = (await loadPackageFont(fontId)).layout(text);
  return glyphs.map(glyph => glyph.id);
}

/** Measures the ink of a layer in one font with Skia, independently of the layout's own bounds. */
async function measureInk(layer) {
  const font = await loadPackageFont(layer.fontId);
  const scale = layer.fontSize / font.unitsPerEm;
  const ink = Skia.PathBuilder.Make();
  for (const { glyphId, x, y, rotation } of layer.glyphs) {
    const matrix = Skia.Matrix()
      .translate(layer.x + x, layer.y + y)
      .rotate((rotation * Math.PI) / 180)
      .scale(scale, scale);
    ink.addPath(Skia.Path.MakeFromSVGString(getGlyphOutline(font, glyphId)), matrix);
  }
  const { x, y, width, height } = ink.build().computeTightBounds();
  return { left: x, top: y, right: x + width, bottom: y + height };
}

describe('ink bounds', () => {
  const edges = [
    ['left', { x: -999 }, 0],
    ['right', { x: 999 }, AREA.w],
    ['top', { y: -999 }, 0],
    ['bottom', { y: 999 }, AREA.h],
  ];

  test.each(edges)(
    'fjord in Pacifico just touches the %s edge',
    async (edge, position, expected) => {
      const layer = await createText('fjord', { fontId: 'pacifico', fontSize: 120 });

      const ink = await measureInk(clampLayerPosition({ ...layer, ...position }, AREA));

      expect(ink[edge]).toBeCloseTo(expected, 1);
    },
  );

  test.each(edges)('curved text just touches the %s edge', async (edge, position, expected) => {
    const layer = await createText('Go figure', { fontId: 'shrikhand', curve: 150, ...position });

    expect((await measureInk(layer))[edge]).toBeCloseTo(expected, 1);
  });

  test('the ink width is exact in each of the 77 fonts', async () => {
    const fonts = PACKAGE_FONTS.filter(font => font.category !== 'fallback');
    expect(fonts).toHaveLength(77);
    for (const { id: fontId } of fonts) {
      const layer = await createText('Jolly fig 7', { fontId });
      const { left, right } = await measureInk(layer);
      expect(right - left).toBeCloseTo(layer.inkWidth, 1);
    }
  });

  test('an outline extends the ink on both sides', async () => {
    const plain = await createText('Hello', { fontSize: 50 });
    const outlined = await createText('Hello', { fontSize: 50, outlineWidth: 0.1 });

    expect(outlined.inkWidth - plain.inkWidth).toBeCloseTo(10, 1);
  });
});

describe('scripts', () => {
  test('Arabic letters take their joined forms', async () => {
    const layer = await createText('مرحبا 123');

    const joinedIds = await shapeWithFont('noto-sans-arabic', 'مرحبا');
    expect(listGlyphIds(layer).slice(3).sort()).toEqual(joinedIds.sort());
  });

  test('the first Arabic letter is the rightmost glyph', async () => {
    const { glyphs } = await createText('مرحبا 123');

    const rightmost = glyphs.reduce((best, glyph) => (glyph.x > best.x ? glyph : best));
    expect(rightmost.glyphId).toBe((await shapeWithFont('noto-sans-arabic', 'مر')).at(-1));
  });

  test('digits after Arabic are on its left and read left to right', async () => {
    const layer = await createText('مرحبا 123');

    expect(listGlyphIds(layer).slice(0, 3)).toEqual(await shapeWithFont('anton', '123'));
  });

  test('brackets are mirrored in right-to-left text', async () => {
    const layer = await createText('(שלום)');

    expect(listGlyphIds(layer).slice(0, 1)).toEqual(await shapeWithFont('anton', '('));
  });

  test('letter spacing does not separate Arabic letters', async () => {
    const spaced = await createText('مرحبا', { letterSpacing: 0.5 });

    expect(spaced.glyphs).toEqual((await createText('مرحبا')).glyphs);
  });

  test('a Latin-only font falls back for emoji, currency signs and Chinese', async () => {
    const layer = await createText('Hi 😀 ₪ 你好', { fontId: 'graduate' });

    expect(listFontIds(layer)).toEqual(['graduate', 'twemoji', 'noto-sans', 'noto-sans-sc']);
  });

  test.each([
    ['日本です', 'noto-sans-jp'],
    ['안녕', 'noto-sans-kr'],
    ['नमस्ते', 'noto-sans-devanagari'],
    ['สวัสดี', 'noto-sans-thai'],
    ['Привет', 'noto-sans'],
  ])('%s is drawn in %s', async (text, fontId) => {
    expect(listFontIds(await createText(text))).toEqual([fontId]);
  });

  test('Latin text loads no fallback font', async () => {
    expect([...(await loadFontsFor('Café & co.\nNo. 1')).keys()]).toEqual(['anton']);
  });

  test('a character that no font has is listed once', async () => {
    const source = { text: 'A𓀀B𓀀', fontId: 'anton' };

    expect(listMissingCharacters(source, await loadFontsFor(source.text))).toEqual(['𓀀']);
  });
});

describe('emoji', () => {
  test('a skin tone and a flag with letter spacing are two symbols and one gap', async () => {
    const plain = await createText('👧🏽🇯🇵', { fontSize: 100 });
    const spaced = await createText('👧🏽🇯🇵', { fontSize: 100, letterSpacing: 0.5 });

    expect(Math.round(plain.inkWidth / 100)).toBe(2);
    expect(spaced.inkWidth - plain.inkWidth).toBeCloseTo(50, 1);
  });

  test.each(['❤️', '1️⃣', '🏳️‍🌈', '👨‍👩‍👧'])('%s is one symbol', async text => {
    expect((await createText(text, { fontSize: 100 })).inkWidth).toBeLessThan(101);
  });

  test('the parts of an emoji have outlines in a font that has laid nothing out', async () => {
    const { glyphs } = await createText('😀');
    const font = parseFont(readPackageFont('twemoji'));

    expect(glyphs.map(glyph => getGlyphOutline(font, glyph.glyphId)[0])).toEqual(['M', 'M', 'M']);
  });
});

describe('lines and curves', () => {
  test('baselines are lineSpacing em apart', async () => {
    const { glyphs } = await createText('H\nH', { fontSize: 50, lineSpacing: 2 });

    expect(glyphs[1].y - glyphs[0].y).toBeCloseTo(100, 1);
  });

  test.each([
    ['left', 0],
    ['center', 1],
    ['right', 2],
  ])('%s alignment puts a lone letter under letter %i of three', async (align, index) => {
    const { glyphs } = await createText('HHH\nH', { align });

    expect(glyphs[3].x).toBeCloseTo(glyphs[index].x, 1);
  });

  test.each([120, -120])(
    'a curve of %i moves the ends in the direction of its sign',
    async curve => {
      const { glyphs } = await createText('HHHHH', { curve });

      expect(Math.sign(glyphs[0].y - glyphs[2].y)).toBe(Math.sign(curve));
    },
  );

  test('the curve is the arc that the line spans', async () => {
    const { glyphs } = await createText('HHH', { curve: 180 });

    expect(glyphs.map(glyph => glyph.rotation)).toEqual([-60, 0, 60]);
  });

  test('a negative curve spreads the baseline so that the tops of letters stay apart', async () => {
    const getGap = ({ glyphs }) => Math.hypot(glyphs[1].x - glyphs[0].x, glyphs[1].y - glyphs[0].y);
    const straight = await createText('HHHHH');

    const curved = await createText('HHHHH', { curve: -180 });

    expect(getGap(curved)).toBeGreaterThan(1.5 * getGap(straight));
  });

  test('glyph coordinates have at most two decimals', async () => {
    const { glyphs } = await createText('Rounded', { curve: 77, fontSize: 33 });

    expect(JSON.stringify(glyphs)).not.toMatch(/\.\d{3}/);
  });
});

test.each([
  ['  Hello \n', 'Hello'],
  ['a\r\nb\u2028c', 'a\nb\nc'],
  ['a\tb\u0000', 'a b'],
  ['Cafe\u0301', 'Café'],
  ['a\uD83D😀', 'a😀'],
])('normalizeText(%j) is %j', (text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});
