import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCachedImage } from '../hooks/useCachedImage';
import { Skeleton } from './Skeleton';

/** Longer than reading a cached image, which therefore appears without a flash. */
const SKELETON_DELAY_MS = 250;

/** Covers its parent while the image at `url` downloads. */
export function ImageSkeleton({ url }: { url: string }) {
  const { uri, hasFailed } = useCachedImage(url);
  return uri || hasFailed ? null : <DelayedSkeleton />;
}

function DelayedSkeleton() {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isVisible ? <Skeleton style={StyleSheet.absoluteFill} /> : null;
}
