import { readFileSync } from 'node:fs';
import { parseFont, type FontFace } from '../artwork/text/fontFace';
import { readRows } from './csvRows';

type FontColumn = 'id' | 'family' | 'category' | 'license' | 'file';

export const PACKAGE_FONTS = readRows<FontColumn>('catalogue/fonts.csv').map(
  ({ id, family, category, license, file }) => ({
    id,
    family,
    category,
    license,
    path: `node_modules/${file}`,
  }),
);

const parsedFonts = new Map<string, FontFace>();

export function readPackageFont(fontId: string): Uint8Array {
  const entry = PACKAGE_FONTS.find(font => font.id === fontId);
  if (!entry) {
    throw new Error(`fontId must be listed in catalogue/fonts.csv, got ${fontId}`);
  }
  return new Uint8Array(readFileSync(entry.path));
}

/** A `LoadFont` for Node, which reads the font packages in node_modules. */
export async function loadPackageFont(fontId: string): Promise<FontFace> {
  const font = parsedFonts.get(fontId) ?? parseFont(readPackageFont(fontId));
  parsedFonts.set(fontId, font);
  return font;
}
