import { Skia } from '@shopify/react-native-skia';
import { SCENE_CATALOGUE } from '../../../testing/effects';
import { getImageProgram } from '../imageProgram';

test('a shader that native Skia refuses leaves the photo without a program', () => {
  jest.spyOn(Skia.RuntimeEffect, 'Make').mockImplementation(() => {
    throw new Error('Error in sksl');
  });
  const layer = { effectId: null, cutout: { colorHex: '#FFFFFF', tolerance: 0.2 } };

  expect(getImageProgram(layer, SCENE_CATALOGUE, { width: 1, height: 1 }, 1)).toBeNull();
});
