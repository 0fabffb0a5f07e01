import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type {
  CameraPosition,
  CameraService,
  ViewfinderProps,
} from '../../src/services/device/imageServices';
import { encodeImage } from './imageResizer';

const POSITIONS: CameraPosition[] = ['back', 'front'];
const FACING_MODES = { back: 'environment', front: 'user' };

function openStream(position: CameraPosition): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: FACING_MODES[position], height: 2160, aspectRatio: { exact: 3 / 4 } },
  });
}

function closeStream(stream: MediaStream | void): void {
  stream?.getTracks().forEach(track => track.stop());
}

function Viewfinder({ position, isActive, onStarted, onError, ref }: ViewfinderProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const video = videoRef.current!;
    const pendingStream = openStream(position).then(
      stream => (video.srcObject = stream),
      (error: Error) => reportError(error),
    );
    return () => void pendingStream.then(closeStream);
  }, [isActive, position]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const options = { maxLongSide: Infinity, format: 'JPEG', quality: 95 } as const;
      return (await encodeImage(videoRef.current!, options)).uri;
    },
  }));

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={onStarted}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}

export const camera: CameraService = {
  async listCameras() {
    const devices = await navigator.mediaDevices.enumerateDevices();
    const cameraCount = devices.filter(({ kind }) => kind === 'videoinput').length;
    return POSITIONS.slice(0, cameraCount).map(position => ({ position, hasFlash: false }));
  },
  hasPermission: async () =>
    (await navigator.permissions.query({ name: 'camera' })).state === 'granted',
  async requestPermission() {
    try {
      closeStream(await openStream('back'));
      return true;
    } catch {
      return camera.hasPermission();
    }
  },
  Viewfinder,
};
