import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, usePhotoOutput, VisionCamera } from 'react-native-vision-camera';
import { camera } from '../camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  usePhotoOutput: jest.fn(),
  VisionCamera: { createDeviceFactory: jest.fn(), requestCameraPermission: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

function mockDevices(devicesByPosition) {
  VisionCamera.createDeviceFactory.mockResolvedValue({
    getDefaultCamera: position => devicesByPosition[position],
  });
}

function renderViewfinder() {
  const photoOutput = { capturePhotoToFile: jest.fn(async () => ({ filePath: '/cache/a.jpg' })) };
  usePhotoOutput.mockReturnValue(photoOutput);
  const ref = createRef();
  render(<camera.Viewfinder ref={ref} position="front" isActive />);
  return { viewfinder: ref.current, photoOutput };
}

test('listCameras returns the back camera before the front one', async () => {
  mockDevices({ front: { hasFlash: false }, back: { hasFlash: true } });

  expect(await camera.listCameras()).toEqual([
    { position: 'back', hasFlash: true },
    { position: 'front', hasFlash: false },
  ]);
});

test('listCameras returns nothing on a phone without a camera', async () => {
  mockDevices({});

  expect(await camera.listCameras()).toEqual([]);
});

test.each([true, false])("requestPermission returns the prompt's answer %s", async isGranted => {
  VisionCamera.cameraPermissionStatus = 'not-determined';
  VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);

  expect(await camera.requestPermission()).toBe(isGranted);
});

test.each([
  ['authorized', true],
  ['denied', false],
  ['restricted', false],
])('requestPermission answers the status %s without a prompt', async (status, expected) => {
  VisionCamera.cameraPermissionStatus = status;

  expect(await camera.requestPermission()).toBe(expected);
  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});

test('Viewfinder attaches its photo output to the camera at the position', () => {
  const { photoOutput } = renderViewfinder();

  expect(Camera.mock.lastCall[0]).toMatchObject({
    device: 'front',
    isActive: true,
    outputs: [photoOutput],
  });
});

test('capturePhoto turns the file path into a URI', async () => {
  const { viewfinder } = renderViewfinder();

  expect(await viewfinder.capturePhoto('off')).toBe('file:///cache/a.jpg');
});

test('capturePhoto passes the flash mode', async () => {
  const { viewfinder, photoOutput } = renderViewfinder();

  await viewfinder.capturePhoto('auto');

  expect(photoOutput.capturePhotoToFile).toHaveBeenCalledWith({ flashMode: 'auto' }, {});
});
