import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useRequireSignIn } from '../hooks/useRequireSignIn';
import { EmptyState } from './EmptyState';
import type { IconGlyph } from './Icon';

interface GuestPromptProps {
  icon: IconGlyph;
  title: string;
  message: string;
}

/** Replaces content that needs an account. */
export function GuestPrompt(props: GuestPromptProps) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        {...props}
        action={{ label: t('common.signIn'), onPress: () => requireSignIn() }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
