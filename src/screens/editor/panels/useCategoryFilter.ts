import { useMemo, useState } from 'react';

const ALL_CATEGORIES = '';

/** Filters catalogue entries by category. `chipProps` are for the `ChipRow` that selects one. */
export function useCategoryFilter<Entry extends { category: string }>(
  entries: Entry[],
  allLabel: string,
) {
  const [category, setCategory] = useState(ALL_CATEGORIES);
  const categories = useMemo(() => [...new Set(entries.map(entry => entry.category))], [entries]);
  const filteredEntries = useMemo(
    () => entries.filter(entry => category === ALL_CATEGORIES || entry.category === category),
    [entries, category],
  );
  const options = [
    { value: ALL_CATEGORIES, label: allLabel },
    ...categories.map(value => ({ value, label: value })),
  ];
  return { filteredEntries, chipProps: { options, value: category, onChange: setCategory } };
}
