import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { colors, radii, spacing } from '../theme/tokens';
import { Overlay, type OverlayProps } from './Overlay';

interface DialogProps extends OverlayProps {
  /** The accessible name; `children` draw the visible title. */
  label: string;
}

export function Dialog({ children, ...props }: DialogProps) {
  return (
    <DialogPanel {...props}>
      <DialogBody>{children}</DialogBody>
    </DialogPanel>
  );
}

/** `children` scroll, and `footer` stays visible above the keyboard. */
export function DialogBody({ children, footer }: { children: ReactNode; footer?: ReactNode }) {
  return (
    <>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !!footer && styles.contentAboveFooter]}
        style={styles.scrollView}
      >
        {children}
      </ScrollView>
      {footer ? <View style={[styles.content, styles.footer]}>{footer}</View> : null}
    </>
  );
}

/** A dialog whose `children` render their own `DialogBody`. */
export function DialogPanel({ label, children, ...props }: DialogProps) {
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  const paddingBottom = useBottomPadding();
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.95 + 0.05 * progress.get() }],
  }));
  return (
    <Overlay {...props} progress={progress}>
      <View style={[styles.container, { paddingTop, paddingBottom }]}>
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={label}
          style={[styles.panel, animatedStyle]}
        >
          {children}
        </Animated.View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: 342,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.xl,
    backgroundColor: colors.dialog,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.lg, padding: spacing.xl },
  contentAboveFooter: { paddingBottom: spacing.xs },
  footer: { paddingTop: spacing.md },
});
