import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes } from '../theme/tokens';
import { Icon, type IconGlyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconGlyph;
  label: string;
  variant?: 'header' | 'floating' | 'plain';
  color?: string;
}

export function IconButton({
  icon,
  label,
  variant = 'header',
  color,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, styles[variant], style]}>
      <Icon glyph={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  header: {
    backgroundColor: colors.screen,
    borderRadius: radii.sm,
    boxShadow: shadows.headerButton,
  },
  floating: { backgroundColor: colors.screen, borderRadius: radii.md, boxShadow: shadows.floating },
  plain: {},
});
