import { CLUB_TEMPLATES } from './clubs';
import { FAMILY_TEMPLATES } from './family';
import { FOOD_TEMPLATES } from './food';
import { LETTERING_TEMPLATES } from './lettering';
import { NATURE_TEMPLATES } from './nature';
import { SPACE_TEMPLATES } from './space';
import { TRAVEL_TEMPLATES } from './travel';

const SOURCES_BY_CATEGORY = {
  Clubs: CLUB_TEMPLATES,
  Nature: NATURE_TEMPLATES,
  Lettering: LETTERING_TEMPLATES,
  Space: SPACE_TEMPLATES,
  Travel: TRAVEL_TEMPLATES,
  Food: FOOD_TEMPLATES,
  Family: FAMILY_TEMPLATES,
};

/** In display order: the first template of each category, then the second, and so on. */
export const TEMPLATE_SOURCES = Object.entries(SOURCES_BY_CATEGORY)
  .flatMap(([category, sources]) => sources.map((source, rank) => ({ ...source, category, rank })))
  .sort((first, second) => first.rank - second.rank);
