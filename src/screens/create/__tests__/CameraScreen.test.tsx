import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { AppState, View } from 'react-native';
import { selectToast } from '../../../store/toastSlice';
import { createFakeServices } from '../../../testing/fakeServices';
import { renderScreen } from '../../../testing/renderScreen';
import { CameraScreen } from '../CameraScreen';

const capturePhoto = jest.fn(async () => 'file:///temporary/photo');

function FakeViewfinder({ ref, onStarted, ...props }) {
  useImperativeHandle(ref, () => ({ capturePhoto }));
  useEffect(onStarted, [onStarted]);
  return <View testID="viewfinder" {...props} />;
}

async function renderCamera(overrides = {}) {
  const camera = {
    listCameras: async () => [
      { position: 'back', hasFlash: true },
      { position: 'front', hasFlash: false },
    ],
    hasPermission: async () => false,
    requestPermission: jest.fn(async () => true),
    Viewfinder: FakeViewfinder,
    ...overrides,
  };
  const result = renderScreen(<CameraScreen route={{ params: { target: 'newDraft' } }} />, {
    services: createFakeServices({ camera }),
  });
  await act(async () => {});
  return { ...result, camera };
}

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

function returnToApp() {
  return act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );
}

beforeEach(() => jest.clearAllMocks());

test('a denied permission links to the system settings', async () => {
  const { services } = await renderCamera({ requestPermission: async () => false });

  await pressButton('Open Settings');

  expect(services.openSystemSettings).toHaveBeenCalled();
});

test('the camera starts when the user returns with the permission granted', async () => {
  const { camera } = await renderCamera({ requestPermission: async () => false });

  camera.hasPermission = camera.requestPermission = async () => true;
  await returnToApp();

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('returning without the permission does not prompt again', async () => {
  const { camera } = await renderCamera({ requestPermission: jest.fn(async () => false) });

  await returnToApp();

  expect(camera.requestPermission).toHaveBeenCalledTimes(1);
});

test('a phone without a camera is told so and gets no prompt', async () => {
  const { camera } = await renderCamera({ listCameras: async () => [] });

  expect(screen.getByText('No camera found')).toBeOnTheScreen();
  expect(camera.requestPermission).not.toHaveBeenCalled();
});

test('a camera that failed starts again on Try again', async () => {
  await renderCamera();
  fireEvent(screen.getByTestId('viewfinder'), 'error', new Error('Camera in use'));

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('Flip camera shows the front camera', async () => {
  await renderCamera();

  await pressButton('Flip camera');

  expect(screen.getByTestId('viewfinder')).toHaveProp('position', 'front');
});

test('a photo is taken with the chosen flash mode', async () => {
  await renderCamera();
  await pressButton('Flash off');
  await pressButton('Flash auto');

  await pressButton('Take photo');

  expect(capturePhoto).toHaveBeenCalledWith('on');
});

test('a camera without a flash ignores the chosen flash mode', async () => {
  await renderCamera();
  await pressButton('Flash off');
  await pressButton('Flip camera');

  await pressButton('Take photo');

  expect(capturePhoto).toHaveBeenCalledWith('off');
});

test('Retake deletes the photo', async () => {
  const { services } = await renderCamera();
  services.files.contents.set('temporary/photo', Buffer.from('photo'));
  await pressButton('Take photo');

  await pressButton('Retake');

  expect(services.files.contents.size).toBe(0);
});

test('a failed capture is shown to the user', async () => {
  const { store } = await renderCamera();
  capturePhoto.mockRejectedValueOnce(new Error('Capture failed'));

  await pressButton('Take photo');

  expect(selectToast(store.getState()).message).toBe("That photo didn't come out. Try again.");
});
