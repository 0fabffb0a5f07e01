import type { Font } from './api/generatedApi';
import type { DeviceServices } from './device/deviceServices';
import { cacheFile } from './fileCache';

/** Outside `cache`, which the system may empty: the editor needs its fonts offline. */
export const FONT_DIRECTORY = 'documents/fonts';

/** Returns the TrueType bytes of a font or fallback font, downloading them on first use. */
export async function readFontFile(
  services: Pick<DeviceServices, 'apiUrl' | 'files'>,
  font: Pick<Font, 'fileUrl'>,
): Promise<Uint8Array> {
  return services.files.readFile(await cacheFile(services, font.fileUrl, FONT_DIRECTORY));
}
