import { createSelector } from '@reduxjs/toolkit';
import type {
  Brand,
  Catalogue,
  Effect,
  FallbackFont,
  Filter,
  Font,
  Shader,
  StockPhoto,
  Style,
  StyleColor,
} from '../services/api/generatedApi';
import type { RootState } from './store';

/**
 * The arrays hold the active entries, for pickers. The maps also hold deactivated ones, for
 * existing designs. A lookup can miss: a design may be newer than the phone's catalogue.
 */
export interface CatalogueIndex extends Catalogue {
  brandsById: Map<string, Brand>;
  stylesById: Map<string, Style>;
  colorsById: Map<string, StyleColor>;
  photosById: Map<string, StockPhoto>;
  fontsById: Map<string, Font | FallbackFont>;
  effectsById: Map<string, Effect>;
  filtersById: Map<string, Filter>;
  shadersById: Map<string, Shader>;
}

function indexById<Entry extends { id: string }>(entries: Entry[]): Map<string, Entry> {
  return new Map(entries.map(entry => [entry.id, entry]));
}

function filterActive<Entry extends { active: boolean }>(entries: Entry[]): Entry[] {
  return entries.filter(entry => entry.active);
}

export const selectCatalogueIndex = createSelector(
  (state: RootState) => state.catalogue.content,
  (catalogue): CatalogueIndex => {
    if (!catalogue) {
      throw new Error('selectCatalogueIndex was called before the catalogue was loaded');
    }
    return {
      ...catalogue,
      brands: filterActive(catalogue.brands),
      styles: filterActive(catalogue.styles),
      styleColors: filterActive(catalogue.styleColors),
      fonts: filterActive(catalogue.fonts),
      fallbackFonts: filterActive(catalogue.fallbackFonts),
      effects: filterActive(catalogue.effects),
      filters: filterActive(catalogue.filters),
      brandsById: indexById(catalogue.brands),
      stylesById: indexById(catalogue.styles),
      colorsById: indexById(catalogue.styleColors),
      photosById: indexById(catalogue.stockPhotos),
      fontsById: indexById([...catalogue.fonts, ...catalogue.fallbackFonts]),
      effectsById: indexById(catalogue.effects),
      filtersById: indexById(catalogue.filters),
      shadersById: indexById(catalogue.shaders),
    };
  },
);
