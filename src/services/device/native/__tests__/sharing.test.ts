import { NativeModules, PixelRatio, Platform } from 'react-native';

const IMAGE_PATH = '/cache/shirt.png';
const IMAGE_URI = `file://${IMAGE_PATH}`;
const SIZE = { width: 1080, height: 1350 };
const viewRef = { current: 42 };

const captureRef = jest.fn(async () => (Platform.OS === 'ios' ? IMAGE_PATH : IMAGE_URI));
const open = jest.fn(async () => ({ success: true, message: 'com.apple.UIKit.activity.Mail' }));
const setString = jest.fn();
NativeModules.RNViewShot = { captureRef };
NativeModules.RNShare = { open, getConstants: () => ({}), isBase64File: async () => false };
NativeModules.RNCClipboard = { setString, addListener() {}, removeListeners() {} };
const { sharing } = require('../sharing');

jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

describe.each([
  {
    platform: 'ios',
    expectedSize: { width: 360, height: 450 },
    expectedImage: { urls: [IMAGE_URI] },
  },
  { platform: 'android', expectedSize: SIZE, expectedImage: { url: IMAGE_URI } },
])('on $platform', ({ platform, expectedSize, expectedImage }) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test("captureView converts pixels to the platform's unit", async () => {
    await sharing.captureView(viewRef, SIZE);

    expect(captureRef).toHaveBeenLastCalledWith(42, expect.objectContaining(expectedSize));
  });

  test('captureView returns a file URI', async () => {
    expect(await sharing.captureView(viewRef, SIZE)).toBe(IMAGE_URI);
  });

  test('shareImage passes the image and the message', async () => {
    await sharing.shareImage(IMAGE_URI, 'My shirt');

    expect(open.mock.lastCall[0]).toMatchObject({ ...expectedImage, message: 'My shirt' });
  });

  test('shareImage passes no text when there is no message', async () => {
    await sharing.shareImage(IMAGE_URI);

    expect(open.mock.lastCall[0].message).toBeUndefined();
  });

  test('shareImage resolves when the user cancels', async () => {
    open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });

    await expect(sharing.shareImage(IMAGE_URI)).resolves.toBeUndefined();
  });
});

test('shareImage rejects when the chosen activity fails', async () => {
  open.mockRejectedValueOnce(new Error('activityError'));

  await expect(sharing.shareImage(IMAGE_URI)).rejects.toThrow('activityError');
});

test('captureView rejects when the view is unmounted', async () => {
  await expect(sharing.captureView({ current: null }, SIZE)).rejects.toThrow('findNodeHandle');
});

test('copyText writes to the clipboard', async () => {
  await sharing.copyText('https://inkloom.example/d/1');

  expect(setString).toHaveBeenCalledWith('https://inkloom.example/d/1');
});
