import { t } from 'i18next';
import type { Catalogue } from '../../services/api/generatedApi';

export const CREDIT_SECTIONS = ['photos', 'fonts', 'app'] as const;

export type CreditSection = (typeof CREDIT_SECTIONS)[number];

export interface Credit {
  id: string;
  title: string;
  license: string;
  author?: string;
  /** A URL, or a description of where the work came from. */
  source?: string;
  thumbUrl?: string;
}

function listFontCredits({ fonts, fallbackFonts }: Catalogue): Credit[] {
  const textFonts = [...fonts, ...fallbackFonts.filter(font => !font.scripts.includes('Emoji'))];
  return textFonts.map(({ id, family, license, designer }) => ({
    id,
    title: family,
    license,
    author: designer,
  }));
}

function listAppCredits(): Credit[] {
  return [
    {
      id: 'twemoji',
      title: 'Twemoji',
      author: t('library.credits.emoji'),
      license: 'CC-BY-4.0',
      source: 'https://github.com/twitter/twemoji',
    },
    {
      id: 'inter',
      title: 'Inter',
      author: t('library.credits.inter'),
      license: 'OFL-1.1',
      source: 'https://github.com/rsms/inter',
    },
    {
      id: 'lucide',
      title: 'Lucide',
      author: t('library.credits.lucide'),
      license: 'ISC',
      source: 'https://lucide.dev',
    },
  ];
}

export function listCredits(catalogue: Catalogue, section: CreditSection): Credit[] {
  if (section === 'app') {
    return listAppCredits();
  }
  const credits = section === 'photos' ? [...catalogue.stockPhotos] : listFontCredits(catalogue);
  const collator = new Intl.Collator();
  return credits.sort((first, second) => collator.compare(first.title, second.title));
}
