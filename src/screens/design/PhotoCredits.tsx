import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Divider';
import { Text } from '../../components/Text';
import type { PhotoCredit } from '../../services/api/generatedApi';
import { colors, spacing } from '../../theme/tokens';
import { formatCredit } from '../library/licenses';

export function PhotoCredits({ credits }: { credits: PhotoCredit[] }) {
  const { t } = useTranslation();
  if (credits.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <Divider />
      <Text role="heading" variant="small" weight="semiBold" style={styles.title}>
        {t('design.credits.title')}
      </Text>
      {credits.map((credit, index) => (
        <Text key={index} variant="caption" color={colors.hint} selectable>
          {formatCredit(credit, 'full')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, marginTop: spacing.xs },
  title: { marginTop: spacing.sm },
});
