import {
  ColorMatrix,
  ImageShader,
  Path,
  Shader,
  type SkImage,
  type Transforms3d,
} from '@shopify/react-native-skia';
import { memo } from 'react';
import type { Filter, ImageLayer } from '../../services/api/generatedApi';
import { getLayerSize, IMAGE_BASE_SIZE } from '../geometry';
import type { Size } from '../math';
import { selectImageLevel, type ImageLevels } from './imageLevels';
import { getImageProgram } from './imageProgram';
import type { LiveLayer, LiveLayerValue } from './liveLayer';
import { LiveTransform } from './LiveTransform';
import type { SceneCatalogue } from './sceneAssets';
import { getShapePath } from './shapes';

interface ImageContentProps {
  layer: ImageLayer;
  levels: ImageLevels;
  catalogue: SceneCatalogue;
  filter: Filter | undefined;
  pixelScale: number;
  liveLayer: LiveLayerValue | undefined;
}

/** An image layer centred on the origin, in frame units: the long side of its frame is 1. */
export const ImageContent = memo(function ImageContent(props: ImageContentProps) {
  const { layer, levels, catalogue, filter, pixelScale, liveLayer } = props;
  const frame = getLayerSize({ ...layer, scale: 1 / IMAGE_BASE_SIZE });
  const outputResolution = IMAGE_BASE_SIZE * layer.scale * pixelScale;
  const program = getImageProgram(layer, catalogue, frame, outputResolution);
  const effect = layer.effectId ? catalogue.effectsById.get(layer.effectId) : undefined;
  const effectMatrix = effect?.kind === 'colorMatrix' && <ColorMatrix matrix={effect.params} />;

  function renderCrop(resolution: number) {
    const image = selectImageLevel(levels, (resolution * frame.width) / layer.crop.w);
    return <CropShader image={image} layer={layer} frame={frame} liveLayer={liveLayer} />;
  }

  return (
    <Path
      path={getShapePath(layer.shape, frame.width, frame.height)}
      transform={[{ translateX: -frame.width / 2 }, { translateY: -frame.height / 2 }]}
    >
      {program ? (
        <Shader source={program.source} uniforms={program.uniforms}>
          {renderCrop(outputResolution)}
          {renderCrop(program.sampleSize ?? outputResolution)}
        </Shader>
      ) : (
        renderCrop(outputResolution)
      )}
      {filter ? <ColorMatrix matrix={filter.matrix}>{effectMatrix}</ColorMatrix> : effectMatrix}
    </Path>
  );
});

interface CropShaderProps extends Pick<ImageContentProps, 'layer' | 'liveLayer'> {
  image: SkImage;
  frame: Size;
}

/** Maps the flipped crop of `image` to `frame`. */
function CropShader({ image, layer, frame, liveLayer }: CropShaderProps) {
  const { crop: layerCrop, flipX, flipY } = layer;
  const imageWidth = image.width();
  const imageHeight = image.height();

  function getTransform(live: LiveLayer | null): Transforms3d {
    'worklet';
    const crop = live?.crop ?? layerCrop;
    return [
      { translateX: flipX ? frame.width : 0 },
      { translateY: flipY ? frame.height : 0 },
      { scaleX: (flipX ? -frame.width : frame.width) / (crop.w * imageWidth) },
      { scaleY: (flipY ? -frame.height : frame.height) / (crop.h * imageHeight) },
      { translateX: -crop.x * imageWidth },
      { translateY: -crop.y * imageHeight },
    ];
  }

  return (
    <LiveTransform layerId={layer.id} liveLayer={liveLayer} getTransform={getTransform}>
      {transform => <ImageShader image={image} tx="clamp" ty="clamp" transform={transform} />}
    </LiveTransform>
  );
}
