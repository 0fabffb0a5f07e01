import { createFakeServices } from '../../testing/fakeServices';
import { cacheFile, IMAGE_CACHE_DIRECTORY, MAX_IMAGE_CACHE_BYTES } from '../fileCache';

test('a new signature does not download the file again', async () => {
  const services = createFakeServices();

  await cacheFile(services, '/media/a.webp?signature=1');
  await cacheFile(services, '/media/a.webp?signature=2');

  expect(services.files.downloadFile).toHaveBeenCalledTimes(1);
});

test('concurrent requests share one download', async () => {
  const services = createFakeServices();

  await Promise.all([cacheFile(services, '/media/a.webp'), cacheFile(services, '/media/a.webp')]);

  expect(services.files.downloadFile).toHaveBeenCalledTimes(1);
});

test('a failed download can be retried', async () => {
  const services = createFakeServices();
  services.files.downloadFile.mockRejectedValueOnce(new Error('offline'));
  await expect(cacheFile(services, '/media/a.webp')).rejects.toThrow('offline');

  await expect(cacheFile(services, '/media/a.webp')).resolves.toBe('cache/images/media_a.webp');
});

test('the oldest images are evicted once the cache exceeds its limit', async () => {
  const services = createFakeServices();
  const image = new Uint8Array(MAX_IMAGE_CACHE_BYTES / 100);
  services.files.downloadFile = async (_url, path) => services.files.contents.set(path, image);

  for (let index = 0; index < 500; index++) {
    await cacheFile(services, `/${index}.webp`);
  }

  const paths = (await services.files.listFiles(IMAGE_CACHE_DIRECTORY)).map(({ path }) => path);
  expect(paths.length).toBeLessThanOrEqual(200);
  expect(paths).toContain('cache/images/400.webp');
});
