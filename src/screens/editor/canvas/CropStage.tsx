import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { FULL_CROP, moveCrop } from '../../../artwork/crop';
import type { Size } from '../../../artwork/math';
import { getShapePath } from '../../../artwork/scene/shapes';
import { LayerThumbnail } from '../../../components/LayerThumbnail';
import type { ImageLayer, Rectangle } from '../../../services/api/generatedApi';
import { colors, spacing } from '../../../theme/tokens';
import { AnimatedPath } from './AnimatedPath';
import { CORNERS, getFramePath, getHandlesPath } from './handles';
import { MOVE_ACTIONS, MOVE_DIRECTIONS, type MoveAction } from './layerActions';
import { useCropGesture } from './useCropGesture';

const HANDLE_RADIUS = 8;
/** A screen reader's action moves the crop by this fraction of the image. */
const MOVE_FRACTION = 0.05;

function getPhotoBox(layer: ImageLayer, canvas: Size): Rectangle {
  const scale = Math.min(
    (canvas.width - 2 * spacing.xl) / layer.imageWidth,
    (canvas.height - 2 * spacing.xl) / layer.imageHeight,
  );
  const [w, h] = [layer.imageWidth * scale, layer.imageHeight * scale];
  return { x: (canvas.width - w) / 2, y: (canvas.height - h) / 2, w, h };
}

/** Covers the canvas with the whole photo and the frame of its crop. */
export function CropStage({ layer, canvas }: { layer: ImageLayer; canvas: Size }) {
  const { t } = useTranslation();
  const box = getPhotoBox(layer, canvas);
  const { gesture, crop, frame, commitCrop } = useCropGesture(layer, box);
  const [cropWidth, cropHeight] = [crop.w * box.w, crop.h * box.h];

  const framePath = useDerivedValue(() => getFramePath(frame.get()));
  const scrimPath = useDerivedValue(
    () => `M${box.x} ${box.y}h${box.w}v${box.h}h${-box.w}Z${framePath.get()}`,
  );
  const handlesPath = useDerivedValue(() => getHandlesPath(frame.get(), CORNERS, HANDLE_RADIUS));
  const shapeStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = frame.get();
    return {
      transform: [
        { translateX: x - cropWidth / 2 },
        { translateY: y - cropHeight / 2 },
        { scaleX: width / cropWidth },
        { scaleY: height / cropHeight },
      ],
    };
  });

  function moveFrame(action: MoveAction): void {
    const { x, y } = MOVE_DIRECTIONS[action];
    commitCrop(moveCrop(crop, { x: x * MOVE_FRACTION, y: y * MOVE_FRACTION }));
  }

  return (
    <View style={styles.stage}>
      <View aria-hidden style={[styles.photo, { left: box.x, top: box.y }]}>
        <LayerThumbnail
          layer={{ ...layer, crop: FULL_CROP, shape: 'none', effectId: null }}
          width={box.w}
          height={box.h}
        />
      </View>
      <Animated.View style={[styles.drawing, shapeStyle]}>
        <Svg width={cropWidth} height={cropHeight}>
          <Path
            d={`M0 0H${cropWidth}V${cropHeight}H0Z${getShapePath(layer.shape, cropWidth, cropHeight)}`}
            fill={colors.scrim}
            fillRule="evenodd"
          />
        </Svg>
      </Animated.View>
      <Svg {...canvas} style={styles.drawing}>
        <AnimatedPath data={scrimPath} fill={colors.scrim} fillRule="evenodd" />
        <AnimatedPath data={framePath} stroke={colors.screen} strokeWidth={2} />
        <AnimatedPath
          data={handlesPath}
          fill={colors.screen}
          stroke={colors.accent}
          strokeWidth={2}
        />
      </Svg>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('editor.crop.frame')}
          accessibilityActions={MOVE_ACTIONS.map(name => ({
            name,
            label: t(`editor.actions.${name}`),
          }))}
          onAccessibilityAction={event => moveFrame(event.nativeEvent.actionName as MoveAction)}
          style={styles.touchArea}
        />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', inset: 0, backgroundColor: colors.text },
  photo: { position: 'absolute', backgroundColor: colors.tile },
  drawing: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  touchArea: { flex: 1 },
});
