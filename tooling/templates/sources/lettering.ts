import type { TemplateSource } from '../templateSource';
import { BRICK, CREAM, PINE } from './inks';

const SUNDAY_COLORS = ['#F0B323', '#EC8420', '#DB5325', BRICK, '#1F6672'];

export const LETTERING_TEMPLATES: TemplateSource[] = [
  {
    id: 'slow-sunday',
    title: 'Slow Sunday',
    colorId: 'fieldhouse-ringer-tee-natural-rust',
    front: [
      ...SUNDAY_COLORS.map((colorHex, index) => ({
        text: 'Sunday',
        fontId: 'shrikhand',
        colorHex,
        size: 70,
        y: 74 + 57 * index,
        rotation: -6,
        outlineWidth: 0.03,
        outlineColorHex: '#EFE6D2',
      })),
      {
        text: 'NO PLANS SINCE 1978',
        fontId: 'righteous',
        colorHex: BRICK,
        size: 16,
        y: 350,
        rotation: -6,
        letterSpacing: 0.25,
      },
    ],
  },
  {
    id: 'off-duty',
    title: 'Off Duty',
    colorId: 'harbour-mill-classic-tee-sage',
    front: [
      {
        text: 'off duty',
        fontId: 'pacifico',
        colorHex: PINE,
        size: 31,
        x: 84,
        y: 52,
        rotation: -7,
      },
      {
        text: 'BACK SOON',
        fontId: 'josefin-sans',
        colorHex: PINE,
        size: 8.5,
        x: 88,
        y: 80,
        letterSpacing: 0.35,
      },
    ],
  },
  {
    id: 'make-some-noise',
    title: 'Make Some Noise',
    colorId: 'block-nine-boxy-tee-cobalt',
    front: [
      {
        text: 'MAKE\nSOME',
        fontId: 'archivo-black',
        colorHex: CREAM,
        size: 76,
        y: 66,
        lineSpacing: 0.85,
      },
      {
        text: 'noise',
        fontId: 'permanent-marker',
        colorHex: '#CFE24E',
        size: 84,
        y: 194,
        rotation: -8,
        outlineWidth: 0.05,
        outlineColorHex: '#1F47B8',
      },
    ],
  },
];
