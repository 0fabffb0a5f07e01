import type { TextStyle } from 'react-native';

export const colors = {
  screen: '#FFFFFF',
  dialog: '#FCFCFD',
  tile: '#F2EFEC',
  track: '#EEE6DF',
  chip: '#E0D2C4',
  chipSelected: '#5B5550',
  text: '#1D1F23',
  textInverse: '#EFE9E3',
  textSecondary: '#40444D',
  hint: '#616161',
  inputBorder: '#D0D5DD',
  cardBorder: '#E4E7EC',
  swatchBorder: 'rgba(29, 31, 35, 0.16)',
  accent: '#F0562D',
  link: '#1465B4',
  linkInverse: '#5BE3C3',
  switchOn: '#16A085',
  error: '#BB251A',
  destructive: '#C0392B',
  scrim: 'rgba(0, 0, 0, 0.45)',
  transparent: 'transparent',
} as const;

export const tones = {
  success: { background: '#DDF8F0', text: '#045130' },
  warning: { background: '#FCF0DB', text: '#983C00' },
  error: { background: '#FDE1E1', text: '#831A12' },
  information: { background: '#DCEDFC', text: '#0C3D6C' },
  neutral: { background: '#F2F4F7', text: '#40444D' },
} as const;

export type Tone = keyof typeof tones;

/** The file names in assets/fonts equal these PostScript names, so both platforms find them. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontFamily: fontFamilies.semiBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subheading: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  small: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: fontFamilies.medium, fontSize: 10, lineHeight: 12 },
} as const satisfies Record<string, TextStyle>;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;

export const sizes = { touchTarget: 44, button: 56, input: 54, chip: 38, header: 68 } as const;

/** Values for the `boxShadow` style. */
export const shadows = {
  headerButton: '6px 12px 24px rgba(130, 113, 55, 0.1), 0 0 1px rgba(29, 38, 70, 0.25)',
  card: '0 1px 3px rgba(29, 38, 70, 0.06)',
  floating: '0 4px 16px rgba(29, 38, 70, 0.1)',
} as const;

/** The text scale limit inside controls whose size is fixed. Other text scales to 200%. */
export const COMPACT_FONT_SCALE = 1.3;
