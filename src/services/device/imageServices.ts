import type { ComponentType, Ref } from 'react';

export type CameraPosition = 'back' | 'front';
export type FlashMode = 'off' | 'auto' | 'on';

export interface CameraInfo {
  position: CameraPosition;
  hasFlash: boolean;
}

export interface ViewfinderHandle {
  /** Returns the URI of a temporary file. */
  capturePhoto(flashMode: FlashMode): Promise<string>;
}

export interface ViewfinderProps {
  position: CameraPosition;
  /** False releases the camera. */
  isActive: boolean;
  onStarted: () => void;
  onError: (error: Error) => void;
  ref: Ref<ViewfinderHandle>;
}

export interface CameraService {
  /** Lists one camera for each position, the back one first. Needs no permission. */
  listCameras(): Promise<CameraInfo[]>;
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows it. Returns true if access is granted. */
  requestPermission(): Promise<boolean>;
  /** The live picture. It fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

/** A temporary file. The other fields are what it declares, which can differ from its content. */
export interface AlbumImage {
  uri: string;
  mimeType: string;
  pixelCount: number;
}

export type ImageFormat = 'JPEG' | 'PNG';

export interface ResizeOptions {
  maxLongSide: number;
  format: ImageFormat;
  /** From 0 to 100. PNG ignores it. */
  quality: number;
}

/** A temporary file, with the dimensions of its pixels. */
export interface ResizedImage {
  uri: string;
  width: number;
  height: number;
  byteCount: number;
}
