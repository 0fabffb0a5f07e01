/**
 * The hand-written form of a template. Lengths are printed millimetres, with `x` measured from the
 * shirt's centre line and `y` from the top of the print area. Other values are the layer's own.
 */
import type { ImageLayer, Template, TextLayer } from '../../src/services/api/generatedApi';

type TextOption =
  'x' | 'rotation' | 'align' | 'lineSpacing' | 'letterSpacing' | 'outlineWidth' | 'outlineColorHex';

type ImageOption = 'x' | 'rotation' | 'shape' | 'flipX' | 'effectId' | 'cutout';

export interface TextSource
  extends Pick<TextLayer, 'text' | 'fontId' | 'colorHex'>, Partial<Pick<TextLayer, TextOption>> {
  /** The em size. */
  size: number;
  /** The middle of the first baseline. */
  y: number;
  /** Bends the baseline into an arc; a positive radius arches upward. */
  radius?: number;
}

export interface ImageSource extends Partial<Pick<ImageLayer, ImageOption>> {
  /** A photo of the starter pack. */
  photoId: string;
  width: number;
  height: number;
  /** The centre of the image. */
  y: number;
  /** The centre in fractions of the photo, and the size as a fraction of the largest crop. */
  crop: { x: number; y: number; size: number };
}

export type LayerSource = TextSource | ImageSource;

export interface TemplateSource extends Pick<Template, 'id' | 'title' | 'colorId'> {
  /** From back to front. */
  front: LayerSource[];
  back?: LayerSource[];
}
