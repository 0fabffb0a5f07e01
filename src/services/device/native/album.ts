import { launchImageLibrary } from 'react-native-image-picker';
import type { AlbumImage } from '../imageServices';

/** The system picker needs no permission, so it also works with limited photo access. */
export async function pickAlbumImage(): Promise<AlbumImage | null> {
  const { didCancel, errorCode, assets } = await launchImageLibrary({
    mediaType: 'photo',
    // The other modes convert HEIC to JPEG, which drops transparency.
    assetRepresentationMode: 'current',
  });
  if (didCancel) {
    return null;
  }
  const { uri, type = '', width = 0, height = 0 } = assets?.[0] ?? {};
  if (!uri) {
    throw new Error(`launchImageLibrary returned no asset, with errorCode ${errorCode}`);
  }
  return { uri, mimeType: type, pixelCount: width * height };
}
