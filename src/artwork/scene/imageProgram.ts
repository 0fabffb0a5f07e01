import { Skia, type SkRuntimeEffect, type Uniforms } from '@shopify/react-native-skia';
import type { ImageLayer, Shader } from '../../services/api/generatedApi';
import { parseHexColor } from '../color';
import type { Size } from '../math';
import type { SceneCatalogue } from './sceneAssets';

/** A negative `cutoutTolerance` disables the cut-out. */
const NO_CUTOUT_UNIFORMS = [0, 0, 0, -1];

interface ImageProgram {
  source: SkRuntimeEffect;
  uniforms: Uniforms;
  sampleSize: number | null;
}

/** Each catalogue shader is compiled once, and released with its catalogue. */
const compiledShaders = new WeakMap<Shader, SkRuntimeEffect | null>();

function compileShader(common: Shader, shader: Shader): SkRuntimeEffect | null | undefined {
  if (!compiledShaders.has(shader)) {
    try {
      compiledShaders.set(shader, Skia.RuntimeEffect.Make(common.source + shader.source));
    } catch {
      // For SkSL that this app version cannot compile, a phone throws and CanvasKit returns null.
      compiledShaders.set(shader, null);
    }
  }
  return compiledShaders.get(shader);
}

/** Assigns `values` to the uniforms of `source` in declaration order. */
function bindUniforms(source: SkRuntimeEffect, values: number[]): Uniforms {
  const uniforms: Uniforms = {};
  for (let index = 0; index < source.getUniformCount(); index++) {
    const { slot, columns, rows } = source.getUniform(index);
    uniforms[source.getUniformName(index)] = values.slice(slot, slot + columns * rows);
  }
  return uniforms;
}

/**
 * Returns the shader for the cut-out and the effect of `layer`, or null if it needs none.
 * `frame` is in frame units, and `resolution` is the number of output pixels in one.
 */
export function getImageProgram(
  layer: ImageLayer,
  { effectsById, shadersById }: SceneCatalogue,
  frame: Size,
  resolution: number,
): ImageProgram | null {
  const { cutout, effectId } = layer;
  const effect = effectId ? effectsById.get(effectId) : undefined;
  const shaderId = effect?.shaderId ?? (cutout && 'cutout');
  const shader = shaderId ? shadersById.get(shaderId) : undefined;
  const common = shadersById.get('common');
  const source = common && shader && compileShader(common, shader);
  if (!source) {
    return null;
  }
  const cutoutUniforms = cutout
    ? [...parseHexColor(cutout.colorHex).map(channel => channel / 255), cutout.tolerance]
    : NO_CUTOUT_UNIFORMS;
  const params = effect?.shaderId ? effect.params : [];
  const values = [frame.width, frame.height, 1 / resolution, ...cutoutUniforms, ...params];
  return { source, uniforms: bindUniforms(source, values), sampleSize: shader.sampleSize };
}
