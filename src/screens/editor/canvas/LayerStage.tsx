import { Canvas, Group } from '@shopify/react-native-skia';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { sortLayers } from '../../../artwork/geometry';
import type { Point } from '../../../artwork/math';
import type { PrintFinding } from '../../../artwork/printCheck';
import type { SceneAssets } from '../../../artwork/scene/sceneAssets';
import { SideScene } from '../../../artwork/scene/SideScene';
import type { Layer } from '../../../artwork/types';
import type { OpenDesign } from '../../../store/editorSelectors';
import { AccessibleLayer } from './AccessibleLayer';
import { FindingBadge } from './FindingBadge';
import { GestureFeedback } from './GestureFeedback';
import { SelectionOverlay } from './SelectionOverlay';
import { ShirtBackdrop } from './ShirtBackdrop';
import { useLayerGesture } from './useLayerGesture';
import type { Viewport } from './viewport';

interface LayerStageProps {
  design: OpenDesign;
  assets: SceneAssets;
  viewport: Viewport;
  selectedLayer: Layer | undefined;
  finding: PrintFinding | undefined;
  canTransform: boolean;
  onTap: (layerId: string | null, point: Point) => void;
  onSelectLayer: (layerId: string) => void;
}

/** The shirt with its layers and the gestures on them. */
export function LayerStage(props: LayerStageProps) {
  const { design, assets, viewport, selectedLayer, finding, canTransform } = props;
  const { area, color, side, sideName } = design;
  const { x, y, scale } = viewport;
  const { gesture, transform, selectionFrame, liveLayer } = useLayerGesture(props);
  return (
    <>
      <ShirtBackdrop color={color} sideName={sideName} area={area} viewport={viewport} />
      <View aria-hidden style={styles.scene}>
        <Canvas colorSpace="srgb" style={styles.canvas}>
          <Group transform={[{ translateX: x }, { translateY: y }, { scale }]}>
            <SideScene
              side={side}
              assets={assets}
              liveLayer={liveLayer}
              pixelScale={scale * PixelRatio.get()}
            />
          </Group>
        </Canvas>
      </View>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.canvas}>
          {canTransform &&
            sortLayers(side.layers).map(layer => (
              <AccessibleLayer
                key={layer.id}
                layer={layer}
                area={area}
                viewport={viewport}
                isSelected={layer === selectedLayer}
                onSelect={props.onSelectLayer}
              />
            ))}
        </View>
      </GestureDetector>
      {canTransform && (
        <SelectionOverlay
          selectionFrame={selectionFrame}
          transform={transform}
          area={area}
          viewport={viewport}
        />
      )}
      {canTransform && finding && (
        <FindingBadge finding={finding} viewport={viewport} transform={transform} />
      )}
      <GestureFeedback transform={transform} viewport={viewport} />
    </>
  );
}

const styles = StyleSheet.create({
  scene: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  canvas: { flex: 1 },
});
