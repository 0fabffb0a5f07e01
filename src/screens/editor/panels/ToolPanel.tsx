import type { PrintFinding } from '../../../artwork/printCheck';
import type { SceneAssets } from '../../../artwork/scene/sceneAssets';
import type { Layer } from '../../../artwork/types';
import type { OpenDesign } from '../../../store/editorSelectors';
import type { PanelTool } from '../tools';
import { AdjustPanel } from './AdjustPanel';
import { BlankSidePanel } from './BlankSidePanel';
import { CropPanel } from './CropPanel';
import { CutoutPanel } from './CutoutPanel';
import { EffectsPanel } from './EffectsPanel';
import { FiltersPanel } from './FiltersPanel';
import { FontPanel } from './FontPanel';
import { LayersPanel } from './LayersPanel';
import { LinesPanel } from './LinesPanel';
import { RotatePanel } from './RotatePanel';
import { StylePanel } from './StylePanel';

interface ToolPanelProps {
  tool: PanelTool;
  design: OpenDesign;
  assets: SceneAssets;
  selectedLayer: Layer | undefined;
  findings: PrintFinding[];
  onHighlightLayer: (layerId: string) => void;
  onOpenLayer: (layerId: string) => void;
}

export function ToolPanel({ tool, assets, ...props }: ToolPanelProps) {
  const { design, selectedLayer: layer, findings } = props;
  if (layer?.type === 'text') {
    switch (tool) {
      case 'font':
        return <FontPanel key={layer.id} layer={layer} />;
      case 'style':
        return <StylePanel key={layer.id} layer={layer} side={design.side} />;
      case 'lines':
        return <LinesPanel key={layer.id} layer={layer} />;
      case 'rotate':
        return <RotatePanel layer={layer} area={design.area} />;
    }
  }
  if (layer?.type === 'image') {
    const finding = findings.find(candidate => candidate.layer === layer);
    switch (tool) {
      case 'effects':
        return <EffectsPanel key={layer.id} layer={layer} shirtHex={design.color.hex} />;
      case 'adjust':
        return <AdjustPanel layer={layer} design={design} finding={finding} />;
      case 'crop':
        return <CropPanel layer={layer} />;
      case 'cutout':
        return <CutoutPanel layer={layer} assets={assets} />;
    }
  }
  if (design.side.layers.length === 0) {
    return <BlankSidePanel sideName={design.sideName} />;
  }
  return tool === 'filters' ? <FiltersPanel design={design} /> : <LayersPanel {...props} />;
}
