import Pipette from 'lucide-react-native/icons/pipette';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getColorDistance } from '../../../artwork/color';
import { getLayerFrame } from '../../../artwork/geometry';
import { readImageColor } from '../../../artwork/scene/readImageColor';
import type { SceneAssets } from '../../../artwork/scene/sceneAssets';
import { Button } from '../../../components/Button';
import { ColorSwatch } from '../../../components/ColorSwatch';
import { Icon } from '../../../components/Icon';
import { Slider } from '../../../components/Slider';
import type { ImageLayer } from '../../../services/api/generatedApi';
import { changeLayer } from '../../../store/editorLayerThunks';
import { cutOutColor } from '../../../store/editorThunks';
import { useAppDispatch } from '../../../store/hooks';
import { colors } from '../../../theme/tokens';
import { getCornerPoint } from '../canvas/handles';
import { CompactText } from '../CompactText';
import { panelStyles } from './panelLayout';

/** Positions along each axis, in half sizes from the centre. The edges hold the background. */
const SAMPLE_POSITIONS = [-0.94, 0.94, 0];
const MIN_SUGGESTION_DISTANCE = 36;
const MAX_SUGGESTION_COUNT = 4;

/** Returns distinct colours of the photo, those at its corners first. */
function suggestColors(assets: SceneAssets, layer: ImageLayer): string[] {
  const frame = getLayerFrame(layer);
  const suggestions: string[] = [];
  for (const y of SAMPLE_POSITIONS) {
    for (const x of SAMPLE_POSITIONS) {
      const hex = readImageColor(assets, layer, getCornerPoint(frame, { x, y }));
      if (
        hex &&
        suggestions.every(other => getColorDistance(hex, other) > MIN_SUGGESTION_DISTANCE)
      ) {
        suggestions.push(hex);
      }
    }
  }
  return suggestions.slice(0, MAX_SUGGESTION_COUNT);
}

export function CutoutPanel({ layer, assets }: { layer: ImageLayer; assets: SceneAssets }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { cutout } = layer;
  const [sampledLayer] = useState(layer);
  const suggestions = useMemo(() => suggestColors(assets, sampledLayer), [assets, sampledLayer]);
  const swatches = [...new Set(cutout ? [...suggestions, cutout.colorHex] : suggestions)];
  return (
    <View style={panelStyles.panel}>
      <View style={panelStyles.buttonRow}>
        <Icon glyph={Pipette} size={20} />
        <CompactText variant="small" weight="semiBold" numberOfLines={2} style={panelStyles.cell}>
          {t('editor.cutout.hint')}
        </CompactText>
      </View>
      <View style={panelStyles.buttonRow}>
        <View role="radiogroup" aria-label={t('editor.cutout.suggestions')} style={styles.swatches}>
          {swatches.map(hex => (
            <ColorSwatch
              key={hex}
              label={t('editor.cutout.remove', { color: hex })}
              color={hex}
              selected={hex === cutout?.colorHex}
              onPress={() => dispatch(cutOutColor(layer, hex))}
            />
          ))}
        </View>
        <Button
          label={t('editor.cutout.restore')}
          variant="tonal"
          size="small"
          disabled={!cutout}
          onPress={() => dispatch(changeLayer(layer.id, { cutout: null }))}
        />
      </View>
      <View style={[panelStyles.inset, styles.footer]}>
        {cutout ? (
          <Slider
            label={t('editor.cutout.tolerance')}
            value={cutout.tolerance}
            valueText={t('editor.percent', { value: Math.round(cutout.tolerance * 100) })}
            min={0}
            max={1}
            step={0.01}
            onChange={(tolerance, dragKey) =>
              dispatch(changeLayer(layer.id, { cutout: { ...cutout, tolerance } }, dragKey))
            }
          />
        ) : (
          <CompactText color={colors.hint} numberOfLines={3}>
            {t('editor.cutout.explanation')}
          </CompactText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flex: 1, flexDirection: 'row', marginLeft: -5 },
  footer: { minHeight: 60 },
});
