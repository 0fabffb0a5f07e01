import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, usePhotoOutput, VisionCamera } from 'react-native-vision-camera';
import type { CameraPosition, CameraService, ViewfinderProps } from '../imageServices';

const POSITIONS: CameraPosition[] = ['back', 'front'];

function Viewfinder({ position, ref, ...props }: ViewfinderProps) {
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg', quality: 0.95 });
  useImperativeHandle(ref, () => ({
    async capturePhoto(flashMode) {
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode }, {});
      return `file://${filePath}`;
    },
  }));
  return (
    <Camera
      {...props}
      device={position}
      outputs={[photoOutput]}
      resizeMode="cover"
      // Android's default surface ignores the parent's rounded corners and screen transitions.
      implementationMode="compatible"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: CameraService = {
  async listCameras() {
    const deviceFactory = await VisionCamera.createDeviceFactory();
    return POSITIONS.flatMap(position => {
      const device = deviceFactory.getDefaultCamera(position);
      return device ? [{ position, hasFlash: device.hasFlash }] : [];
    });
  },
  hasPermission: async () => VisionCamera.cameraPermissionStatus === 'authorized',
  requestPermission: () =>
    VisionCamera.cameraPermissionStatus === 'not-determined'
      ? VisionCamera.requestCameraPermission()
      : camera.hasPermission(),
  Viewfinder,
};
