import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CURVE_RANGE,
  FONT_SIZE_RANGE,
  LETTER_SPACING_RANGE,
  OUTLINE_WIDTH_RANGE,
} from '../../../artwork/limits';
import { roundTo } from '../../../artwork/math';
import { Icon } from '../../../components/Icon';
import { Slider, SliderCaption } from '../../../components/Slider';
import { Stepper } from '../../../components/Stepper';
import { Touchable } from '../../../components/Touchable';
import type { Side, TextLayer } from '../../../services/api/generatedApi';
import { changeLayer } from '../../../store/editorLayerThunks';
import { setFontSize } from '../../../store/editorTextThunks';
import { useAppDispatch } from '../../../store/hooks';
import { colors, radii, sizes } from '../../../theme/tokens';
import { ColorPickerPanel } from './ColorPickerPanel';
import { InkSwatches, type InkSelection } from './InkSwatches';
import { panelStyles } from './panelLayout';
import { useRestyleText } from './useRestyleText';

const FONT_SIZE_STEP = 2;

type ColorField = 'colorHex' | 'outlineColorHex';

export function StylePanel({ layer, side }: { layer: TextLayer; side: Side }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const restyleText = useRestyleText(layer.id);
  const [pickerField, setPickerField] = useState<ColorField | null>(null);
  // Read once, so that the swatches do not move while the user tries them.
  const [usedColors] = useState(() =>
    side.layers.flatMap(other => (other.type === 'text' ? other.colorHex : [])),
  );

  function getInkSelection(field: ColorField): InkSelection {
    return {
      label: t(field === 'colorHex' ? 'editor.style.textColor' : 'editor.style.outlineColor'),
      value: layer[field],
      usedColors,
      onChange: (hex, groupKey) => dispatch(changeLayer(layer.id, { [field]: hex }, groupKey)),
    };
  }

  if (pickerField) {
    return (
      <ColorPickerPanel {...getInkSelection(pickerField)} onClose={() => setPickerField(null)} />
    );
  }
  return (
    <View style={panelStyles.panel}>
      <InkSwatches
        {...getInkSelection('colorHex')}
        leading={
          <Touchable
            aria-label={t('editor.color.more')}
            onPress={() => setPickerField('colorHex')}
            style={styles.colorButton}
          >
            <View style={styles.circle}>
              <Icon glyph={Plus} size={20} />
            </View>
          </Touchable>
        }
      />
      <View style={panelStyles.row}>
        <View style={panelStyles.cell}>
          <SliderCaption label={t('editor.style.size')} />
          <Stepper
            {...FONT_SIZE_RANGE}
            label={t('editor.style.size').toLowerCase()}
            testID="editor-text-size"
            value={Math.round(layer.fontSize)}
            step={FONT_SIZE_STEP}
            onChange={fontSize => dispatch(setFontSize(layer, fontSize))}
          />
        </View>
        <Slider
          {...CURVE_RANGE}
          label={t('editor.style.curve')}
          value={layer.curve}
          valueText={t('editor.degrees', { value: Math.round(layer.curve) })}
          step={2}
          origin={0}
          onChange={(curve, dragKey) => restyleText({ curve }, dragKey)}
          style={panelStyles.cell}
        />
      </View>
      <View style={panelStyles.row}>
        <View style={styles.outline}>
          <Slider
            {...OUTLINE_WIDTH_RANGE}
            label={t('editor.style.outline')}
            value={layer.outlineWidth}
            valueText={
              layer.outlineWidth ? `${roundTo(layer.outlineWidth * 100, 1)}` : t('editor.off')
            }
            step={0.005}
            onChange={(outlineWidth, dragKey) => restyleText({ outlineWidth }, dragKey)}
            style={panelStyles.cell}
          />
          <Touchable
            aria-label={t('editor.style.outlineColor')}
            disabled={layer.outlineWidth === 0}
            onPress={() => setPickerField('outlineColorHex')}
            style={[styles.colorButton, styles.outlineButton]}
          >
            <View style={[styles.circle, { backgroundColor: layer.outlineColorHex }]}>
              <View style={[styles.circle, styles.ringHole]} />
            </View>
          </Touchable>
        </View>
        <Slider
          {...LETTER_SPACING_RANGE}
          label={t('editor.style.letterSpacing')}
          value={layer.letterSpacing}
          valueText={`${Math.round(layer.letterSpacing * 100)}`}
          step={0.01}
          origin={0}
          onChange={(letterSpacing, dragKey) => restyleText({ letterSpacing }, dragKey)}
          style={panelStyles.cell}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  colorButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.swatchBorder,
    borderRadius: radii.full,
    backgroundColor: colors.tile,
  },
  outline: { flex: 1, flexDirection: 'row', alignItems: 'flex-end' },
  outlineButton: { alignItems: 'flex-end' },
  ringHole: { width: 18, height: 18 },
});
