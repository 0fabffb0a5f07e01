import Equal from 'lucide-react-native/icons/equal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampNumber } from '../../../artwork/math';
import { Icon } from '../../../components/Icon';
import { motion } from '../../../theme/motion';
import { colors, radii, sizes } from '../../../theme/tokens';

export const ROW_HEIGHT = 48;
const SHIFT_ANIMATION = motion.toggle;

export interface RowDrag {
  /** The ids of all rows in the order that a drop would give. */
  order: string[];
  /** The row under the finger and its top; null after the drop. */
  held: { rowId: string; top: number } | null;
}

interface DraggableRowProps {
  rowId: string;
  rowIds: string[];
  drag: SharedValue<RowDrag | null>;
  isSelected: boolean;
  onDrop: (targetIndex: number) => void;
  children: ReactNode;
}

/** A row of fixed height with a handle that drags it to another position in its list. */
export function DraggableRow({
  rowId,
  rowIds,
  drag,
  isSelected,
  onDrop,
  children,
}: DraggableRowProps) {
  const index = rowIds.indexOf(rowId);
  const panGesture = usePanGesture({
    minDistance: 0,
    onUpdate: event => {
      'worklet';
      const maxTop = (rowIds.length - 1) * ROW_HEIGHT;
      const top = clampNumber(index * ROW_HEIGHT + event.translationY, 0, maxTop);
      const order = rowIds.filter(id => id !== rowId);
      order.splice(Math.round(top / ROW_HEIGHT), 0, rowId);
      drag.set({ order, held: { rowId, top } });
    },
    onDeactivate: () => {
      'worklet';
      const order = drag.get()?.order ?? rowIds;
      drag.set({ order, held: null });
      scheduleOnRN(onDrop, order.indexOf(rowId));
    },
  });
  const animatedStyle = useAnimatedStyle(() => {
    const held = drag.get()?.held;
    const restingTop = (drag.get()?.order.indexOf(rowId) ?? index) * ROW_HEIGHT;
    const isHeld = held?.rowId === rowId;
    const translateY = isHeld ? held.top : withTiming(restingTop, SHIFT_ANIMATION);
    return { zIndex: isHeld ? 1 : 0, transform: [{ translateY }] };
  });
  return (
    <Animated.View
      testID="editor-layers-row"
      style={[styles.row, isSelected && styles.selected, animatedStyle]}
    >
      {children}
      <GestureDetector gesture={panGesture}>
        <View collapsable={false} testID="editor-layers-drag-handle" style={styles.handle}>
          <Icon glyph={Equal} size={22} color={colors.hint} />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.screen,
  },
  selected: { backgroundColor: colors.tile },
  handle: {
    width: sizes.touchTarget,
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
