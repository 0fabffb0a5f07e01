import type { TemplateSource } from '../templateSource';
import { AMBER, CHARCOAL, CREAM } from './inks';

export const FOOD_TEMPLATES: TemplateSource[] = [
  {
    id: 'go-figure',
    title: 'Go Figure',
    colorId: 'juniper-lane-v-neck-blush',
    front: [
      {
        photoId: 'fig-in-a-red-bowl',
        width: 162,
        height: 162,
        y: 144,
        crop: { x: 0.585, y: 0.545, size: 0.6 },
        rotation: 70,
        shape: 'circle',
        effectId: 'daylight',
      },
      { text: 'Go figure', fontId: 'shrikhand', colorHex: '#8C1D18', size: 43, y: 44, radius: 120 },
      {
        text: 'LATE SUMMER MARKET',
        fontId: 'josefin-sans',
        colorHex: '#8C1D18',
        size: 14.5,
        y: 251,
        radius: -107,
        letterSpacing: 0.22,
      },
    ],
  },
  {
    id: 'noodle-night',
    title: 'Noodle Night',
    colorId: 'saltwash-faded-tee-washed-black',
    front: [
      { text: '🍜', fontId: 'carter-one', colorHex: CREAM, size: 142, y: 190 },
      {
        text: 'NOODLE NIGHT',
        fontId: 'carter-one',
        colorHex: CREAM,
        size: 36,
        y: 40,
        radius: 150,
        letterSpacing: 0.04,
      },
      {
        text: 'slurp loudly',
        fontId: 'yellowtail',
        colorHex: AMBER,
        size: 44,
        y: 262,
        rotation: -4,
      },
    ],
  },
  {
    id: 'sourdough',
    title: 'Sourdough',
    colorId: 'fernhill-organic-tee-ochre',
    front: [
      {
        text: 'Flour &\nWater &\nSalt &\nTime.',
        fontId: 'archivo-black',
        colorHex: CHARCOAL,
        size: 54,
        y: 56,
        align: 'left',
        lineSpacing: 1,
        letterSpacing: -0.03,
      },
    ],
  },
  {
    id: 'tea-first',
    title: 'Tea First',
    colorId: 'fernhill-terry-sweatshirt-indigo',
    front: [
      {
        photoId: 'tea-gardens',
        width: 250,
        height: 176,
        y: 162,
        crop: { x: 0.5, y: 0.5, size: 1 },
        rotation: -3,
        effectId: 'postage',
      },
      {
        text: 'Tea first',
        fontId: 'dm-serif-display',
        colorHex: CREAM,
        size: 66,
        y: 58,
        rotation: -3,
      },
      {
        text: 'THEN WE’LL SEE',
        fontId: 'josefin-sans',
        colorHex: AMBER,
        size: 18,
        y: 282,
        rotation: -3,
        letterSpacing: 0.36,
      },
    ],
  },
];
