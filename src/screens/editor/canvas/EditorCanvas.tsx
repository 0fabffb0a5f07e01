import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { Point, Size } from '../../../artwork/math';
import type { PrintFinding } from '../../../artwork/printCheck';
import { readImageColor } from '../../../artwork/scene/readImageColor';
import type { Layer } from '../../../artwork/types';
import { Notice } from '../../../components/Notice';
import type { useSceneAssets } from '../../../hooks/useSceneAssets';
import type { OpenDesign } from '../../../store/editorSelectors';
import { cutOutColor } from '../../../store/editorThunks';
import { useAppDispatch } from '../../../store/hooks';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import type { Tool } from '../tools';
import { LayerButtons, PreviewButton, ShirtButton } from './CanvasButtons';
import { CropStage } from './CropStage';
import { LayerStage } from './LayerStage';
import { getPrintAreaViewport, getWholeShirtViewport } from './viewport';

interface EditorCanvasProps {
  design: OpenDesign;
  scene: ReturnType<typeof useSceneAssets>;
  selectedLayer: Layer | undefined;
  finding: PrintFinding | undefined;
  tool: Tool;
  onSelectLayer: (layerId: string | null) => void;
  onPressTool: (tool: Tool) => void;
}

export function EditorCanvas(props: EditorCanvasProps) {
  const [size, setSize] = useState<Size | null>(null);

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers may report an empty layout.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  const { selectedLayer, tool } = props;
  const isCropping = tool === 'crop' && selectedLayer?.type === 'image';
  return (
    <View testID="editor-canvas" onLayout={updateSize} style={styles.canvas}>
      <View aria-hidden={isCropping} style={styles.content}>
        {size && <CanvasContent {...props} size={size} />}
      </View>
      {size && isCropping && <CropStage layer={selectedLayer} canvas={size} />}
    </View>
  );
}

function CanvasContent(props: EditorCanvasProps & { size: Size }) {
  const { design, scene, selectedLayer, tool, size, onSelectLayer, onPressTool } = props;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isPreviewRequested, setIsPreviewRequested] = useState(false);
  const isInteractive = tool !== 'editText' && tool !== 'crop';
  const isWholeShirt = isPreviewRequested && isInteractive;
  const viewport = useMemo(
    () => (isWholeShirt ? getWholeShirtViewport : getPrintAreaViewport)(size, design.area),
    [isWholeShirt, size, design.area],
  );

  function handleTap(layerId: string | null, point: Point): void {
    const isPickingColor = tool === 'cutout' && selectedLayer?.type === 'image';
    const colorHex = isPickingColor ? readImageColor(scene.assets, selectedLayer, point) : null;
    if (isWholeShirt) {
      setIsPreviewRequested(false);
    } else if (isPickingColor && colorHex) {
      dispatch(cutOutColor(selectedLayer, colorHex));
    } else if (isInteractive && selectedLayer?.type === 'text' && selectedLayer.id === layerId) {
      onSelectLayer(layerId);
      onPressTool('editText');
    } else {
      onSelectLayer(layerId);
    }
  }

  return (
    <>
      <LayerStage
        design={design}
        assets={scene.assets}
        viewport={viewport}
        selectedLayer={selectedLayer}
        finding={props.finding}
        canTransform={isInteractive && !isWholeShirt}
        onTap={handleTap}
        onSelectLayer={onSelectLayer}
      />
      {isInteractive && (
        <>
          <ShirtButton
            design={design}
            isCompact={viewport.y < sizes.touchTarget + spacing.md}
            onPress={() => onPressTool('shirt')}
          />
          <PreviewButton
            design={design}
            isWholeShirt={isWholeShirt}
            onPress={() => setIsPreviewRequested(!isWholeShirt)}
          />
          {selectedLayer && !isWholeShirt && <LayerButtons layerId={selectedLayer.id} />}
        </>
      )}
      {scene.isLoading && (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('editor.canvas.loading')}
          color={colors.text}
          style={styles.progress}
        />
      )}
      {scene.failedLayerIds.length > 0 && (
        <Notice
          tone="error"
          title={t('editor.canvas.loadFailed')}
          action={{ label: t('common.retry'), onPress: scene.retry }}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  canvas: {
    flex: 1,
    marginHorizontal: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.tile,
  },
  content: { flex: 1 },
  progress: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.screen,
  },
  notice: { position: 'absolute', top: spacing.sm, left: spacing.sm, right: spacing.sm },
});
