import { createPhoto, createText } from '../../testing/layers';
import { checkPrint, getEffectiveDpi } from '../printCheck';

const STYLE = { pixelsPerCm: 14 };
const INVERT = { matrix: [-1, 0, 0, 0, 1, 0, -1, 0, 0, 1, 0, 0, -1, 0, 1, 0, 0, 0, 1, 0] };

function checkLayers(layers, { hex = '#FFFFFF', filterId = null } = {}) {
  const document = { front: { filterId: null, layers: [] }, back: { filterId, layers } };
  return checkPrint(document, STYLE, { hex }, { filtersById: new Map([['invert', INVERT]]) });
}

const listKinds = (...parameters) => checkLayers(...parameters).map(finding => finding.kind);

test('a sharp photo and clear text have no findings', async () => {
  expect(listKinds([createPhoto(), await createText('Hello')])).toEqual([]);
});

test('3000 pixels across 10 inches are 300 DPI', () => {
  expect(getEffectiveDpi(createPhoto({ scale: 1.27 }), 10)).toBeCloseTo(300);
});

test('a tight crop under 150 DPI is reported with its side', () => {
  const layer = createPhoto({ crop: { x: 0, y: 0, w: 0.3, h: 0.3 } });

  expect(checkLayers([layer])).toMatchObject([{ kind: 'lowResolution', sideName: 'back', layer }]);
});

test.each([
  [999, ['smallImage']],
  [1000, []],
])('a %i px image printed small has the findings %j', (imageWidth, expected) => {
  expect(listKinds([createPhoto({ imageWidth, imageHeight: 600, scale: 0.2 })])).toEqual(expected);
});

test("text near the shirt's colour is reported", async () => {
  expect(listKinds([await createText('Hello', { colorHex: '#F7EEDB' })])).toEqual(['lowContrast']);
});

test('a contrasting outline makes text readable', async () => {
  const style = { colorHex: '#FFFFFF', outlineWidth: 0.04, outlineColorHex: '#000000' };

  expect(listKinds([await createText('Hello', style)])).toEqual([]);
});

test("text in front of a photo is not compared with the shirt's colour", async () => {
  expect(listKinds([createPhoto(), await createText('Hi', { colorHex: '#FFFFFF', z: 1 })])).toEqual(
    [],
  );
});

test("emoji are not compared with the shirt's colour", async () => {
  expect(listKinds([await createText('😀', { colorHex: '#FFFFFF' })])).toEqual([]);
});

test("contrast is measured after the side's filter", async () => {
  expect(listKinds([await createText('Hello')], { filterId: 'invert' })).toEqual(['lowContrast']);
});

test('text under 7 mm is reported', async () => {
  expect(listKinds([await createText('Hello', { fontSize: 8 })])).toEqual(['smallText']);
});

test.each([
  ['lowResolution', async () => createPhoto({ imageWidth: 1100, imageHeight: 800 })],
  ['lowContrast', () => createText('Hello', { colorHex: '#FAFAFA' })],
  ['smallText', () => createText('Hello', { fontSize: 8 })],
])('the fix for %s removes the finding', async (_kind, createLayer) => {
  const [{ layer, fix }] = checkLayers([await createLayer()]);

  expect(listKinds([{ ...layer, ...fix }])).toEqual([]);
});
