import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlbumPicker } from '../../hooks/useAlbumPicker';
import { useOpenEditor, type ImageTarget } from '../../hooks/useOpenEditor';
import { useToast } from '../../hooks/useToast';
import { useDeviceServices } from '../../services/device/deviceServices';
import { prepareImage, type PreparedImage } from '../../services/imagePreparation';
import { useAppDispatch } from '../../store/hooks';
import { importImage } from '../../store/imageThunks';

interface PhotoImport {
  isImporting: boolean;
  /** Both resolve to true if a layer was added, and show their own errors. */
  importAlbumPhoto: () => Promise<boolean>;
  importCapturedPhoto: (uri: string) => Promise<boolean>;
}

export function usePhotoImport(target: ImageTarget): PhotoImport {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useDeviceServices();
  const dispatch = useAppDispatch();
  const pickImage = useAlbumPicker();
  const { insertImage } = useOpenEditor();
  const { showToast } = useToast();
  const [isImporting, setIsImporting] = useState(false);

  async function importPhoto(
    pendingImage: Promise<PreparedImage | null>,
    sourceKind: 'camera' | 'album',
  ): Promise<boolean> {
    setIsImporting(true);
    try {
      const preparedImage = await pendingImage;
      const image = preparedImage && (await dispatch(importImage(preparedImage, sourceKind)));
      // A user who has left this screen may have opened another draft.
      if (!image || !navigation.isFocused()) {
        return false;
      }
      insertImage(image, target);
      return true;
    } catch {
      showToast(t('create.photo.notStored'), 'error');
      return false;
    } finally {
      setIsImporting(false);
    }
  }

  return {
    isImporting,
    importAlbumPhoto: () => importPhoto(pickImage(), 'album'),
    importCapturedPhoto: uri =>
      importPhoto(prepareImage(services, { uri, mimeType: 'image/jpeg' }), 'camera'),
  };
}
