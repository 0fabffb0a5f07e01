import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ColorSwatch } from '../../components/ColorSwatch';
import { Text } from '../../components/Text';
import type { StyleColor } from '../../services/api/generatedApi';
import { colors, COMPACT_FONT_SCALE, sizes, spacing } from '../../theme/tokens';

interface ShirtColorRowProps {
  options: StyleColor[];
  value: StyleColor;
  onChange: (color: StyleColor) => void;
}

export function ShirtColorRow({ options, value, onChange }: ShirtColorRowProps) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const { width } = useSafeAreaFrame();

  function scrollToSelection() {
    const centerX = spacing.md + (options.indexOf(value) + 0.5) * sizes.touchTarget;
    scrollRef.current?.scrollTo({ x: Math.max(0, centerX - width / 2), animated: false });
  }

  return (
    <View role="radiogroup" aria-label={t('product.color')} style={styles.container}>
      <View style={styles.labels}>
        <Text variant="small" weight="semiBold" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('product.color')}
        </Text>
        <Text
          variant="small"
          color={colors.hint}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.name}
        >
          {value.name}
        </Text>
        <Text variant="caption" color={colors.hint} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('product.colorCount', { count: options.length })}
        </Text>
      </View>
      <ScrollView
        key={value.styleId}
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={scrollToSelection}
        contentContainerStyle={styles.swatches}
      >
        {options.map(color => (
          <ColorSwatch
            key={color.id}
            label={color.name}
            color={color.hex}
            secondColor={color.trimHex}
            selected={color.id === value.id}
            onPress={() => onChange(color)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.track,
  },
  labels: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  name: { flex: 1 },
  swatches: { paddingHorizontal: spacing.md },
});
