import type { ImageLayer, PrintArea, Side, TextLayer } from '../services/api/generatedApi';

export const MOCKUP_WIDTH = 1200;
export const MOCKUP_HEIGHT = 1400;

export type SideName = keyof PrintArea;
export const SIDE_NAMES: readonly SideName[] = ['front', 'back'];

export type Layer = TextLayer | ImageLayer;

/** The part of a design that the editor changes and that undo restores. */
export interface DesignDocument extends Record<SideName, Side> {
  styleId: string;
  colorId: string;
}
