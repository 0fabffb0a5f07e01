import { act } from '@testing-library/react-native';
import { createStore } from '../../store/store';
import { selectToast } from '../../store/toastSlice';
import {
  createFakeImageServices,
  createImageBytes,
  writeTemporaryFile,
} from '../../testing/fakeImages';
import { renderAppHook } from '../../testing/renderAppHook';
import { useAlbumPicker } from '../useAlbumPicker';

const SMALL_PNG = createImageBytes({ width: 60, height: 40 });

let services;

beforeEach(() => {
  services = createFakeImageServices({ pickAlbumImage: jest.fn() });
});

async function runPicker() {
  const store = createStore(services);
  const { result } = renderAppHook(useAlbumPicker, { services, store });
  const image = await act(result.current);
  return { image, message: selectToast(store.getState())?.message };
}

function mockAlbumFile(bytes, pixelCount = 0) {
  const uri = writeTemporaryFile(services, bytes);
  services.pickAlbumImage.mockResolvedValue({ uri, mimeType: 'image/png', pixelCount });
}

test('cancelling returns no image and shows no message', async () => {
  services.pickAlbumImage.mockResolvedValue(null);

  expect(await runPicker()).toEqual({ image: null, message: undefined });
});

test('a picker error is shown to the user', async () => {
  services.pickAlbumImage.mockRejectedValue(new Error('others'));

  expect((await runPicker()).message).toContain("couldn't get that picture from your album");
});

test('a small PNG that declares 30,000 x 30,000 pixels is refused', async () => {
  mockAlbumFile(SMALL_PNG, 30_000 * 30_000);

  expect(await runPicker()).toEqual({
    image: null,
    message: expect.stringContaining('too many pixels'),
  });
});

test.each([
  ['a PDF', Buffer.from('%PDF-1.7')],
  ['an empty file', Buffer.alloc(0)],
  [
    'a JPEG truncated in its header',
    createImageBytes({ width: 60, height: 40, format: 'JPEG' }).slice(0, 100),
  ],
])('%s is refused', async (_name, bytes) => {
  mockAlbumFile(bytes);

  expect(await runPicker()).toEqual({
    image: null,
    message: expect.stringContaining("damaged or isn't a picture"),
  });
});

test("the picker's copy, which can hold a location, is deleted", async () => {
  mockAlbumFile(SMALL_PNG);

  const { image } = await runPicker();

  expect([...services.files.contents.keys()].map(path => `file:///${path}`)).toEqual([image.uri]);
});
