import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../components/Chip';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useCatalogue } from '../../hooks/useCatalogue';
import { spacing } from '../../theme/tokens';
import { TemplateCard } from './TemplateCard';

const ALL_CATEGORIES = '';
const COLUMN_GAP = spacing.md;

export function TemplatesScreen() {
  const { t } = useTranslation();
  const { templates } = useCatalogue();
  const paddingBottom = useBottomPadding();
  const [selectedCategory, setSelectedCategory] = useState(ALL_CATEGORIES);
  const categories = [...new Set(templates.map(({ category }) => category))];
  return (
    <Screen>
      <Header title={t('create.templates.title')} />
      <ChipRow
        label={t('create.templates.categories')}
        options={[
          { value: ALL_CATEGORIES, label: t('create.templates.all') },
          ...categories.map(category => ({ value: category, label: category })),
        ]}
        value={selectedCategory}
        onChange={setSelectedCategory}
      />
      <View style={styles.grid}>
        <FlashList
          key={selectedCategory}
          numColumns={2}
          data={templates.filter(
            ({ category }) => selectedCategory === ALL_CATEGORIES || selectedCategory === category,
          )}
          keyExtractor={template => template.id}
          renderItem={({ item }) => <TemplateCard template={item} style={styles.card} />}
          contentContainerStyle={{ paddingHorizontal: spacing.lg - COLUMN_GAP / 2, paddingBottom }}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginTop: spacing.md },
  card: { marginHorizontal: COLUMN_GAP / 2, marginBottom: spacing.lg },
});
