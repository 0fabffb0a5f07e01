import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { spacing } from '../../theme/tokens';
import { ALL_CATEGORIES, type PhotoFilter } from './usePhotoFilter';

/** Sits at the top of the free space, where the keyboard does not cover it. */
export function NoPhotos({ filter }: { filter: PhotoFilter }) {
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {filter.query ? <NoResults filter={filter} /> : <EmptyLibrary />}
    </ScrollView>
  );
}

function NoResults({ filter }: { filter: PhotoFilter }) {
  const { t } = useTranslation();
  const { category, query, hasResultsInOtherCategories } = filter;

  function widenSearch() {
    filter.setCategory(ALL_CATEGORIES);
    if (!hasResultsInOtherCategories) {
      filter.setSearchText('');
    }
  }

  return (
    <EmptyState
      icon={SearchX}
      title={t('library.noResults.title')}
      message={
        hasResultsInOtherCategories
          ? t('library.noResults.categoryMessage', { category, query })
          : t('library.noResults.message', { query })
      }
      action={{
        label: t(`library.noResults.${hasResultsInOtherCategories ? 'searchAll' : 'showAll'}`),
        onPress: widenSearch,
      }}
    />
  );
}

function EmptyLibrary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Images}
      title={t('library.empty.title')}
      message={t('library.empty.message')}
      action={{ label: t('library.empty.action'), onPress: () => navigation.goBack() }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.lg },
});
