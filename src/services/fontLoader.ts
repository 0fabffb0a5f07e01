import { parseFont, type FontFace } from '../artwork/text/fontFace';
import type { Font } from './api/generatedApi';
import type { DeviceServices } from './device/deviceServices';
import { readFontFile } from './fontFiles';

type FontFile = Pick<Font, 'fileUrl'>;

/** Both maps are keyed by `fileUrl`, which identifies immutable content. */
const loadedFonts = new Map<string, FontFace>();
const pendingFonts = new Map<string, Promise<FontFace>>();

export function getLoadedFont({ fileUrl }: FontFile): FontFace | undefined {
  return loadedFonts.get(fileUrl);
}

/** Returns the parsed font, downloading its file on first use. A failure is not cached. */
export async function loadFont(
  services: Pick<DeviceServices, 'apiUrl' | 'files'>,
  { fileUrl }: FontFile,
): Promise<FontFace> {
  const knownFont = loadedFonts.get(fileUrl) ?? pendingFonts.get(fileUrl);
  if (knownFont) {
    return knownFont;
  }
  const pendingFont = readFontFile(services, { fileUrl }).then(parseFont);
  pendingFonts.set(fileUrl, pendingFont);
  try {
    const font = await pendingFont;
    loadedFonts.set(fileUrl, font);
    return font;
  } finally {
    pendingFonts.delete(fileUrl);
  }
}
