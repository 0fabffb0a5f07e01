import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const SYSTEM_TEXTS = ['Open'];

function readFiles(directory, pathPattern) {
  return readdirSync(directory, { recursive: true })
    .filter(path => pathPattern.test(path) && !path.includes('__tests__'))
    .map(path => readFileSync(join(directory, path), 'utf8'))
    .join('\n');
}

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

const flows = readFiles('maestro/flows', /\.yaml$/);

test('each id in the Maestro flows is a test ID of the app', () => {
  const testIdPatterns = listMatches(readFiles('src', /\.tsx?$/), /testID\W+?["'`](.+?)["'`]/g).map(
    testId => new RegExp(`^${testId.replace(/\$\{.*?\}/g, '.+')}$`),
  );

  const unknownIds = listMatches(flows, / id: (.+)/g).filter(
    id => !testIdPatterns.some(pattern => pattern.test(id)),
  );

  expect(unknownIds).toEqual([]);
});

test('each text in the Maestro flows is a translation or a catalogue name', () => {
  const knownTexts = [
    ...listMatches(readFiles('src/translations/en', /\.json$/), /: "(.+)"/g),
    ...readFiles('catalogue', /\.csv$/).split(/[,\n]/),
    ...SYSTEM_TEXTS,
  ];

  const unknownTexts = listMatches(flows, / (?:tapOn|assertVisible|text): (.+)/g).filter(
    text => !knownTexts.includes(text),
  );

  expect(unknownTexts).toEqual([]);
});
