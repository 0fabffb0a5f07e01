import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LINE_SPACING_RANGE } from '../../../artwork/limits';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Slider } from '../../../components/Slider';
import type { TextLayer } from '../../../services/api/generatedApi';
import { colors } from '../../../theme/tokens';
import { CompactText } from '../CompactText';
import { panelStyles } from './panelLayout';
import { useRestyleText } from './useRestyleText';

const ALIGNMENTS = ['left', 'center', 'right'] as const;

export function LinesPanel({ layer }: { layer: TextLayer }) {
  const { t } = useTranslation();
  const restyleText = useRestyleText(layer.id);
  return (
    <View style={[panelStyles.panel, panelStyles.inset]}>
      <SegmentedControl
        label={t('editor.lines.alignment')}
        options={ALIGNMENTS.map(value => ({ value, label: t(`editor.lines.${value}`) }))}
        value={layer.align}
        onChange={align => restyleText({ align })}
      />
      <Slider
        {...LINE_SPACING_RANGE}
        label={t('editor.lines.spacing')}
        value={layer.lineSpacing}
        valueText={layer.lineSpacing.toFixed(2)}
        step={0.01}
        onChange={(lineSpacing, dragKey) => restyleText({ lineSpacing }, dragKey)}
      />
      <CompactText color={colors.hint} numberOfLines={2}>
        {t('editor.lines.hint')}
      </CompactText>
    </View>
  );
}
