import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { SIDE_NAMES, type SideName } from '../artwork/types';
import { SegmentedControl } from './SegmentedControl';

interface SideToggleProps {
  value: SideName;
  onChange: (sideName: SideName) => void;
  style?: StyleProp<ViewStyle>;
}

export function SideToggle({ style, ...props }: SideToggleProps) {
  const { t } = useTranslation();
  const options = SIDE_NAMES.map(value => ({ value, label: t(`common.side.${value}`) }));
  return (
    <SegmentedControl
      label={t('common.side.label')}
      options={options}
      style={[styles.toggle, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { width: 128 },
});
