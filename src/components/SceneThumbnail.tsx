import { Image, View } from 'react-native';
import type { SideView } from '../artwork/scene/drawSide';
import { useSceneThumbnail } from '../hooks/useSceneThumbnail';

/** A decorative picture of `side` on a transparent background. The size is in points. */
export function SceneThumbnail({ side, viewBox, width, height }: SideView) {
  const size = { width, height };
  const uri = useSceneThumbnail(side, viewBox, size);
  return (
    <View
      aria-hidden
      testID={uri ? 'scene-thumbnail-drawn' : 'scene-thumbnail-pending'}
      style={size}
    >
      {uri ? <Image source={{ uri }} fadeDuration={0} style={size} /> : null}
    </View>
  );
}
