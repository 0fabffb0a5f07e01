import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, COMPACT_FONT_SCALE, radii } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** The lower-case name of the quantity, for the buttons' accessible names. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  /** The test ID of the displayed value. */
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  testID,
  style,
}: StepperProps) {
  const { t } = useTranslation();
  const [wasPressed, setWasPressed] = useState(false);
  useAnnouncement(wasPressed ? String(value) : undefined);

  function changeValue(nextValue: number): void {
    setWasPressed(true);
    onChange(nextValue);
  }

  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon={Minus}
        variant="plain"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => changeValue(Math.max(min, value - step))}
      />
      <Text variant="subheading" maxFontSizeMultiplier={COMPACT_FONT_SCALE} testID={testID}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        variant="plain"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => changeValue(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    minWidth: 140,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radii.md,
    backgroundColor: colors.tile,
  },
});
