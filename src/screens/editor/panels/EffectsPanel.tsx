import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipRow } from '../../../components/Chip';
import { LayerThumbnail } from '../../../components/LayerThumbnail';
import { useCatalogue } from '../../../hooks/useCatalogue';
import type { ImageLayer } from '../../../services/api/generatedApi';
import { changeLayer } from '../../../store/editorLayerThunks';
import { useAppDispatch } from '../../../store/hooks';
import { spacing } from '../../../theme/tokens';
import { panelStyles } from './panelLayout';
import { THUMBNAIL_SIZE, ThumbnailStrip } from './ThumbnailStrip';
import { useCategoryFilter } from './useCategoryFilter';

export function EffectsPanel({ layer, shirtHex }: { layer: ImageLayer; shirtHex: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { effects } = useCatalogue();
  const allLabel = t('editor.effects.all', { total: effects.length });
  const { filteredEntries, chipProps } = useCategoryFilter(effects, allLabel);
  return (
    <View style={panelStyles.panel}>
      <ChipRow
        {...chipProps}
        label={t('editor.effects.categories')}
        paddingHorizontal={spacing.md}
      />
      <ThumbnailStrip
        key={chipProps.value}
        label={t('editor.effects.list')}
        noneLabel={t('editor.effects.original')}
        options={filteredEntries}
        value={layer.effectId}
        backgroundColor={shirtHex}
        renderThumbnail={effectId => (
          <LayerThumbnail
            {...THUMBNAIL_SIZE}
            fit="cover"
            layer={{ ...layer, effectId, shape: 'none' }}
          />
        )}
        onChange={effectId => dispatch(changeLayer(layer.id, { effectId }))}
      />
    </View>
  );
}
