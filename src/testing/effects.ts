import { readFileSync } from 'node:fs';
import { readRows } from './csvRows';

const parseNumbers = (cell: string) => cell.split(' ').map(Number);
const indexById = entries => new Map(entries.map(entry => [entry.id, entry]));

export const EFFECTS = readRows('catalogue/effects.csv').map(({ shader_id, params, ...row }) => ({
  ...row,
  shaderId: shader_id || null,
  params: parseNumbers(params),
}));

export const FILTERS = readRows('catalogue/filters.csv').map(row => ({
  ...row,
  matrix: parseNumbers(row.matrix),
}));

export const SHADERS = readRows('catalogue/shaders.csv').map(({ id, sample_size }) => ({
  id,
  source: readFileSync(`catalogue/shaders/${id}.sksl`, 'utf8'),
  sampleSize: Number(sample_size) || null,
}));

/** The effects, filters and shaders in catalogue/. */
export const SCENE_CATALOGUE = {
  effectsById: indexById(EFFECTS),
  filtersById: indexById(FILTERS),
  shadersById: indexById(SHADERS),
};
