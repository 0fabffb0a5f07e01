import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { sortLayers } from '../../../artwork/geometry';
import type { PrintFinding } from '../../../artwork/printCheck';
import type { Layer } from '../../../artwork/types';
import { reorderLayer } from '../../../store/editorLayerThunks';
import type { OpenDesign } from '../../../store/editorSelectors';
import { useAppDispatch } from '../../../store/hooks';
import { spacing } from '../../../theme/tokens';
import { DraggableRow, ROW_HEIGHT, type RowDrag } from './DraggableRow';
import { LayerRow } from './LayerRow';

interface LayersPanelProps {
  design: OpenDesign;
  selectedLayer: Layer | undefined;
  findings: PrintFinding[];
  onHighlightLayer: (layerId: string) => void;
  onOpenLayer: (layerId: string) => void;
}

/** The side's layers, front first. One press selects a row, and a second opens its tools. */
export function LayersPanel(props: LayersPanelProps) {
  const { design, selectedLayer, findings, onHighlightLayer, onOpenLayer } = props;
  const dispatch = useAppDispatch();
  const drag = useSharedValue<RowDrag | null>(null);
  const layers = sortLayers(design.side.layers).reverse();
  // A dropped row keeps its position through `drag` until the document has the new order.
  useEffect(() => drag.set(null), [drag, design.side]);
  return (
    <ScrollView style={styles.list} contentContainerStyle={{ height: layers.length * ROW_HEIGHT }}>
      {layers.map((layer, index) => (
        <DraggableRow
          key={layer.id}
          rowId={layer.id}
          rowIds={layers.map(({ id }) => id)}
          drag={drag}
          isSelected={layer === selectedLayer}
          onDrop={targetIndex => dispatch(reorderLayer(layer.id, index - targetIndex))}
        >
          <LayerRow
            layer={layer}
            shirtHex={design.color.hex}
            finding={findings.find(finding => finding.layer === layer)}
            isSelected={layer === selectedLayer}
            canRaise={index > 0}
            canLower={index < layers.length - 1}
            onPress={() => (layer === selectedLayer ? onOpenLayer : onHighlightLayer)(layer.id)}
          />
        </DraggableRow>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: 3, paddingHorizontal: spacing.md },
});
