import { act } from '@testing-library/react-native';
import { createFakeServices } from '../../testing/fakeServices';
import { renderAppHook } from '../../testing/renderAppHook';
import { useCachedImage } from '../useCachedImage';

jest.useFakeTimers();

test('an image whose file cannot be opened after its download is retried', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.files, 'getFileUri')
    .mockResolvedValueOnce(null)
    .mockRejectedValueOnce(new Error('EIO'));
  const { result } = renderAppHook(() => useCachedImage('/avatars/ana.webp'), { services });

  await act(() => jest.runAllTimersAsync());

  expect(result.current.uri).toBe('file:///cache/images/avatars_ana.webp');
});
