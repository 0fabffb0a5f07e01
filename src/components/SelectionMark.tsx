import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme/tokens';
import { Icon } from './Icon';

/** The frame and tick drawn over the selected tile of a picker. */
export function SelectionMark({ borderRadius = radii.md }: { borderRadius?: number }) {
  return (
    <View style={[styles.frame, { borderRadius }]}>
      <View style={styles.tick}>
        <Icon glyph={Check} size={14} color={colors.screen} strokeWidth={2.5} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    padding: 4,
    borderWidth: 2,
    borderColor: colors.text,
    pointerEvents: 'none',
  },
  tick: { padding: 4, borderRadius: radii.full, backgroundColor: colors.text },
});
