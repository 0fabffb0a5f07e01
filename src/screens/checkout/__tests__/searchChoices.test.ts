import { searchChoices } from '../searchChoices';

const COUNTRIES = [
  { value: 'AU', label: 'Australia' },
  { value: 'CI', label: 'Côte d’Ivoire' },
  { value: 'KN', label: 'St. Kitts & Nevis' },
  { value: 'UA', label: 'Ukraine' },
  { value: 'GB', label: 'United Kingdom', aliases: ['UK', 'England'] },
  { value: 'US', label: 'United States' },
];

test.each([
  ["cote d'ivoire", ['CI']],
  ['Saint Kitts and Nevis', ['KN']],
  [' engl', ['GB']],
  ['U.K.', ['GB', 'UA']],
  ['us', ['US', 'AU']],
  ['atlantis', []],
])('searchChoices finds %j', (query, expectedCodes) => {
  expect(searchChoices(COUNTRIES, query).map(choice => choice.value)).toEqual(expectedCodes);
});
