import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../services/device/deviceServices';
import { prepareImage, type PreparedImage } from '../services/imagePreparation';
import { useToast } from './useToast';

// Above the largest phone sensor. Decoding more could exhaust the app's memory.
const MAX_MEGAPIXELS = 250;

/**
 * Returns a function that opens the album and prepares the chosen picture for upload. It resolves
 * to null if the user cancels, and after it has shown an error.
 */
export function useAlbumPicker(): () => Promise<PreparedImage | null> {
  const { t } = useTranslation();
  const services = useDeviceServices();
  const { showToast } = useToast();

  function reportFailure(message: string): null {
    showToast(message, 'error');
    return null;
  }

  return async function pickImage() {
    const source = await services
      .pickAlbumImage()
      .catch(() => reportFailure(t('create.photo.albumFailed')));
    if (!source) {
      return null;
    }
    const image =
      source.pixelCount > MAX_MEGAPIXELS * 1e6
        ? reportFailure(t('create.photo.tooLarge', { limit: MAX_MEGAPIXELS }))
        : await prepareImage(services, source).catch(() =>
            reportFailure(t('create.photo.unreadable')),
          );
    await services.files.deleteTemporaryFile(source.uri);
    return image;
  };
}
