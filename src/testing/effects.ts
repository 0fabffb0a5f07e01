import { readFileSync } from 'node:fs';

function readRows(fileName: string): string[][] {
  const lines = readFileSync(`catalogue/${fileName}`, 'utf8').trim().split(/\r?\n/);
  return lines.slice(1).map(line => line.split(','));
}

const parseNumbers = (cell: string) => cell.split(' ').map(Number);
const indexById = entries => new Map(entries.map(entry => [entry.id, entry]));

export const EFFECTS = readRows('effects.csv').map(([id, name, category, kind, shader, params]) => {
  return { id, name, category, kind, shaderId: shader || null, params: parseNumbers(params) };
});

export const FILTERS = readRows('filters.csv').map(([id, name, matrix]) => {
  return { id, name, matrix: parseNumbers(matrix) };
});

export const SHADERS = readRows('shaders.csv').map(([id, sampleSize]) => ({
  id,
  source: readFileSync(`catalogue/shaders/${id}.sksl`, 'utf8'),
  sampleSize: Number(sampleSize) || null,
}));

/** The effects, filters and shaders in catalogue/. */
export const SCENE_CATALOGUE = {
  effectsById: indexById(EFFECTS),
  filtersById: indexById(FILTERS),
  shadersById: indexById(SHADERS),
};
