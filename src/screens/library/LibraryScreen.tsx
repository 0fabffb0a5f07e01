import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../components/Chip';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useCatalogue } from '../../hooks/useCatalogue';
import type { ScreenProps } from '../../navigation/types';
import { refreshCatalogue } from '../../store/catalogueThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOnline } from '../../store/networkSlice';
import { spacing } from '../../theme/tokens';
import { NoPhotos } from './NoPhotos';
import { getShortCategoryName } from './photoCategories';
import { PhotoGrid } from './PhotoGrid';
import { useAddPhoto } from './useAddPhoto';
import { ALL_CATEGORIES, usePhotoFilter } from './usePhotoFilter';

const MAX_SEARCH_LENGTH = 60;

export function LibraryScreen({ navigation, route }: ScreenProps<'Library'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const { stockPhotos } = useCatalogue();
  const filter = usePhotoFilter(stockPhotos);
  const { addPhoto, downloadingPhotoId } = useAddPhoto(route.params.target);
  // A pack can be imported while the app stays in the foreground.
  useEffect(() => void dispatch(refreshCatalogue()), [dispatch]);

  const { category, query, results } = filter;
  const searchTitle = category
    ? t('library.resultsInCategory', { category })
    : t('library.results');
  return (
    <Screen testID="library-screen">
      <Header
        title={t('library.title')}
        trailing={
          <IconButton
            icon={Info}
            label={t('library.credits.title')}
            testID="library-button-credits"
            onPress={() => navigation.navigate('Credits')}
          />
        }
      />
      {!isOnline && <OfflineBanner message={t('library.offlineBanner')} />}
      {stockPhotos.length > 0 && (
        <>
          <View style={styles.search}>
            <SearchField
              label={t('library.searchLabel')}
              placeholder={t('library.searchPlaceholder', { count: stockPhotos.length })}
              maxLength={MAX_SEARCH_LENGTH}
              testID="library-input-search"
              value={filter.searchText}
              onChangeText={filter.setSearchText}
            />
          </View>
          <View style={styles.categories}>
            <ChipRow
              label={t('library.categories')}
              options={[
                { value: ALL_CATEGORIES, label: t('library.all') },
                ...filter.categories.map(value => ({ value, label: getShortCategoryName(value) })),
              ]}
              value={category}
              onChange={filter.setCategory}
            />
          </View>
        </>
      )}
      {results.length > 0 ? (
        <PhotoGrid
          title={query ? searchTitle : category || t('library.allPhotos')}
          photos={results}
          filterKey={`${category}/${query}`}
          downloadingPhotoId={downloadingPhotoId}
          onPhotoPress={addPhoto}
        />
      ) : (
        <NoPhotos filter={filter} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg },
  categories: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
