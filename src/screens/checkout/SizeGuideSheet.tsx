import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { SizeMeasurement } from '../../services/api/generatedApi';
import { colors, COMPACT_FONT_SCALE, radii, sizes, spacing } from '../../theme/tokens';

const UNITS = ['cm', 'inch'] as const;
const CM_PER_UNIT = { cm: 1, inch: 2.54 };

interface SizeGuideSheetProps {
  visible: boolean;
  sizeChart: SizeMeasurement[];
  selectedSize: string;
  onSelect: (size: string) => void;
  onClose: () => void;
}

export function SizeGuideSheet({
  sizeChart,
  selectedSize,
  onSelect,
  ...props
}: SizeGuideSheetProps) {
  const { t } = useTranslation();
  const [unit, setUnit] = useState<(typeof UNITS)[number]>('cm');
  const cellProps = { style: styles.cell, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  const formatLength = (lengthCm: number) =>
    t(`checkout.guide.value.${unit}`, { value: Number((lengthCm / CM_PER_UNIT[unit]).toFixed(1)) });
  const headings = [
    t('checkout.size.label'),
    t('checkout.guide.chest'),
    t('checkout.guide.length'),
  ];
  return (
    <Sheet title={t('checkout.guide.title')} {...props}>
      <ScrollView contentContainerStyle={styles.content}>
        <SegmentedControl
          label={t('checkout.guide.unit')}
          options={UNITS.map(value => ({ value, label: t(`checkout.guide.units.${value}`) }))}
          value={unit}
          onChange={setUnit}
        />
        <View role="radiogroup" aria-label={t('checkout.guide.title')}>
          <View aria-hidden style={[styles.row, styles.headings]}>
            {headings.map(heading => (
              <Text key={heading} variant="caption" color={colors.hint} {...cellProps}>
                {heading}
              </Text>
            ))}
          </View>
          {sizeChart.map(({ size, chestCm, lengthCm }) => {
            const chest = formatLength(chestCm);
            const length = formatLength(lengthCm);
            return (
              <Touchable
                key={size}
                role="radio"
                aria-checked={size === selectedSize}
                aria-label={t('checkout.guide.row', { size, chest, length })}
                onPress={() => onSelect(size)}
                style={[styles.row, size === selectedSize && styles.selected]}
              >
                <Text variant="subheading" {...cellProps}>
                  {size}
                </Text>
                <Text {...cellProps}>{chest}</Text>
                <Text {...cellProps}>{length}</Text>
              </Touchable>
            );
          })}
        </View>
        <Text variant="small" color={colors.hint}>
          {t('checkout.guide.instructions')}
        </Text>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
  headings: { minHeight: spacing.xxl },
  selected: { backgroundColor: colors.tile },
  cell: { flex: 1 },
});
