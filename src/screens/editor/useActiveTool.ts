import { useState } from 'react';
import type { Layer } from '../../artwork/types';
import { setSelectedLayer } from '../../store/editorSlice';
import { useAppDispatch } from '../../store/hooks';
import type { PanelTool, ToolMode } from './tools';

interface ActiveTool {
  mode: ToolMode;
  tool: PanelTool;
  showPanel: (tool: PanelTool) => void;
  /** Selects a layer, or none, and shows its tools. */
  openLayer: (layerId: string | null) => void;
  /** Selects a layer and keeps the layer list open. */
  highlightLayer: (layerId: string) => void;
}

/** Tracks the toolbar's mode and the panel last used in each mode. */
export function useActiveTool(selectedLayer: Layer | undefined, hasFinding: boolean): ActiveTool {
  const dispatch = useAppDispatch();
  const [highlightedLayerId, setHighlightedLayerId] = useState<string | null>(null);
  const [tools, setTools] = useState<Record<ToolMode, PanelTool>>({
    side: 'layers',
    text: 'font',
    image: 'effects',
  });

  // A photo that will print badly opens on the panel that explains the problem.
  const [previousLayerId, setPreviousLayerId] = useState<string>();
  if (selectedLayer?.id !== previousLayerId) {
    setPreviousLayerId(selectedLayer?.id);
    if (selectedLayer?.type === 'image' && hasFinding) {
      setTools({ ...tools, image: 'adjust' });
    } else if (tools.image === 'crop' || tools.image === 'cutout') {
      // These two change what a touch on the canvas does, so they end with the selection.
      setTools({ ...tools, image: 'effects' });
    }
  }

  const mode =
    selectedLayer && selectedLayer.id !== highlightedLayerId ? selectedLayer.type : 'side';
  return {
    mode,
    tool: tools[mode],
    showPanel: tool => setTools({ ...tools, [mode]: tool }),
    openLayer: layerId => {
      setHighlightedLayerId(null);
      dispatch(setSelectedLayer(layerId));
    },
    highlightLayer: layerId => {
      setHighlightedLayerId(layerId);
      dispatch(setSelectedLayer(layerId));
    },
  };
}
