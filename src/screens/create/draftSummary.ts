import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { DesignDocument, SideName } from '../../artwork/types';
import type { Draft } from '../../store/draftsSlice';

export const MAX_TITLE_LENGTH = 60;
/** Text below this fraction of the largest font size is small print, not part of a title. */
const MIN_HEADLINE_RATIO = 0.5;

export function getCoverSide({ front, back }: DesignDocument): SideName {
  return front.layers.length === 0 && back.layers.length > 0 ? 'back' : 'front';
}

/** Returns the title that the user typed, or else the design's headline, which can be empty. */
export function getDraftTitle({ details, document }: Draft): string {
  return details.title.trim() || truncateTitle(getHeadline(document));
}

function getHeadline({ front, back }: DesignDocument): string {
  const side = front.layers.some(layer => layer.type === 'text') ? front : back;
  const layers = side.layers.filter(layer => layer.type === 'text');
  const maxFontSize = Math.max(...layers.map(layer => layer.fontSize));
  const lines = layers
    .filter(layer => layer.fontSize >= maxFontSize * MIN_HEADLINE_RATIO)
    .sort((first, second) => first.y - second.y)
    .map(layer => layer.text);
  // A drop shadow is a second layer with the same text.
  return [...new Set(lines)].join(' ').replace(/\s+/g, ' ').trim();
}

function truncateTitle(text: string): string {
  let title = '';
  for (const grapheme of splitGraphemes(text)) {
    if (title.length + grapheme.length > MAX_TITLE_LENGTH) {
      break;
    }
    title += grapheme;
  }
  return title.trim();
}
