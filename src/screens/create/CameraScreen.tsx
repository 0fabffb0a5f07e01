import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { ScreenProps } from '../../navigation/types';
import { useDeviceServices } from '../../services/device/deviceServices';
import { CameraCapture } from './CameraCapture';
import { CameraUnavailable } from './CameraUnavailable';
import { useCameraAccess } from './useCameraAccess';
import { usePhotoImport } from './usePhotoImport';

export function CameraScreen({ navigation, route }: ScreenProps<'Camera'>) {
  const { t } = useTranslation();
  const { target } = route.params;
  const services = useDeviceServices();
  const paddingBottom = useBottomPadding();
  const { access, retryAccess, reportFailure } = useCameraAccess();
  const { isImporting, importAlbumPhoto, importCapturedPhoto } = usePhotoImport(target);
  const recoveryActions = {
    denied: () => void services.openSystemSettings(),
    missing: () => navigation.replace('Library', { target }),
    failed: retryAccess,
  };
  return (
    <Screen style={{ paddingBottom }}>
      <Header title={t('create.camera.title')} leading="close" />
      {access.status === 'unavailable' ? (
        <CameraUnavailable
          reason={access.reason}
          isImporting={isImporting}
          onRecover={recoveryActions[access.reason]}
          onOpenAlbum={importAlbumPhoto}
        />
      ) : (
        <CameraCapture
          cameras={access.status === 'granted' ? access.cameras : []}
          isImporting={isImporting}
          onAccept={importCapturedPhoto}
          onError={reportFailure}
        />
      )}
    </Screen>
  );
}
