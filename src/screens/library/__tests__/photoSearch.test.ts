import { createStockPhoto } from '../../../testing/catalogueFixtures';
import { interleaveCategories } from '../photoCategories';
import { createPhotoSearch } from '../photoSearch';

const PHOTOS = [
  createStockPhoto('Night sky', { category: 'Space', tags: ['moon', 'stars'], author: 'NASA' }),
  createStockPhoto('Full moon', { category: 'Space' }),
  createStockPhoto('Misty moor', { category: 'Mountains & Deserts' }),
  createStockPhoto('Red hibiscus', { category: 'Plants', tags: ['flower'] }),
  createStockPhoto('Red fox', { tags: ['beach'] }),
  createStockPhoto('Casa Milà', { category: 'City', tags: ['tower'] }),
];

const searchTitles = query => createPhotoSearch(PHOTOS)(query).map(photo => photo.title);

test.each([
  ['a title prefix', 'hib', 'Red hibiscus'],
  ['a tag', 'flower', 'Red hibiscus'],
  ['a category', 'desert', 'Misty moor'],
  ['an author', 'nasa', 'Night sky'],
  ['a plural', 'foxes', 'Red fox'],
  ['a plural in -ies', 'skies', 'Night sky'],
  ['a singular', 'star', 'Night sky'],
  ['a missing letter', 'hibscus', 'Red hibiscus'],
  ['a wrong letter', 'beech', 'Red fox'],
  ['swapped letters', 'flwoer', 'Red hibiscus'],
  ['a word without its accent', 'mila', 'Casa Milà'],
  ['capitals and spaces', '  FOX ', 'Red fox'],
  ['words from two fields', 'flower, red', 'Red hibiscus'],
  ['a phrase', 'photos of a fox on the beach', 'Red fox'],
])('%s finds only its photo', (_name, query, expectedTitle) => {
  expect(searchTitles(query)).toEqual([expectedTitle]);
});

test('a title match precedes a tag match', () => {
  expect(searchTitles('moon')).toEqual(['Full moon', 'Night sky']);
});

test.each(['zebra', 'ruin', 'power', 'red zebra', '🐶'])('%s finds nothing', query => {
  expect(searchTitles(query)).toEqual([]);
});

test('an empty query keeps every photo in its order', () => {
  expect(createPhotoSearch(PHOTOS)('')).toEqual(PHOTOS);
});

test('interleaveCategories shows every category before it repeats one', () => {
  const categories = interleaveCategories(PHOTOS).map(photo => photo.category);

  expect(categories).toEqual([
    'Space',
    'Mountains & Deserts',
    'Plants',
    'Animals',
    'City',
    'Space',
  ]);
});
