import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../theme/tokens';
import { Touchable } from './Touchable';

interface ColorSwatchProps {
  label: string;
  color: string;
  /** Fills the right half, for a garment with a contrast trim. */
  secondColor?: string | null;
  selected: boolean;
  onPress: () => void;
}

export function ColorSwatch({ label, color, secondColor, selected, onPress }: ColorSwatchProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      style={[styles.ring, selected && styles.selected]}
    >
      <View style={[styles.swatch, { backgroundColor: color }]}>
        {secondColor ? <View style={[styles.half, { backgroundColor: secondColor }]} /> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 3,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.full,
  },
  selected: { borderColor: colors.text },
  swatch: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.swatchBorder,
    borderRadius: radii.full,
  },
  half: { flex: 1, width: '50%', alignSelf: 'flex-end' },
});
