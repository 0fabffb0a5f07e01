import type { ComponentProps } from 'react';
import { Text } from '../../components/Text';
import { COMPACT_FONT_SCALE } from '../../theme/tokens';

/** One line of caption text for the editor's controls, whose sizes are fixed. */
export function CompactText(props: ComponentProps<typeof Text>) {
  return (
    <Text
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      {...props}
    />
  );
}
