import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PrintFinding } from '../../../artwork/printCheck';
import type { Layer } from '../../../artwork/types';
import { IconButton } from '../../../components/IconButton';
import { LayerThumbnail } from '../../../components/LayerThumbnail';
import { Touchable } from '../../../components/Touchable';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { reorderLayer } from '../../../store/editorLayerThunks';
import { useAppDispatch } from '../../../store/hooks';
import { colors, radii, spacing, tones } from '../../../theme/tokens';
import { CompactText } from '../CompactText';
import { getLayerName } from '../layerName';
import { TextSample } from './TextSample';

const PICTURE_SIZE = 36;

interface LayerRowProps {
  layer: Layer;
  shirtHex: string;
  finding: PrintFinding | undefined;
  isSelected: boolean;
  canRaise: boolean;
  canLower: boolean;
  onPress: () => void;
}

export function LayerRow(props: LayerRowProps) {
  const { layer, shirtHex, finding, isSelected, canRaise, canLower, onPress } = props;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const details =
    layer.type === 'text'
      ? [catalogue.fontsById.get(layer.fontId)?.family]
      : [
          t(`editor.layers.source.${layer.sourceKind}`),
          layer.shape !== 'none' && t(`editor.shapes.${layer.shape}`),
        ];
  const warning = finding && t(`editor.printCheck.${finding.kind}.badge`);

  return (
    <>
      <Touchable
        accessibilityState={{ selected: isSelected }}
        accessibilityHint={isSelected ? t('editor.layers.edit') : undefined}
        onPress={onPress}
        style={styles.summary}
      >
        <View aria-hidden style={[styles.picture, { backgroundColor: shirtHex }]}>
          {layer.type === 'text' ? (
            <View style={styles.sample}>
              <TextSample
                isCentered
                text={t('editor.layers.sample')}
                fontId={layer.fontId}
                color={layer.colorHex}
                height={20}
              />
            </View>
          ) : (
            <LayerThumbnail
              layer={{ ...layer, shape: 'none' }}
              fit="cover"
              width={PICTURE_SIZE}
              height={PICTURE_SIZE}
            />
          )}
        </View>
        <View style={styles.text}>
          <CompactText weight={isSelected ? 'semiBold' : 'medium'}>
            {getLayerName(layer, catalogue)}
          </CompactText>
          <CompactText color={warning ? tones.warning.text : colors.hint}>
            {[warning, ...details].filter(Boolean).join(' · ')}
          </CompactText>
        </View>
      </Touchable>
      {isSelected && (
        <>
          <IconButton
            icon={ArrowUp}
            variant="plain"
            label={t('editor.layers.raise')}
            disabled={!canRaise}
            onPress={() => dispatch(reorderLayer(layer.id, 1))}
          />
          <IconButton
            icon={ArrowDown}
            variant="plain"
            label={t('editor.layers.lower')}
            disabled={!canLower}
            onPress={() => dispatch(reorderLayer(layer.id, -1))}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 6 },
  picture: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.swatchBorder,
    borderRadius: radii.sm,
  },
  sample: { paddingHorizontal: 6 },
  text: { flex: 1 },
});
