import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { ChipRow } from '../../../components/Chip';
import { SelectionMark } from '../../../components/SelectionMark';
import { Touchable } from '../../../components/Touchable';
import { useCatalogue } from '../../../hooks/useCatalogue';
import type { Font, TextLayer } from '../../../services/api/generatedApi';
import { colors, radii, spacing } from '../../../theme/tokens';
import { CompactText } from '../CompactText';
import { TextSample } from './TextSample';
import { useCategoryFilter } from './useCategoryFilter';
import { useRestyleText } from './useRestyleText';

const COLUMN_COUNT = 2;
const ROW_HEIGHT = 56;
const MAX_SAMPLE_LENGTH = 18;

function getSampleText(text: string): string {
  const [firstLine = ''] = text.split('\n');
  return [...splitGraphemes(firstLine)].slice(0, MAX_SAMPLE_LENGTH).join('');
}

export function FontPanel({ layer }: { layer: TextLayer }) {
  const { t } = useTranslation();
  const { fonts } = useCatalogue();
  const allLabel = t('editor.font.all', { total: fonts.length });
  const { filteredEntries, chipProps } = useCategoryFilter(fonts, allLabel);
  const restyleText = useRestyleText(layer.id);
  return (
    <View style={styles.panel}>
      <ChipRow {...chipProps} label={t('editor.font.categories')} paddingHorizontal={spacing.md} />
      <FontGrid
        key={chipProps.value}
        fonts={filteredEntries}
        layer={layer}
        onSelect={fontId => restyleText({ fontId })}
      />
    </View>
  );
}

interface FontGridProps {
  fonts: Font[];
  layer: TextLayer;
  onSelect: (fontId: string) => void;
}

function FontGrid({ fonts, layer, onSelect }: FontGridProps) {
  const { t } = useTranslation();
  const sampleText = getSampleText(layer.text);
  const [initialRowIndex] = useState(() =>
    Math.floor(
      Math.max(
        0,
        fonts.findIndex(font => font.id === layer.fontId),
      ) / COLUMN_COUNT,
    ),
  );
  return (
    <FlatList
      role="radiogroup"
      aria-label={t('editor.font.list')}
      data={fonts}
      numColumns={COLUMN_COUNT}
      initialNumToRender={3}
      initialScrollIndex={initialRowIndex}
      windowSize={5}
      getItemLayout={(_fonts, index) => ({ index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT })}
      contentContainerStyle={styles.grid}
      renderItem={({ item: font }) => (
        <View style={styles.cell}>
          <Touchable
            role="radio"
            aria-checked={font.id === layer.fontId}
            aria-label={font.family}
            onPress={() => onSelect(font.id)}
            style={[styles.tile, font.id === layer.fontId && styles.selected]}
          >
            <TextSample text={sampleText} fontId={font.id} height={24} />
            <CompactText color={colors.hint} style={styles.family}>
              {font.family}
            </CompactText>
            {font.id === layer.fontId && <SelectionMark borderRadius={radii.sm} />}
          </Touchable>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: 2, paddingTop: spacing.sm },
  grid: { paddingHorizontal: 10, paddingBottom: spacing.xs },
  cell: { width: '50%', height: ROW_HEIGHT, padding: 2 },
  tile: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
    backgroundColor: colors.tile,
  },
  selected: { paddingRight: 34, backgroundColor: colors.screen },
  family: { fontSize: 11 },
});
