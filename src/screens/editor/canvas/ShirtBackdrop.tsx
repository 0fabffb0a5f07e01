import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Image, Rect } from 'react-native-svg';
import { getContrastingInk } from '../../../artwork/color';
import { MOCKUP_HEIGHT, MOCKUP_WIDTH, type SideName } from '../../../artwork/types';
import { useCachedImage } from '../../../hooks/useCachedImage';
import type { Rectangle, StyleColor } from '../../../services/api/generatedApi';
import type { Viewport } from './viewport';

interface ShirtBackdropProps {
  color: StyleColor;
  sideName: SideName;
  area: Rectangle;
  viewport: Viewport;
}

/** The mock-up and the dashed print area. Until the mock-up is downloaded, its colour stands in. */
export const ShirtBackdrop = memo(function ShirtBackdrop(props: ShirtBackdropProps) {
  const { color, sideName, area, viewport } = props;
  const { x, y, width, height, scale } = viewport;
  const { uri } = useCachedImage(color[`${sideName}MockupUrl`]);
  return (
    <Svg width={width} height={height} style={styles.backdrop}>
      {uri ? (
        <Image
          // On iOS, react-native-svg does not release the previous bitmap when `href` changes.
          key={uri}
          href={uri}
          x={x - area.x * scale}
          y={y - area.y * scale}
          width={MOCKUP_WIDTH * scale}
          height={MOCKUP_HEIGHT * scale}
        />
      ) : (
        <Rect width={width} height={height} fill={color.hex} />
      )}
      <Rect
        testID="editor-canvas-print-area"
        x={x}
        y={y}
        width={area.w * scale}
        height={area.h * scale}
        fill="none"
        stroke={getContrastingInk(color.hex)}
        strokeOpacity={0.6}
        strokeDasharray="5 4"
      />
    </Svg>
  );
});

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', pointerEvents: 'none' },
});
