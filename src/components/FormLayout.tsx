import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useBottomPadding } from '../hooks/useBottomPadding';
import { spacing } from '../theme/tokens';
import { Footer } from './Footer';

interface FormLayoutProps {
  children: ReactNode;
  footer: ReactNode;
  paddingHorizontal?: number;
}

/** Keeps the focused field and the footer's button above the keyboard. */
export function FormLayout({ children, footer, paddingHorizontal = spacing.lg }: FormLayoutProps) {
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = useBottomPadding();
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingHorizontal }]}
        style={styles.scrollView}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomPadding - spacing.md }}>
        <Footer
          style={{ paddingHorizontal }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </Footer>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { gap: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xl },
});
