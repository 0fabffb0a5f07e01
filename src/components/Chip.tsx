import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, COMPACT_FONT_SCALE, radii, sizes, spacing } from '../theme/tokens';
import type { SelectionProps } from './selection';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  selected: boolean;
  /** Shares the row's width with its siblings, instead of fitting its label. */
  fill?: boolean;
}

export function Chip({ label, selected, fill, style, ...props }: ChipProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={label}
      {...props}
      style={[styles.target, fill && styles.fillTarget, style]}
    >
      <View style={[styles.chip, fill && styles.fillChip, selected && styles.selected]}>
        <Text
          variant="small"
          weight="medium"
          color={selected ? colors.screen : colors.text}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One choice from a row of chips that scrolls horizontally. */
export function ChipRow<Value extends string>({
  label,
  options,
  value,
  onChange,
  paddingHorizontal = spacing.lg,
}: SelectionProps<Value> & { paddingHorizontal?: number }) {
  const scrollRef = useRef<ScrollView>(null);
  const isFirstSelected = value === options[0]?.value;
  // An empty state's action can select the first chip while it is out of view.
  useEffect(() => {
    if (isFirstSelected) {
      scrollRef.current?.scrollTo({ x: 0 });
    }
  }, [isFirstSelected]);
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.row, { paddingHorizontal }]}
      >
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  target: { minWidth: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    height: sizes.chip,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.chip,
  },
  fillTarget: { flexGrow: 1 },
  fillChip: { minWidth: sizes.touchTarget, paddingHorizontal: spacing.xs },
  selected: { backgroundColor: colors.chipSelected },
});
