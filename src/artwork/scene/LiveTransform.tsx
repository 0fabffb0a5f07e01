import type { Transforms3d } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { LiveLayer, LiveLayerValue } from './liveLayer';

interface LiveTransformProps {
  layerId: string;
  liveLayer: LiveLayerValue | undefined;
  /** A worklet. It receives null unless `liveLayer` targets `layerId`. */
  getTransform(live: LiveLayer | null): Transforms3d;
  children(transform: Transforms3d | DerivedValue<Transforms3d>): ReactNode;
}

/** Gives its children a transform that follows `liveLayer` on the UI thread. */
export function LiveTransform(props: LiveTransformProps) {
  const transform = props.getTransform(null);
  if (!props.liveLayer) {
    return props.children(transform);
  }
  // A derived value is updated a frame after the commit. Remounting makes it current at once.
  return <DerivedTransform key={JSON.stringify(transform)} {...props} />;
}

function DerivedTransform({ layerId, liveLayer, getTransform, children }: LiveTransformProps) {
  const transform = useDerivedValue(() => {
    const live = liveLayer?.get();
    return getTransform(live?.id === layerId ? live : null);
  });
  return children(transform);
}
