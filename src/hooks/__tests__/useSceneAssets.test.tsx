import { act, waitFor } from '@testing-library/react-native';
import { renderAppHook } from '../../testing/renderAppHook';
import { createQuadrantLayer, createSceneContext, createSide } from '../../testing/sceneFixtures';
import { useSceneAssets } from '../useSceneAssets';

function renderSceneAssets(context, layer) {
  return renderAppHook(useSceneAssets, { ...context, initialProps: createSide(layer) });
}

test('an edited layer keeps its image without a loading state', async () => {
  const layer = createQuadrantLayer();
  const { result, rerender } = renderSceneAssets(createSceneContext(), layer);
  await waitFor(() => expect(result.current.assets.images.size).toBe(1));

  rerender(createSide({ ...layer, flipX: true }));

  expect(result.current.isLoading).toBe(false);
});

test('retry loads an image that failed', async () => {
  const context = createSceneContext();
  context.services.files.readFile.mockRejectedValueOnce(new Error('EIO'));
  const layer = createQuadrantLayer();
  const { result } = renderSceneAssets(context, layer);
  await waitFor(() => expect(result.current.failedLayerIds).toEqual([layer.id]));

  act(() => result.current.retry());

  await waitFor(() => expect(result.current.assets.images.has(layer.imageId)).toBe(true));
});
