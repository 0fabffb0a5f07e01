import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import type { TransformResult } from '../../../artwork/frameTransform';
import type { Area, Frame } from '../../../artwork/geometry';
import { Icon } from '../../../components/Icon';
import { colors, radii } from '../../../theme/tokens';
import { AnimatedPath } from './AnimatedPath';
import {
  CORNERS,
  getCornerPoint,
  getFramePath,
  getHandlesPath,
  isRotateCorner,
  MIN_SELECTION_SIZE,
} from './handles';
import { toCanvasFrame, type Viewport } from './viewport';

const RESIZE_CORNERS = CORNERS.filter(corner => !isRotateCorner(corner));
const RESIZE_HANDLE_RADIUS = 6;
const ROTATE_HANDLE_SIZE = 26;
/** How far a guide extends beyond the print area. */
const GUIDE_OVERHANG = 8;

interface SelectionOverlayProps {
  selectionFrame: SharedValue<Frame | null>;
  transform: SharedValue<TransformResult | null>;
  area: Area;
  viewport: Viewport;
}

/** The selection frame, its handles and the snap guides. It only draws; the canvas takes touches. */
export const SelectionOverlay = memo(function SelectionOverlay(props: SelectionOverlayProps) {
  const { selectionFrame, transform, area, viewport } = props;
  const canvasFrame = useDerivedValue(() => {
    const frame = selectionFrame.get();
    return frame && toCanvasFrame(frame, viewport, MIN_SELECTION_SIZE);
  });
  const framePath = useDerivedValue(() => {
    const frame = canvasFrame.get();
    return frame ? getFramePath(frame) : '';
  });
  const handlesPath = useDerivedValue(() => {
    const frame = canvasFrame.get();
    return frame ? getHandlesPath(frame, RESIZE_CORNERS, RESIZE_HANDLE_RADIUS) : '';
  });
  const guidesPath = useDerivedValue(() => {
    const { x, y, scale } = viewport;
    const [width, height] = [area.w * scale, area.h * scale];
    const vertical = `M${x + width / 2} ${y - GUIDE_OVERHANG}v${height + 2 * GUIDE_OVERHANG}`;
    const horizontal = `M${x - GUIDE_OVERHANG} ${y + height / 2}h${width + 2 * GUIDE_OVERHANG}`;
    const result = transform.get();
    return (result?.isSnappedX ? vertical : '') + (result?.isSnappedY ? horizontal : '');
  });
  const rotateHandleStyle = useAnimatedStyle(() => {
    const frame = canvasFrame.get();
    const { x, y } = frame ? getCornerPoint(frame, { x: 1, y: 1 }) : viewport;
    return { opacity: frame ? 1 : 0, transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width={viewport.width} height={viewport.height}>
        <AnimatedPath
          testID="editor-canvas-guides"
          data={guidesPath}
          stroke={colors.accent}
          strokeWidth={1.5}
        />
        <AnimatedPath data={framePath} stroke={colors.screen} strokeWidth={4} strokeOpacity={0.8} />
        <AnimatedPath data={framePath} stroke={colors.accent} strokeWidth={2} />
        <AnimatedPath
          data={handlesPath}
          fill={colors.screen}
          stroke={colors.accent}
          strokeWidth={2}
        />
      </Svg>
      <Animated.View testID="editor-handle-rotate" style={[styles.rotateHandle, rotateHandleStyle]}>
        <Icon glyph={RotateCw} size={13} color={colors.screen} strokeWidth={2.75} />
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  rotateHandle: {
    position: 'absolute',
    left: -ROTATE_HANDLE_SIZE / 2,
    top: -ROTATE_HANDLE_SIZE / 2,
    width: ROTATE_HANDLE_SIZE,
    height: ROTATE_HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.screen,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});
