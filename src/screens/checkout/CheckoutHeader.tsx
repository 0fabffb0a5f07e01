import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header } from '../../components/Header';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../theme/tokens';

export const CHECKOUT_STEPS = ['size', 'address', 'payment'] as const;
export type CheckoutStep = (typeof CHECKOUT_STEPS)[number];

export function CheckoutHeader({ step }: { step: CheckoutStep }) {
  const { t } = useTranslation();
  const stepIndex = CHECKOUT_STEPS.indexOf(step);
  const position = (
    <Text variant="caption" color={colors.hint} maxFontSizeMultiplier={1} style={styles.position}>
      {t('checkout.progress', { number: stepIndex + 1, total: CHECKOUT_STEPS.length })}
    </Text>
  );
  return (
    <>
      <Header title={t(`checkout.steps.${step}`)} trailing={position} />
      <View style={styles.track}>
        {CHECKOUT_STEPS.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  position: { marginRight: spacing.xs },
  track: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  segment: { flex: 1, height: 3, borderRadius: radii.full, backgroundColor: colors.track },
  reached: { backgroundColor: colors.text },
});
