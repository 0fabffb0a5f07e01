import type { SkSurface } from '@shopify/react-native-skia';
import { createContext, use, type RefObject } from 'react';
import type { View } from 'react-native';
import type { AlbumImage, CameraService, ResizedImage, ResizeOptions } from './imageServices';

/**
 * A path relative to one of the app's two directories, whose absolute locations change between
 * installations. The system may empty `cache` at any time.
 */
export type FilePath = `${'cache' | 'documents'}/${string}`;

export interface FileEntry {
  path: FilePath;
  byteCount: number;
  modifiedAt: number;
}

/** Writes create missing directories and are atomic. A path's content never changes. */
export interface FileService {
  /** Returns a URI that `<Image>` can show, or null if the file does not exist. */
  getFileUri(path: FilePath): Promise<string | null>;
  readFile(path: FilePath): Promise<Uint8Array>;
  downloadFile(url: string, path: FilePath): Promise<void>;
  copyFile(sourceUri: string, path: FilePath): Promise<void>;
  /** Lists the files directly in `directory`; none if it does not exist. */
  listFiles(directory: FilePath): Promise<FileEntry[]>;
  /** Deletes a file or a directory tree, if it exists. */
  deletePath(path: FilePath): Promise<void>;
  /** A temporary file is one whose `uri` the camera, the album or the resizer returned. */
  readTemporaryFile(uri: string): Promise<Uint8Array>;
  /** Never rejects: the system removes a temporary file that remains. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Returns the value that makes `FormData` send the file at `uri`. */
  createFormPart(uri: string): Promise<unknown>;
}

export interface KeychainService {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface SharingService {
  /** Returns the URI of a PNG of the view, with `size` in pixels. */
  captureView(
    view: RefObject<View | null>,
    size: { width: number; height: number },
  ): Promise<string>;
  /** Opens the share sheet. Resolves also when the user cancels. */
  shareImage(imageUri: string, message?: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface SignInBrowserService {
  /** Where the server sends the browser when the provider has answered. */
  redirectUrl: string;
  /** Returns the redirect URL with its query, or null if the user closed the browser. */
  openSignInPage(url: string): Promise<string | null>;
}

export type HapticKind = 'selection' | 'success' | 'warning';

/** Everything that needs a phone. The entry point passes the implementations to `<App>`. */
export interface DeviceServices {
  /** The server's origin, without a trailing slash. The API's media URLs are relative to it. */
  apiUrl: string;
  camera: CameraService;
  files: FileService;
  keychain: KeychainService;
  sharing: SharingService;
  signInBrowser: SignInBrowserService;
  createSkiaSurface(width: number, height: number): SkSurface | null;
  /** Replaces the action of Android back. Returns the function that restores it. */
  interceptBackButton(listener: () => void): () => void;
  openSystemSettings(): Promise<void>;
  /** Opens the system picker. Returns null if the user cancels. */
  pickAlbumImage(): Promise<AlbumImage | null>;
  playHaptic(kind: HapticKind): void;
  recordError(error: Error): void;
  /** Decodes by content and writes an upright copy without EXIF data. Never enlarges. */
  resizeImage(uri: string, options: ResizeOptions): Promise<ResizedImage>;
  /** Reports the current status and each change. Returns the function that unsubscribes. */
  subscribeToNetwork(listener: (isOnline: boolean) => void): () => void;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const services = use(DeviceServicesContext);
  if (!services) {
    throw new Error('useDeviceServices requires a DeviceServicesContext provider');
  }
  return services;
}
