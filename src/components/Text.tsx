import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, fontFamilies, typography } from '../theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  weight?: keyof typeof fontFamilies;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  weight,
  color = colors.text,
  align,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        typography[variant],
        weight && { fontFamily: fontFamilies[weight] },
        { color, textAlign: align },
        style,
      ]}
    />
  );
}
