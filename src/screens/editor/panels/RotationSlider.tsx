import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { ROTATION_RANGE } from '../../../artwork/limits';
import type { Layer } from '../../../artwork/types';
import { Slider } from '../../../components/Slider';
import { rotateLayer } from '../../../store/editorLayerThunks';
import { useAppDispatch } from '../../../store/hooks';

export function RotationSlider({ layer, style }: { layer: Layer; style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Slider
      {...ROTATION_RANGE}
      label={t('editor.rotate.label')}
      value={layer.rotation}
      valueText={t('editor.degrees', { value: Math.round(layer.rotation) })}
      step={1}
      origin={0}
      onChange={(rotation, dragKey) => dispatch(rotateLayer(layer.id, rotation, dragKey))}
      style={style}
    />
  );
}
