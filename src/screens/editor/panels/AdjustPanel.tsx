import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { getCropForAspectRatio, requiresSquareCrop, type ImageShape } from '../../../artwork/crop';
import { getFitFactor, getLayerFrame } from '../../../artwork/geometry';
import { IMAGE_SCALE_RANGE } from '../../../artwork/limits';
import type { PrintFinding } from '../../../artwork/printCheck';
import { Notice } from '../../../components/Notice';
import { Slider } from '../../../components/Slider';
import type { ImageLayer } from '../../../services/api/generatedApi';
import { changeLayer, zoomLayer } from '../../../store/editorLayerThunks';
import type { OpenDesign } from '../../../store/editorSelectors';
import { fixPrintFinding } from '../../../store/editorThunks';
import { useAppDispatch } from '../../../store/hooks';
import { panelStyles } from './panelLayout';
import { RotationSlider } from './RotationSlider';
import { ShapePicker } from './ShapePicker';

interface AdjustPanelProps {
  layer: ImageLayer;
  design: OpenDesign;
  finding: PrintFinding | undefined;
}

export function AdjustPanel({ layer, design, finding }: AdjustPanelProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const frame = getLayerFrame(layer);
  const maxFittingScale = layer.scale * getFitFactor(frame, design.area);
  const toCentimetres = (length: number) => Math.round(length / design.style.pixelsPerCm);

  function changeShape(shape: ImageShape): void {
    const crop = requiresSquareCrop(shape) ? getCropForAspectRatio(layer, 1) : layer.crop;
    dispatch(changeLayer(layer.id, { shape, crop }));
  }

  return (
    <ScrollView bounces={false} contentContainerStyle={panelStyles.panel}>
      {finding ? (
        <FindingNotice finding={finding} />
      ) : (
        <Notice
          tone="success"
          title={t('editor.adjust.sharp', {
            width: toCentimetres(frame.width),
            height: toCentimetres(frame.height),
          })}
          style={panelStyles.inset}
        />
      )}
      <View style={panelStyles.row}>
        <Slider
          label={t('editor.adjust.zoom')}
          value={layer.scale}
          valueText={t('editor.percent', { value: Math.round(layer.scale * 100) })}
          min={IMAGE_SCALE_RANGE.min}
          max={Math.min(IMAGE_SCALE_RANGE.max, maxFittingScale)}
          step={0.01}
          onChange={(scale, dragKey) => dispatch(zoomLayer(layer.id, scale, dragKey))}
          style={panelStyles.cell}
        />
        <RotationSlider layer={layer} style={panelStyles.cell} />
      </View>
      <ShapePicker value={layer.shape} onChange={changeShape} />
    </ScrollView>
  );
}

function FindingNotice({ finding }: { finding: PrintFinding }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const action = {
    label: t(`editor.printCheck.${finding.kind}.fix`),
    onPress: () => void dispatch(fixPrintFinding(finding)),
  };
  return (
    <Notice
      tone="warning"
      title={t(`editor.printCheck.${finding.kind}.message`)}
      action={finding.fix ? action : undefined}
      style={panelStyles.inset}
    />
  );
}
