import ImageOff from 'lucide-react-native/icons/image-off';
import { useCallback } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type ImageProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useCachedImage } from '../hooks/useCachedImage';
import { motion } from '../theme/motion';
import { colors } from '../theme/tokens';
import { Icon } from './Icon';

interface RemoteImageProps extends Pick<ImageProps, 'resizeMode'> {
  /** A URL from the API. */
  url: string;
  /** The accessible name. Without it the image is decorative. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** A server image, cached as a file for offline use. It fades in at the size that `style` gives. */
export function RemoteImage({ url, label, resizeMode = 'cover', style }: RemoteImageProps) {
  const { uri, hasFailed } = useCachedImage(url);
  return (
    <View
      role={label ? 'img' : undefined}
      accessible={!!label}
      aria-label={label}
      style={[styles.frame, style]}
    >
      {uri ? <FadingImage key={uri} uri={uri} resizeMode={resizeMode} /> : null}
      {hasFailed && <Icon glyph={ImageOff} color={colors.hint} />}
    </View>
  );
}

function FadingImage({ uri, resizeMode }: { uri: string } & Pick<ImageProps, 'resizeMode'>) {
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const showImage = useCallback(() => opacity.set(withTiming(1, motion.toggle)), [opacity]);
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, animatedStyle]}>
      <Image
        source={{ uri }}
        resizeMode={resizeMode}
        fadeDuration={0}
        onLoad={showImage}
        style={styles.image}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
});
