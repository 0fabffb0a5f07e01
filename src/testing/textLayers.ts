import type { Area } from '../artwork/geometry';
import { createBlankText } from '../artwork/layerFactory';
import { fitTextLayer } from '../artwork/text/fitText';
import { loadTextFonts } from '../artwork/text/fontFallback';
import type { TextLayer } from '../services/api/generatedApi';
import { loadPackageFont } from './fonts';

/** Lays text out as the editor does, with the fonts of the catalogue's packages. */
export async function createTextLayer(
  properties: Partial<TextLayer>,
  area: Area,
): Promise<TextLayer> {
  const source = { ...createBlankText(area), ...properties };
  return fitTextLayer(source, await loadTextFonts(source, loadPackageFont), area);
}
