import { useMemo, useState } from 'react';
import type { StockPhoto } from '../../services/api/generatedApi';
import { groupByCategory, interleaveCategories } from './photoCategories';
import { createPhotoSearch } from './photoSearch';

export const ALL_CATEGORIES = '';

export interface PhotoFilter {
  categories: string[];
  category: string;
  setCategory: (category: string) => void;
  searchText: string;
  setSearchText: (text: string) => void;
  query: string;
  results: StockPhoto[];
  hasResultsInOtherCategories: boolean;
}

export function usePhotoFilter(photos: StockPhoto[]): PhotoFilter {
  const [selectedCategory, setCategory] = useState(ALL_CATEGORIES);
  const [searchText, setSearchText] = useState('');
  // Not deferred: FlashList mutates its state while rendering, so an interrupted render breaks it.
  const query = searchText.trim();

  const categories = useMemo(() => [...groupByCategory(photos).keys()], [photos]);
  // A catalogue refresh can remove the selected category.
  const category = categories.includes(selectedCategory) ? selectedCategory : ALL_CATEGORIES;
  const searchPhotos = useMemo(() => createPhotoSearch(interleaveCategories(photos)), [photos]);
  const matches = useMemo(() => searchPhotos(query), [searchPhotos, query]);
  const results = useMemo(
    () => matches.filter(photo => category === ALL_CATEGORIES || photo.category === category),
    [matches, category],
  );

  return {
    categories,
    category,
    setCategory,
    searchText,
    setSearchText,
    query,
    results,
    hasResultsInOtherCategories: matches.length > results.length,
  };
}
