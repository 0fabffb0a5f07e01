import { Portal } from '@gorhom/portal';
import {
  NavigationProvider,
  useIsFocused,
  useNavigation,
  useRoute,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import { use, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { useBackButton } from '../hooks/useBackButton';
import { motion } from '../theme/motion';
import { colors } from '../theme/tokens';
import { RegisterOverlayContext } from './OverlayHost';

export interface OverlayProps {
  visible: boolean;
  /** Called for a press on the scrim, Android back and the screen reader's escape gesture. */
  onClose: () => void;
  /** The portal passes props on one render late, so keep a text input's state inside these. */
  children: ReactNode;
}

/** The scrim and lifecycle that `Sheet` and `Dialog` share. It animates `progress` from 0 to 1. */
export function Overlay({
  visible,
  onClose,
  progress,
  children,
}: OverlayProps & { progress: SharedValue<number> }) {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const route = useRoute();
  const registerOverlay = use(RegisterOverlayContext);
  const isOpen = useIsFocused() && visible;
  const [isMounted, setIsMounted] = useState(false);
  if (isOpen && !isMounted) {
    setIsMounted(true);
  }
  useBackButton(isOpen, onClose);

  useEffect(() => {
    if (!isMounted) {
      return;
    }
    if (!isOpen) {
      progress.set(withTiming(0, motion.close));
      const timer = setTimeout(() => setIsMounted(false), motion.close.duration);
      return () => clearTimeout(timer);
    }
    Keyboard.dismiss();
    progress.set(withTiming(1, motion.open));
    return registerOverlay?.();
  }, [isMounted, isOpen, progress, registerOverlay]);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  if (!isMounted) {
    return null;
  }
  return (
    <Portal>
      <NavigationProvider navigation={navigation} route={route}>
        <View
          aria-hidden={!isOpen}
          onAccessibilityEscape={onClose}
          style={[styles.overlay, !isOpen && styles.closing]}
        >
          <Animated.View style={[styles.scrim, scrimStyle]}>
            <Pressable
              accessible={false}
              tabIndex={-1}
              testID="overlay-scrim-close"
              onPress={onClose}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
          <KeyboardAvoidingView behavior="padding" style={styles.content}>
            {children}
          </KeyboardAvoidingView>
        </View>
      </NavigationProvider>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
});
