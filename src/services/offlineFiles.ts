import type { Catalogue } from './api/generatedApi';
import type { FilePath } from './device/deviceServices';
import { IMAGE_CACHE_DIRECTORY } from './fileCache';
import { FONT_DIRECTORY } from './fontFiles';

/** A font for one of these scripts is 6 to 11 MB, so it is downloaded on first use. */
const LARGE_FONT_SCRIPTS = ['Han', 'Hangul'];

interface OfflineFile {
  url: string;
  directory: FilePath;
}

/** Lists the files that the editor needs to start a design offline, in download order. */
export function listOfflineFiles(activeEntries: Catalogue): OfflineFile[] {
  const { styles, styleColors, fonts, fallbackFonts } = activeEntries;
  const color = styleColors.find(({ styleId }) => styleId === styles[0]?.id);
  const mockupUrls = color
    ? [color.frontMockupUrl, color.backMockupUrl, color.frontThumbUrl, color.backThumbUrl]
    : [];
  const smallFallbackFonts = fallbackFonts.filter(
    font => !font.scripts.some(script => LARGE_FONT_SCRIPTS.includes(script)),
  );
  return [
    ...mockupUrls.map((url): OfflineFile => ({ url, directory: IMAGE_CACHE_DIRECTORY })),
    ...[...fonts, ...smallFallbackFonts].map((font): OfflineFile => ({
      url: font.fileUrl,
      directory: FONT_DIRECTORY,
    })),
  ];
}
