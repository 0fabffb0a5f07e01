import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { motion } from '../theme/motion';
import { colors, radii } from '../theme/tokens';
import { ListRow, type ListRowProps } from './ListRow';

const SWITCH_TRAVEL = 20;

interface OptionRowProps extends Omit<ListRowProps, 'trailing'> {
  checked: boolean;
}

export function RadioRow({ checked, ...props }: OptionRowProps) {
  const indicator = (
    <View style={[styles.radio, checked && styles.radioChecked]}>
      {checked && <View style={styles.radioDot} />}
    </View>
  );
  return <ListRow role="radio" aria-checked={checked} trailing={indicator} {...props} />;
}

export function SwitchRow({ checked, ...props }: OptionRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(checked ? SWITCH_TRAVEL : 0, motion.toggle) }],
  }));
  const indicator = (
    <View style={[styles.switchTrack, checked && styles.switchChecked]}>
      <Animated.View style={[styles.switchThumb, thumbStyle]} />
    </View>
  );
  return <ListRow role="switch" aria-checked={checked} trailing={indicator} {...props} />;
}

const styles = StyleSheet.create({
  radio: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.hint,
    borderRadius: radii.full,
  },
  radioChecked: { borderColor: colors.text },
  radioDot: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.text },
  switchTrack: {
    width: 52,
    padding: 4,
    borderRadius: radii.full,
    backgroundColor: colors.inputBorder,
  },
  switchChecked: { backgroundColor: colors.switchOn },
  switchThumb: { width: 24, height: 24, borderRadius: radii.full, backgroundColor: colors.screen },
});
