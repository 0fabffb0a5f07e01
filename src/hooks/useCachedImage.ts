import { useEffect, useState } from 'react';
import { useDeviceServices } from '../services/device/deviceServices';
import { cacheFile, getCachePath } from '../services/fileCache';
import { useAppSelector } from '../store/hooks';
import { selectIsOnline } from '../store/networkSlice';

const RETRY_DELAYS_MS = [2_000, 10_000, 30_000];

/** Returns the local URI of the API's media `url`. A failed download is retried. */
export function useCachedImage(url: string): { uri: string | null; hasFailed: boolean } {
  const services = useDeviceServices();
  const isOnline = useAppSelector(selectIsOnline);
  const path = getCachePath(url);
  const [result, setResult] = useState<{ path: string; uri: string | null }>();

  useEffect(() => {
    let isCurrent = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    async function loadImage(retryCount: number): Promise<void> {
      const uri = await cacheFile(services, url)
        .then(cachedPath => services.files.getFileUri(cachedPath))
        .catch(() => null);
      if (!isCurrent) {
        return;
      }
      setResult({ path, uri });
      if (!uri && isOnline && retryCount < RETRY_DELAYS_MS.length) {
        retryTimer = setTimeout(() => void loadImage(retryCount + 1), RETRY_DELAYS_MS[retryCount]);
      }
    }
    void loadImage(0);
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [services, url, path, isOnline]);

  // A recycled list cell still holds the result for its previous item.
  return result?.path === path
    ? { uri: result.uri, hasFailed: !result.uri }
    : { uri: null, hasFailed: false };
}
