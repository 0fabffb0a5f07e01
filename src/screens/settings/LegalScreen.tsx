import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { ScreenProps } from '../../navigation/types';
import { colors, spacing } from '../../theme/tokens';

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const { title, sections } = t(`legal.${route.params.document}`, { returnObjects: true });
  return (
    <Screen>
      <Header title={title} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {sections.map(({ heading, text }) => (
          <View key={heading} style={styles.section}>
            <Text role="heading" variant="subheading">
              {heading}
            </Text>
            <Text variant="small" color={colors.textSecondary}>
              {text}
            </Text>
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, padding: spacing.xl, paddingTop: spacing.md },
  section: { gap: spacing.xs },
});
