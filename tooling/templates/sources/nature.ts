import type { TemplateSource } from '../templateSource';
import { AMBER, CHARCOAL, CREAM, NAVY } from './inks';

/** The painting is sharp only at this size, so four copies make one large bouquet. */
const BOUQUET = {
  photoId: 'a-bouquet-of-flowers',
  width: 136,
  height: 146,
  crop: { x: 0.5, y: 0.455, size: 0.77 },
  shape: 'oval',
  effectId: 'floodlight',
  cutout: { colorHex: '#1E0F09', tolerance: 0.2 },
} as const;

export const NATURE_TEMPLATES: TemplateSource[] = [
  {
    id: 'still-blooming',
    title: 'Still Blooming',
    colorId: 'harbour-mill-classic-tee-black',
    front: [
      { ...BOUQUET, y: 134 },
      { ...BOUQUET, x: -56, y: 196, rotation: -70, flipX: true },
      { ...BOUQUET, x: 56, y: 196, rotation: 80 },
      { ...BOUQUET, y: 236, rotation: 170 },
      {
        text: 'Still Blooming',
        fontId: 'unifrakturcook',
        colorHex: CREAM,
        size: 48,
        y: 46,
        radius: 330,
      },
      {
        text: 'IN EVERY SEASON',
        fontId: 'cinzel',
        colorHex: '#F0A9A0',
        size: 17,
        y: 334,
        letterSpacing: 0.29,
      },
    ],
    back: [{ text: 'Still Blooming', fontId: 'unifrakturcook', colorHex: CREAM, size: 34, y: 40 }],
  },
  {
    id: 'les-fleurs',
    title: 'Les Fleurs',
    colorId: 'harbour-mill-everyday-tee-white',
    front: [
      { text: 'Les Fleurs', fontId: 'dm-serif-display', colorHex: '#C2431F', size: 40, y: 40 },
      {
        photoId: 'vase-of-flowers',
        width: 174,
        height: 226,
        y: 165,
        crop: { x: 0.5, y: 0.5, size: 0.97 },
        effectId: 'punch',
      },
      {
        text: 'GALERIE DU JARDIN',
        fontId: 'josefin-sans',
        colorHex: CHARCOAL,
        size: 12,
        y: 299,
        letterSpacing: 0.25,
      },
      {
        text: '12 AVRIL – 30 JUIN',
        fontId: 'josefin-sans',
        colorHex: CHARCOAL,
        size: 8,
        y: 314,
        letterSpacing: 0.33,
      },
    ],
  },
  {
    id: 'forget-me-not',
    title: 'Forget Me Not',
    colorId: 'juniper-lane-cropped-tee-butter',
    front: [
      {
        photoId: 'tiny-blue-flowers',
        width: 168,
        height: 168,
        y: 148,
        crop: { x: 0.48, y: 0.45, size: 0.72 },
        shape: 'heart',
        effectId: 'floodlight',
      },
      { text: 'forget me not', fontId: 'pacifico', colorHex: NAVY, size: 36, y: 44, radius: 210 },
    ],
  },
  {
    id: 'plant-person',
    title: 'Plant Person',
    colorId: 'fernhill-relaxed-tee-forest',
    front: [
      {
        photoId: 'calla-botanical-print',
        width: 170,
        height: 216,
        y: 152,
        crop: { x: 0.5, y: 0.5, size: 0.96 },
        shape: 'arch',
        effectId: 'radiant',
      },
      {
        text: 'PLANT PERSON',
        fontId: 'young-serif',
        colorHex: CREAM,
        size: 29,
        y: 33,
        radius: 96,
        letterSpacing: 0.06,
      },
      { text: 'Just one more', fontId: 'dancing-script', colorHex: AMBER, size: 30, y: 294 },
    ],
  },
];
