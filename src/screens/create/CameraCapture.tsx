import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useToast } from '../../hooks/useToast';
import { useDeviceServices } from '../../services/device/deviceServices';
import type { CameraInfo, FlashMode, ViewfinderHandle } from '../../services/device/imageServices';
import { colors, radii, spacing } from '../../theme/tokens';
import { CameraControls } from './CameraControls';
import { useIsForeground } from './useIsForeground';

const PHOTO_ASPECT_RATIO = 3 / 4;

interface CameraCaptureProps {
  /** Empty while the permission request is pending. */
  cameras: CameraInfo[];
  isImporting: boolean;
  onAccept: (photoUri: string) => void;
  onError: () => void;
}

export function CameraCapture({ cameras, isImporting, onAccept, onError }: CameraCaptureProps) {
  const { t } = useTranslation();
  const services = useDeviceServices();
  const { showToast } = useToast();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [frameWidth, setFrameWidth] = useState(0);
  const [cameraIndex, setCameraIndex] = useState(0);
  const [hasStarted, setHasStarted] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [flashMode, setFlashMode] = useState<FlashMode>('off');
  const [photoUri, setPhotoUri] = useState<string>();
  const camera = cameras[cameraIndex];

  useEffect(() => {
    if (photoUri) {
      return () => void services.files.deleteTemporaryFile(photoUri);
    }
  }, [photoUri, services]);

  function fitFrame({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setFrameWidth(Math.min(layout.width, layout.height * PHOTO_ASPECT_RATIO));
  }

  async function capturePhoto(): Promise<void> {
    setIsCapturing(true);
    services.playHaptic('selection');
    try {
      setPhotoUri(await viewfinderRef.current?.capturePhoto(camera?.hasFlash ? flashMode : 'off'));
    } catch {
      showToast(t('create.camera.captureFailed'), 'error');
    }
    setIsCapturing(false);
  }

  return (
    <>
      <View onLayout={fitFrame} style={styles.stage}>
        <View style={[styles.frame, { width: frameWidth }]}>
          {camera && (
            <services.camera.Viewfinder
              ref={viewfinderRef}
              position={camera.position}
              isActive={isFocused && isForeground}
              onStarted={() => setHasStarted(true)}
              // A photo under review does not need the camera.
              onError={() => !photoUri && onError()}
            />
          )}
          {!hasStarted && (
            <ActivityIndicator
              accessible
              accessibilityLabel={t('create.camera.starting')}
              color={colors.screen}
            />
          )}
          {photoUri ? (
            <Image
              accessible
              aria-label={t('create.camera.captured')}
              source={{ uri: photoUri }}
              resizeMode="contain"
              style={styles.photo}
            />
          ) : null}
        </View>
      </View>
      <Text variant="small" color={colors.hint} align="center" style={styles.hint}>
        {t(photoUri ? 'create.camera.reviewHint' : 'create.camera.hint')}
      </Text>
      <View style={styles.controls}>
        {photoUri ? (
          <>
            <Button
              variant="outline"
              label={t('create.camera.retake')}
              disabled={isImporting}
              testID="camera-button-retake"
              onPress={() => setPhotoUri(undefined)}
              style={styles.action}
            />
            <Button
              label={t('create.camera.usePhoto')}
              loading={isImporting}
              testID="camera-button-accept"
              onPress={() => onAccept(photoUri)}
              style={styles.action}
            />
          </>
        ) : (
          <CameraControls
            flashMode={camera?.hasFlash ? flashMode : null}
            canCapture={hasStarted && !isCapturing}
            canFlip={cameras.length > 1 && !isCapturing}
            onChangeFlashMode={setFlashMode}
            onCapture={capturePhoto}
            onFlip={() => setCameraIndex((cameraIndex + 1) % cameras.length)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', marginHorizontal: spacing.md },
  frame: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.xl,
    backgroundColor: colors.text,
  },
  photo: { position: 'absolute', width: '100%', height: '100%', backgroundColor: colors.text },
  hint: { paddingTop: spacing.md, paddingHorizontal: spacing.xl },
  controls: {
    minHeight: 112,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  action: { flex: 1 },
});
