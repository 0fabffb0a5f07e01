import type { StockPhoto } from '../../services/api/generatedApi';

/** Returns the photos of each category, with the largest category first. */
export function groupByCategory(photos: StockPhoto[]): Map<string, StockPhoto[]> {
  const groups = new Map<string, StockPhoto[]>();
  for (const photo of photos) {
    const group = groups.get(photo.category) ?? [];
    group.push(photo);
    groups.set(photo.category, group);
  }
  return new Map([...groups].sort(([, first], [, second]) => second.length - first.length));
}

/** Takes one photo from each category in turn, so that the first screen shows the whole range. */
export function interleaveCategories(photos: StockPhoto[]): StockPhoto[] {
  const groups = [...groupByCategory(photos).values()];
  const largestGroup = groups[0] ?? [];
  return largestGroup.flatMap((_photo, index) => groups.flatMap(group => group[index] ?? []));
}

/** Returns "Mountains" for "Mountains & Deserts". */
export function getShortCategoryName(category: string): string {
  return category.replace(/ & .*/, '');
}
