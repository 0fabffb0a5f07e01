import '../../../translations/i18n';
import { createCatalogue, createFont } from '../../../testing/catalogueFixtures';
import { listCredits } from '../credits';
import { formatCredit, formatLicense, getLicenseUrl } from '../licenses';

test('font credits include the text fallbacks, in alphabetical order', () => {
  const catalogue = createCatalogue({
    fonts: [createFont('rye'), createFont('anton')],
    fallbackFonts: [createFont('heebo', { scripts: ['Hebrew'] })],
  });

  expect(listCredits(catalogue, 'fonts').map(({ id }) => id)).toEqual(['anton', 'heebo', 'rye']);
});

test.each([
  ['CC-BY-4.0', 'CC BY 4.0'],
  ['public-domain', 'Public domain'],
  ['Royalty-free', 'Royalty-free'],
])('the licence %s is shown as %s', (license, expected) => {
  expect(formatLicense(license)).toBe(expected);
});

test.each([
  ['CC-BY-4.0', 'https://spdx.org/licenses/CC-BY-4.0.html'],
  ['public-domain', null],
])('the licence %s links to %s', (license, expected) => {
  expect(getLicenseUrl(license)).toBe(expected);
});

test.each([
  ['https://example.com/fox', ' (https://example.com/fox)'],
  ['Debian package wallpapers 1.0', ''],
  ['', ''],
])('a full credit with the source %j ends in %j', (source, expectedSuffix) => {
  const credit = { title: 'Fox', author: 'Ana', license: 'CC-BY-4.0', source };

  expect(formatCredit(credit, 'full')).toBe(
    `Adapted from “Fox” by Ana, CC BY 4.0${expectedSuffix}`,
  );
});
