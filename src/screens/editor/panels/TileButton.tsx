import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { colors, radii } from '../../../theme/tokens';

export function TileButton({ style, ...props }: ComponentProps<typeof IconButton>) {
  return <IconButton variant="plain" {...props} style={[styles.tile, style]} />;
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.md, backgroundColor: colors.tile },
});
