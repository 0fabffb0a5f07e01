import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { LayerImage } from '../../artwork/layerFactory';
import { useOpenEditor, type ImageTarget } from '../../hooks/useOpenEditor';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useToast } from '../../hooks/useToast';
import type { StockPhoto } from '../../services/api/generatedApi';
import { useDeviceServices } from '../../services/device/deviceServices';
import { readLayerImage } from '../../services/layerImages';
import { useAppStore } from '../../store/hooks';
import { selectIsOnline } from '../../store/networkSlice';

function toLayerImage({ id, url, width, height }: StockPhoto): LayerImage {
  return {
    imageId: id,
    imageUrl: url,
    imageWidth: width,
    imageHeight: height,
    sourceKind: 'stock',
  };
}

/** Downloads a photo before it becomes a layer, so that the editor never shows an empty frame. */
export function useAddPhoto(target: ImageTarget): {
  addPhoto: (photo: StockPhoto) => void;
  downloadingPhotoId: string | null;
} {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useDeviceServices();
  const store = useAppStore();
  const requireSignIn = useRequireSignIn();
  const { insertImage } = useOpenEditor();
  const { showToast } = useToast();
  const [downloadingPhotoId, setDownloadingPhotoId] = useState<string | null>(null);
  const latestImage = useRef<LayerImage>(null);

  const insertPhoto = useCallback(
    async (image: LayerImage) => {
      latestImage.current = image;
      setDownloadingPhotoId(image.imageId);
      const content = await readLayerImage(services, image).catch(() => null);
      if (latestImage.current !== image) {
        return;
      }
      setDownloadingPhotoId(null);
      if (!navigation.isFocused()) {
        return;
      }
      if (content) {
        insertImage(image, target);
      } else {
        const isOnline = selectIsOnline(store.getState());
        showToast(t(isOnline ? 'library.downloadFailed' : 'library.offlinePhoto'), 'error');
      }
    },
    [navigation, insertImage, services, showToast, store, t, target],
  );

  const addPhoto = useCallback(
    (photo: StockPhoto) => {
      Keyboard.dismiss();
      requireSignIn(() => void insertPhoto(toLayerImage(photo)));
    },
    [insertPhoto, requireSignIn],
  );
  return { addPhoto, downloadingPhotoId };
}
