import { readdirSync } from 'node:fs';
import { requiresSquareCrop } from '../../../src/artwork/crop';
import { getLayerSize, isLayerInside } from '../../../src/artwork/geometry';
import { checkPrint } from '../../../src/artwork/printCheck';
import { fitTextLayer } from '../../../src/artwork/text/fitText';
import { loadTextFonts } from '../../../src/artwork/text/fontFallback';
import { SIDE_NAMES } from '../../../src/artwork/types';
import { loadPackageFont } from '../../../src/testing/fonts';
import { buildDocument } from '../buildDocument';
import { readProduct } from '../catalogueFiles';
import { TEMPLATE_SOURCES } from '../sources';

test('catalogue/templates has one file for each source', () => {
  const expectedFileNames = TEMPLATE_SOURCES.map(({ id }) => `${id}.json`).sort();

  expect(readdirSync('catalogue/templates').sort()).toEqual(expectedFileNames);
});

test('buildDocument rejects a photo that is not in the starter pack', async () => {
  const [source] = TEMPLATE_SOURCES;
  const front = [{ ...source.front[0], photoId: 'missing' }];

  await expect(buildDocument({ ...source, front })).rejects.toThrow('manifest.csv, got missing');
});

describe.each(TEMPLATE_SOURCES)('$title', source => {
  const product = readProduct(source.colorId);
  let document;
  let entries;

  beforeAll(async () => {
    document = await buildDocument(source);
    entries = SIDE_NAMES.flatMap(sideName =>
      document[sideName].layers.map(layer => ({ layer, area: product.printArea[sideName] })),
    );
  });

  test('is inside its print areas', () => {
    const outsideEntries = entries.filter(({ layer, area }) => !isLayerInside(layer, area));

    expect(outsideEntries.map(({ layer }) => layer.id)).toEqual([]);
  });

  test('passes the print check', () => {
    const findings = checkPrint(document, product, product);

    expect(findings.map(({ kind, layer }) => `${layer.id}: ${kind}`)).toEqual([]);
  });

  test('keeps its text unchanged when the editor lays it out again', async () => {
    for (const { layer, area } of entries.filter(entry => entry.layer.type === 'text')) {
      const fonts = await loadTextFonts(layer, loadPackageFont);

      expect(fitTextLayer(layer, fonts, area)).toEqual(layer);
    }
  });

  test('has a square frame for each shape that requires one', () => {
    const distortedEntries = entries.filter(({ layer }) => {
      const { width, height } = getLayerSize(layer);
      return requiresSquareCrop(layer.shape) && Math.abs(width - height) > 0.1;
    });

    expect(distortedEntries).toEqual([]);
  });
});
