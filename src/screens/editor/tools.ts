import Blend from 'lucide-react-native/icons/blend';
import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import Check from 'lucide-react-native/icons/check';
import Crop from 'lucide-react-native/icons/crop';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Layers from 'lucide-react-native/icons/layers';
import Palette from 'lucide-react-native/icons/palette';
import Pipette from 'lucide-react-native/icons/pipette';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Shirt from 'lucide-react-native/icons/shirt';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TextAlignCenter from 'lucide-react-native/icons/text-align-center';
import Type from 'lucide-react-native/icons/type';

export const TOOL_ICONS = {
  addText: Type,
  addPhoto: ImagePlus,
  filters: Blend,
  layers: Layers,
  shirt: Shirt,
  editText: Keyboard,
  font: CaseSensitive,
  style: Palette,
  lines: TextAlignCenter,
  rotate: RotateCw,
  effects: Sparkles,
  adjust: SlidersHorizontal,
  crop: Crop,
  cutout: Pipette,
  done: Check,
};

export type Tool = keyof typeof TOOL_ICONS;
/** A tool that acts when it is pressed. Every other tool shows a panel. */
type CommandTool = 'addText' | 'addPhoto' | 'shirt' | 'editText' | 'done';
export type PanelTool = Exclude<Tool, CommandTool>;

/** What the toolbar edits: the whole side, or the selected layer. */
export type ToolMode = 'side' | 'text' | 'image';

export const TOOLS_BY_MODE: Record<ToolMode, Tool[]> = {
  side: ['addText', 'addPhoto', 'filters', 'layers', 'shirt'],
  text: ['editText', 'font', 'style', 'lines', 'rotate', 'done'],
  image: ['effects', 'adjust', 'crop', 'cutout', 'done'],
};
