import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getInkBounds } from '../../../artwork/geometry';
import { SceneThumbnail } from '../../../components/SceneThumbnail';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { editSide } from '../../../store/editorLayerThunks';
import type { OpenDesign } from '../../../store/editorSelectors';
import { useAppDispatch } from '../../../store/hooks';
import { colors, spacing } from '../../../theme/tokens';
import { CompactText } from '../CompactText';
import { panelStyles } from './panelLayout';
import { THUMBNAIL_SIZE, ThumbnailStrip } from './ThumbnailStrip';

export function FiltersPanel({ design: { side, sideName, color } }: { design: OpenDesign }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { filters } = useCatalogue();
  const { left, top, right, bottom } = getInkBounds(side.layers);
  return (
    <View style={panelStyles.panel}>
      <View style={panelStyles.buttonRow}>
        <CompactText variant="small" weight="semiBold">
          {t('editor.filters.title', { total: filters.length })}
        </CompactText>
        <CompactText color={colors.hint} align="right" style={panelStyles.cell}>
          {t(`editor.filters.${sideName}`)}
        </CompactText>
      </View>
      <ThumbnailStrip
        label={t('editor.tools.filters')}
        noneLabel={t('editor.filters.none')}
        options={filters}
        value={side.filterId}
        backgroundColor={color.hex}
        renderThumbnail={filterId => (
          <SceneThumbnail
            side={{ ...side, filterId }}
            viewBox={{ x: left, y: top, w: right - left, h: bottom - top }}
            width={THUMBNAIL_SIZE.width - spacing.md}
            height={THUMBNAIL_SIZE.height - spacing.md}
          />
        )}
        onChange={filterId => dispatch(editSide(sideName, () => ({ filterId })))}
      />
    </View>
  );
}
