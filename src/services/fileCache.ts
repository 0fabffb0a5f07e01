import type { DeviceServices, FilePath } from './device/deviceServices';

export const IMAGE_CACHE_DIRECTORY = 'cache/images';
export const MAX_IMAGE_CACHE_BYTES = 100 * 1024 * 1024;
const DOWNLOADS_PER_EVICTION = 100;

type CacheServices = Pick<DeviceServices, 'apiUrl' | 'files'>;

const pendingDownloads = new Map<FilePath, Promise<void>>();
let downloadCount = 0;

/** The path of a media URL identifies immutable content; its query is only a signature. */
export function getCachePath(url: string, directory: FilePath = IMAGE_CACHE_DIRECTORY): FilePath {
  return `${directory}/${url.replace(/\?.*/, '').slice(1).replaceAll('/', '_')}`;
}

/** Downloads the API's media `url` into `directory` unless it is there, and returns its path. */
export async function cacheFile(
  services: CacheServices,
  url: string,
  directory?: FilePath,
): Promise<FilePath> {
  const path = getCachePath(url, directory);
  if (!pendingDownloads.has(path)) {
    const download = downloadMissingFile(services, url, path);
    pendingDownloads.set(
      path,
      download.finally(() => pendingDownloads.delete(path)),
    );
  }
  await pendingDownloads.get(path);
  return path;
}

async function downloadMissingFile(
  services: CacheServices,
  url: string,
  path: FilePath,
): Promise<void> {
  if (await services.files.getFileUri(path)) {
    return;
  }
  if (downloadCount++ % DOWNLOADS_PER_EVICTION === 0) {
    await evictOldImages(services);
  }
  await services.files.downloadFile(services.apiUrl + url, path);
}

async function evictOldImages({ files }: CacheServices): Promise<void> {
  const entries = await files.listFiles(IMAGE_CACHE_DIRECTORY);
  let totalBytes = 0;
  for (const entry of entries.sort((first, second) => second.modifiedAt - first.modifiedAt)) {
    totalBytes += entry.byteCount;
    if (totalBytes > MAX_IMAGE_CACHE_BYTES) {
      await files.deletePath(entry.path);
    }
  }
}
