import { SIDE_NAMES, type DesignDocument } from '../artwork/types';
import type { ImageLayer } from './api/generatedApi';
import type { DeviceServices, FilePath } from './device/deviceServices';
import { cacheFile, getCachePath } from './fileCache';

/**
 * In a draft, `imageUrl` is the catalogue URL of a stock photo, or the `FilePath` of the
 * editor-size copy of any other image.
 */
type ImageLocation = Pick<ImageLayer, 'imageUrl'>;

export const STOCK_IMAGE_DIRECTORY = 'documents/stock-images';

export function getImageDirectory(accountId: string): FilePath {
  return `documents/accounts/${accountId}/images`;
}

function isServerUrl(imageUrl: string): boolean {
  return imageUrl.startsWith('/');
}

export function getEditorCopyPath({ imageUrl }: ImageLocation): FilePath {
  return isServerUrl(imageUrl)
    ? getCachePath(imageUrl, STOCK_IMAGE_DIRECTORY)
    : (imageUrl as FilePath);
}

/** The file exists only for an image that came from this phone's camera or album. */
export function getOriginalPath(image: ImageLocation): FilePath {
  return `${getEditorCopyPath(image)}.original`;
}

export function listImageLayers(document: DesignDocument): ImageLayer[] {
  return SIDE_NAMES.flatMap(name => document[name].layers).filter(layer => layer.type === 'image');
}

/** Lists the image layers that are not stock photos. */
export function listOwnImages(document: DesignDocument): ImageLayer[] {
  return listImageLayers(document).filter(layer => layer.sourceKind !== 'stock');
}

export function mapImageLayers(
  document: DesignDocument,
  transform: (layer: ImageLayer) => ImageLayer,
): DesignDocument {
  const result = { ...document };
  for (const name of SIDE_NAMES) {
    const layers = document[name].layers.map(layer =>
      layer.type === 'image' ? transform(layer) : layer,
    );
    result[name] = { ...document[name], layers };
  }
  return result;
}

/**
 * Returns the encoded editor-size image of `layer`. A server image is copied out of the cache
 * directory on its first read, so that its draft opens offline after the cache is emptied.
 */
export async function readLayerImage(
  services: Pick<DeviceServices, 'apiUrl' | 'files'>,
  layer: ImageLocation,
): Promise<Uint8Array> {
  const { files } = services;
  const path = getEditorCopyPath(layer);
  if (isServerUrl(layer.imageUrl) && !(await files.getFileUri(path))) {
    const cachedUri = await files.getFileUri(await cacheFile(services, layer.imageUrl));
    if (cachedUri) {
      await files.copyFile(cachedUri, path);
    }
  }
  return files.readFile(path);
}
