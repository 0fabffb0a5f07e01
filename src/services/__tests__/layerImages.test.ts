import { createFakeServices } from '../../testing/fakeServices';
import { cacheFile } from '../fileCache';
import { readLayerImage } from '../layerImages';

const STOCK_IMAGE = { imageUrl: '/catalogue/files/wave.webp' };
const EXPECTED_BYTES = Buffer.from('test://api/catalogue/files/wave.webp');

test('a stock photo that was read once opens offline after the cache is emptied', async () => {
  const services = createFakeServices();
  await readLayerImage(services, STOCK_IMAGE);

  await services.files.deletePath('cache/images');
  services.files.downloadFile.mockRejectedValue(new Error('Network request failed'));

  expect(await readLayerImage(services, STOCK_IMAGE)).toEqual(EXPECTED_BYTES);
});

test('a stock photo in the cache is not downloaded again', async () => {
  const services = createFakeServices();
  await cacheFile(services, STOCK_IMAGE.imageUrl);

  await readLayerImage(services, STOCK_IMAGE);

  expect(services.files.downloadFile).toHaveBeenCalledTimes(1);
});
