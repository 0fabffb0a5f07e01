import type { ComponentType } from 'react';
import { View } from 'react-native';
import { colors } from '../theme/tokens';

interface GlyphProps {
  size?: number;
  color?: string;
  fill?: string;
  strokeWidth?: number;
}

/** A default export of `lucide-react-native/icons/<name>`, or a component with its props. */
export type IconGlyph = ComponentType<GlyphProps>;

export function Icon({
  glyph: Glyph,
  size = 24,
  color = colors.text,
  fill = 'none',
  strokeWidth = 1.5,
}: GlyphProps & { glyph: IconGlyph }) {
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} fill={fill} strokeWidth={strokeWidth} />
    </View>
  );
}
