import type { TemplateSource } from '../templateSource';
import { CHARCOAL, CREAM, MAROON, NAVY, TOMATO } from './inks';

export const TRAVEL_TEMPLATES: TemplateSource[] = [
  {
    id: 'roma',
    title: 'Roma',
    colorId: 'harbour-mill-classic-tee-natural',
    front: [
      {
        photoId: 'colosseum',
        width: 232,
        height: 226,
        y: 196,
        crop: { x: 0.385, y: 0.5, size: 1 },
        effectId: 'navy-dots',
      },
      { text: 'ROMA', fontId: 'abril-fatface', colorHex: TOMATO, size: 80, y: 70 },
      {
        text: 'NOT BUILT IN A DAY',
        fontId: 'space-mono',
        colorHex: TOMATO,
        size: 15,
        y: 333,
        letterSpacing: 0.26,
      },
    ],
  },
  {
    id: 'the-long-way',
    title: 'The Long Way',
    colorId: 'harbour-mill-classic-tee-washed-denim',
    front: [
      {
        photoId: 'orange-dune',
        width: 208,
        height: 268,
        y: 141,
        crop: { x: 0.39, y: 0.5, size: 1 },
        shape: 'rounded',
        effectId: 'daylight',
      },
      { text: 'take the', fontId: 'young-serif', colorHex: NAVY, size: 29, y: 55 },
      { text: 'long way', fontId: 'young-serif', colorHex: NAVY, size: 40, y: 96 },
      {
        text: 'DESERT WALKING SOCIETY',
        fontId: 'josefin-sans',
        colorHex: CREAM,
        size: 12,
        y: 299,
        letterSpacing: 0.17,
      },
    ],
  },
  {
    id: 'look-up',
    title: 'Look Up',
    colorId: 'block-nine-oversized-tee-bone',
    front: [
      {
        photoId: 'casa-mila-courtyard',
        width: 264,
        height: 264,
        y: 228,
        crop: { x: 0.5, y: 0.5, size: 1 },
        effectId: 'punch',
      },
      {
        text: 'LOOK UP',
        fontId: 'anton',
        colorHex: CHARCOAL,
        size: 86,
        y: 84,
        letterSpacing: 0.02,
      },
      {
        text: 'BARCELONA',
        fontId: 'space-mono',
        colorHex: CHARCOAL,
        size: 14,
        x: -90,
        y: 381,
        letterSpacing: 0.1,
      },
      { text: '41.39°N 2.16°E', fontId: 'space-mono', colorHex: TOMATO, size: 14, x: 72, y: 381 },
    ],
  },
  {
    id: 'golden-hour',
    title: 'Golden Hour',
    colorId: 'saltwash-muscle-tank-ivory',
    front: [
      {
        photoId: 'rooftop-sunset',
        width: 180,
        height: 180,
        y: 144,
        crop: { x: 0.68, y: 0.5, size: 1 },
        shape: 'circle',
        effectId: 'retro-sunset',
      },
      { text: 'Golden hour', fontId: 'lobster', colorHex: MAROON, size: 48, y: 42, radius: 130 },
      {
        text: 'SEE YOU ON THE ROOF',
        fontId: 'josefin-sans',
        colorHex: MAROON,
        size: 13,
        y: 262,
        letterSpacing: 0.24,
      },
    ],
  },
];
