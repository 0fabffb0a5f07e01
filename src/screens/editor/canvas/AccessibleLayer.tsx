import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLayerFrame, type Area } from '../../../artwork/geometry';
import type { Layer } from '../../../artwork/types';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { transformLayer } from '../../../store/editorLayerThunks';
import { useAppDispatch } from '../../../store/hooks';
import { sizes } from '../../../theme/tokens';
import { getLayerName } from '../layerName';
import { getActionTransform, LAYER_ACTIONS, type LayerAction } from './layerActions';
import { toCanvasFrame, type Viewport } from './viewport';

interface AccessibleLayerProps {
  layer: Layer;
  area: Area;
  viewport: Viewport;
  isSelected: boolean;
  onSelect: (layerId: string) => void;
}

/** An invisible element over a layer, through which a screen reader selects and transforms it. */
export function AccessibleLayer({
  layer,
  area,
  viewport,
  isSelected,
  onSelect,
}: AccessibleLayerProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const { x, y, width, height } = toCanvasFrame(getLayerFrame(layer), viewport, sizes.touchTarget);
  const position = t('editor.canvas.position', {
    x: Math.round((100 * layer.x) / area.w),
    y: Math.round((100 * layer.y) / area.h),
    size: Math.round(layer.type === 'text' ? layer.fontSize : 100 * layer.scale),
    rotation: Math.round(layer.rotation),
  });
  const actions = useMemo(() => {
    const names = ['activate', ...LAYER_ACTIONS] as const;
    return names.map(name => ({ name, label: t(`editor.actions.${name}`) }));
  }, [t]);

  function performAction(action: LayerAction | 'activate'): void {
    if (action === 'activate') {
      onSelect(layer.id);
    } else {
      dispatch(transformLayer(layer.id, getActionTransform(layer, action, area)));
    }
  }

  return (
    <View
      accessible
      role="button"
      testID="editor-canvas-layer"
      aria-label={getLayerName(layer, catalogue)}
      accessibilityState={{ selected: isSelected }}
      accessibilityValue={{ text: position }}
      accessibilityActions={actions}
      onAccessibilityAction={event => performAction(event.nativeEvent.actionName as LayerAction)}
      onAccessibilityTap={() => onSelect(layer.id)}
      style={[
        styles.layer,
        { left: x - width / 2, top: y - height / 2, width, height },
        { transform: [{ rotate: `${layer.rotation}deg` }] },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});
