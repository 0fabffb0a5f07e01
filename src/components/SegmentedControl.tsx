import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, COMPACT_FONT_SCALE, radii, sizes, spacing } from '../theme/tokens';
import type { SelectionProps } from './selection';
import { SlidingThumb } from './SlidingThumb';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SelectionProps<Value> & { style?: StyleProp<ViewStyle> }) {
  const selectedIndex = options.findIndex(option => option.value === value);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      <SlidingThumb index={selectedIndex} segmentCount={options.length} borderRadius={radii.sm} />
      {options.map((option, index) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={index === selectedIndex}
          aria-label={option.label}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <Text
            variant="small"
            weight={index === selectedIndex ? 'semiBold' : 'medium'}
            color={index === selectedIndex ? colors.text : colors.chipSelected}
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.track,
  },
  segment: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
