import { StyleSheet, View, type ViewProps } from 'react-native';
import { MOCKUP_HEIGHT, MOCKUP_WIDTH } from '../artwork/types';
import { colors, radii, spacing } from '../theme/tokens';
import { Icon, type IconGlyph } from './Icon';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

interface MockupTileProps extends ViewProps {
  url: string;
  label?: string;
  /** The mock-up's width as a fraction of the tile's width. */
  zoom?: number;
  tag?: { label: string; icon?: IconGlyph };
}

/** A garment on a cream tile, which is 3:4 unless `style` sets another `aspectRatio`. */
export function MockupTile({
  url,
  label,
  zoom = 1.36,
  tag,
  style,
  children,
  ...props
}: MockupTileProps) {
  return (
    <View {...props} style={[styles.tile, style]}>
      <RemoteImage url={url} label={label} style={[styles.mockup, { width: `${zoom * 100}%` }]} />
      {tag && (
        <View style={styles.tag}>
          {tag.icon && <Icon glyph={tag.icon} size={12} strokeWidth={2} />}
          <Text variant="micro" weight="semiBold">
            {tag.label}
          </Text>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 3 / 4,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.tile,
  },
  mockup: { aspectRatio: MOCKUP_WIDTH / MOCKUP_HEIGHT, position: 'absolute' },
  tag: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: 6,
    backgroundColor: colors.screen,
  },
});
