import FlipHorizontal from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import FlipVertical from 'lucide-react-native/icons/triangles-centerline-dashed-horizontal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  FULL_CROP,
  getCropForAspectRatio,
  requiresSquareCrop,
  scaleCrop,
} from '../../../artwork/crop';
import { getCropSize } from '../../../artwork/geometry';
import { Button } from '../../../components/Button';
import { ChipRow } from '../../../components/Chip';
import { Slider } from '../../../components/Slider';
import type { ImageLayer } from '../../../services/api/generatedApi';
import { changeLayer } from '../../../store/editorLayerThunks';
import { useAppDispatch } from '../../../store/hooks';
import { colors, spacing } from '../../../theme/tokens';
import { CompactText } from '../CompactText';
import { panelStyles } from './panelLayout';
import { TileButton } from './TileButton';

const FIXED_RATIOS = { '4:5': 4 / 5, '3:4': 3 / 4, '4:3': 4 / 3, '16:9': 16 / 9, '2:1': 2 };
const RATIO_TOLERANCE = 0.005;
const MAX_CROP_ZOOM = 5;

export function CropPanel({ layer }: { layer: ImageLayer }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const applyChanges = (changes: Partial<ImageLayer>, groupKey?: string) =>
    dispatch(changeLayer(layer.id, changes, groupKey));

  const isSquareOnly = requiresSquareCrop(layer.shape);
  const ratios: Record<string, number> = {
    [t('editor.crop.original')]: layer.imageWidth / layer.imageHeight,
    [t('editor.crop.square')]: 1,
    ...FIXED_RATIOS,
  };
  const { width, height } = getCropSize(layer);
  const [selectedLabel = ''] =
    Object.entries(ratios).find(
      ([, ratio]) => Math.abs(width / height - ratio) < RATIO_TOLERANCE,
    ) ?? [];
  const zoom = 1 / Math.max(layer.crop.w, layer.crop.h);

  function resetCrop(): void {
    const crop = isSquareOnly ? getCropForAspectRatio({ ...layer, crop: FULL_CROP }, 1) : FULL_CROP;
    applyChanges({ crop, flipX: false, flipY: false });
  }

  return (
    <View style={panelStyles.panel}>
      {isSquareOnly ? (
        <CompactText color={colors.hint} numberOfLines={2} style={panelStyles.inset}>
          {t('editor.crop.squareOnly')}
        </CompactText>
      ) : (
        <ChipRow
          label={t('editor.crop.ratio')}
          options={Object.keys(ratios).map(label => ({ value: label, label }))}
          value={selectedLabel}
          onChange={label =>
            applyChanges({ crop: getCropForAspectRatio(layer, ratios[label] ?? 1) })
          }
          paddingHorizontal={spacing.md}
        />
      )}
      <Slider
        label={t('editor.crop.zoom')}
        value={zoom}
        valueText={t('editor.percent', { value: Math.round(zoom * 100) })}
        min={1}
        max={MAX_CROP_ZOOM}
        step={0.01}
        onChange={(nextZoom, dragKey) =>
          applyChanges({ crop: scaleCrop(layer.crop, zoom / nextZoom) }, dragKey)
        }
        style={panelStyles.inset}
      />
      <View style={panelStyles.buttonRow}>
        <TileButton
          icon={FlipHorizontal}
          label={t('editor.crop.flipX')}
          onPress={() => applyChanges({ flipX: !layer.flipX })}
          style={panelStyles.cell}
        />
        <TileButton
          icon={FlipVertical}
          label={t('editor.crop.flipY')}
          onPress={() => applyChanges({ flipY: !layer.flipY })}
          style={panelStyles.cell}
        />
        <Button label={t('editor.crop.reset')} variant="tonal" size="small" onPress={resetCrop} />
      </View>
    </View>
  );
}
