import { launchImageLibrary } from 'react-native-image-picker';
import { pickAlbumImage } from '../album';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

test('pickAlbumImage returns the chosen asset', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///photo.jpg', type: 'image/jpg', width: 4032, height: 3024 }],
  });

  expect(await pickAlbumImage()).toEqual({
    uri: 'file:///photo.jpg',
    mimeType: 'image/jpg',
    pixelCount: 4032 * 3024,
  });
});

test('pickAlbumImage passes no option that converts the file or needs a permission', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await pickAlbumImage();

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    assetRepresentationMode: 'current',
  });
});

test('pickAlbumImage returns null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await pickAlbumImage()).toBeNull();
});

test.each(['permission', 'others'])('pickAlbumImage rejects for errorCode %s', async errorCode => {
  launchImageLibrary.mockResolvedValue({ errorCode });

  await expect(pickAlbumImage()).rejects.toThrow(errorCode);
});
