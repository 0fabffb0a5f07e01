import Ruler from 'lucide-react-native/icons/ruler';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Divider } from '../../components/Divider';
import { Footer } from '../../components/Footer';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { FieldLayout } from '../../components/TextField';
import type { Checkout } from '../../services/api/generatedApi';
import { useDeviceServices } from '../../services/device/deviceServices';
import { colors, spacing } from '../../theme/tokens';
import { formatPrice } from '../../translations/format';
import { ShirtSides } from '../orders/ShirtSides';
import { PaymentsUnavailableNotice } from './PaymentsUnavailableNotice';
import { SizeGuideSheet } from './SizeGuideSheet';

interface SizeStepProps {
  checkout: Checkout;
  size: string;
  quantity: number;
  onSizeChange: (size: string) => void;
  onQuantityChange: (quantity: number) => void;
  onContinue: () => void;
}

export function SizeStep({
  checkout: { design, sizeChart, unitPrice, currency, maxQuantity, paymentsAvailable },
  size,
  quantity,
  onSizeChange,
  onQuantityChange,
  onContinue,
}: SizeStepProps) {
  const { t } = useTranslation();
  const services = useDeviceServices();
  const scrollView = useRef<ScrollView>(null);
  const [isGuideVisible, setIsGuideVisible] = useState(false);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const measurement = sizeChart.find(entry => entry.size === size);

  function selectSize(nextSize: string): void {
    services.playHaptic('selection');
    onSizeChange(nextSize);
    setIsGuideVisible(false);
  }

  function submitSize(): void {
    if (measurement) {
      onContinue();
      return;
    }
    setWasSubmitted(true);
    services.playHaptic('warning');
    scrollView.current?.scrollToEnd();
  }

  return (
    <>
      <ScrollView ref={scrollView} contentContainerStyle={styles.content}>
        {!paymentsAvailable && <PaymentsUnavailableNotice />}
        <ShirtSides design={design} />
        <View style={[styles.row, styles.product]}>
          <View style={styles.description}>
            <Text variant="heading">{design.title}</Text>
            <Text variant="small" color={colors.hint}>
              {t('checkout.size.product', design)}
            </Text>
          </View>
          <View style={styles.price}>
            <Text variant="subheading">{formatPrice(unitPrice, currency)}</Text>
            <Text variant="small" color={colors.hint}>
              {t('checkout.size.each')}
            </Text>
          </View>
        </View>
        <Divider />
        <FieldLayout
          error={wasSubmitted && !measurement ? t('checkout.size.required') : undefined}
          hint={
            measurement ? t('checkout.size.measurements', measurement) : t('checkout.size.hint')
          }
          style={styles.sizeField}
        >
          <View style={styles.row}>
            <Text variant="subheading">{t('checkout.size.label')}</Text>
            <Button
              variant="link"
              size="small"
              icon={Ruler}
              label={t('checkout.guide.title')}
              onPress={() => setIsGuideVisible(true)}
            />
          </View>
          <View role="radiogroup" aria-label={t('checkout.size.label')} style={styles.chips}>
            {sizeChart.map(entry => (
              <Chip
                key={entry.size}
                fill
                label={entry.size}
                selected={entry === measurement}
                testID={`checkout-size-${entry.size}`}
                onPress={() => selectSize(entry.size)}
              />
            ))}
          </View>
        </FieldLayout>
        <Divider />
        <View style={styles.row}>
          <View style={styles.description}>
            <Text variant="subheading">{t('checkout.size.quantity')}</Text>
            <Text variant="caption" color={colors.hint}>
              {t('checkout.size.quantityLimit', { limit: maxQuantity })}
            </Text>
          </View>
          <Stepper
            label={t('checkout.size.quantityName')}
            value={quantity}
            min={1}
            max={maxQuantity}
            testID="checkout-text-quantity"
            onChange={onQuantityChange}
          />
        </View>
      </ScrollView>
      <Footer style={styles.footer}>
        <View>
          <Text variant="heading">{formatPrice(unitPrice * quantity, currency)}</Text>
          <Text variant="caption" color={colors.hint}>
            {t('checkout.size.shirtCount', { count: quantity })}
          </Text>
        </View>
        <Button
          label={t('checkout.size.continue')}
          testID="checkout-button-continue"
          onPress={submitSize}
          style={styles.continueButton}
        />
      </Footer>
      <SizeGuideSheet
        visible={isGuideVisible}
        sizeChart={sizeChart}
        selectedSize={size}
        onSelect={selectSize}
        onClose={() => setIsGuideVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, padding: spacing.lg, paddingTop: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  product: { alignItems: 'flex-start' },
  description: { flex: 1, gap: 2 },
  price: { alignItems: 'flex-end', gap: spacing.xs },
  sizeField: { marginTop: -spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xl },
  continueButton: { flexGrow: 1 },
});
