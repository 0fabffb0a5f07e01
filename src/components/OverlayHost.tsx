import { PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** Registers an open overlay, and returns the function that unregisters it. */
export const RegisterOverlayContext = createContext<(() => () => void) | null>(null);

/** Draws sheets and dialogs above `children`, which screen readers skip while one is open. */
export function OverlayHost({ children }: PropsWithChildren) {
  const [openCount, setOpenCount] = useState(0);
  const registerOverlay = useCallback(() => {
    setOpenCount(count => count + 1);
    return () => setOpenCount(count => count - 1);
  }, []);
  return (
    <RegisterOverlayContext value={registerOverlay}>
      <PortalProvider>
        <View aria-hidden={openCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </RegisterOverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
