import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDeviceServices } from '../../services/device/deviceServices';
import type { CameraInfo, CameraService } from '../../services/device/imageServices';

export type UnavailableReason = 'denied' | 'missing' | 'failed';

type CameraAccess =
  | { status: 'pending' }
  | { status: 'granted'; cameras: CameraInfo[] }
  | { status: 'unavailable'; reason: UnavailableReason };

interface CameraAccessControls {
  access: CameraAccess;
  retryAccess: () => void;
  reportFailure: () => void;
}

const FAILED_ACCESS: CameraAccess = { status: 'unavailable', reason: 'failed' };

async function requestAccess(camera: CameraService): Promise<CameraAccess> {
  const cameras = await camera.listCameras();
  if (cameras.length === 0) {
    return { status: 'unavailable', reason: 'missing' };
  }
  return (await camera.requestPermission())
    ? { status: 'granted', cameras }
    : { status: 'unavailable', reason: 'denied' };
}

/** Asks for the camera once, and after a refusal checks again whenever the app returns. */
export function useCameraAccess(): CameraAccessControls {
  const { camera } = useDeviceServices();
  const [access, setAccess] = useState<CameraAccess>({ status: 'pending' });

  useEffect(() => {
    if (access.status === 'pending') {
      requestAccess(camera).then(setAccess, () => setAccess(FAILED_ACCESS));
    } else if (access.status === 'unavailable') {
      const subscription = AppState.addEventListener('change', async appState => {
        if (appState === 'active' && (await camera.hasPermission())) {
          setAccess({ status: 'pending' });
        }
      });
      return () => subscription.remove();
    }
  }, [access.status, camera]);

  return {
    access,
    retryAccess: () => setAccess({ status: 'pending' }),
    reportFailure: () => setAccess(FAILED_ACCESS),
  };
}
