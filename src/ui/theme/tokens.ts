import type { TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#F6F5F1',
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  controlBackground: '#ECEAE4',
  controlBorder: '#858B88',
  separator: '#E3E1DA',
  text: '#191C1B',
  secondaryText: '#5C6360',
  accent: '#0B6B5D',
  onAccent: '#FFFFFF',
  accentBackground: '#DDEEE9',
  warning: '#7A4E00',
  warningBackground: '#FCEFD2',
  danger: '#B3261E',
  dangerBackground: '#FBE4E1',
  onMood: '#191C1B',
  switchThumb: '#FFFFFF',
  backdrop: '#00000080',
};

const LIGHT_SUBSTANCE_COLORS = {
  indigo: '#5B5BD6',
  orange: '#C2620A',
  green: '#1F8A5B',
  pink: '#C93D82',
  blue: '#1580C2',
  purple: '#8E4EC6',
  olive: '#8F7A00',
  red: '#D0402F',
  teal: '#0C8A93',
  brown: '#8A6550',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  substanceColors: typeof LIGHT_SUBSTANCE_COLORS;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  substanceColors: LIGHT_SUBSTANCE_COLORS,
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    ...LIGHT_COLORS,
    background: '#0E1211',
    surface: '#191F1D',
    raisedSurface: '#3A4441',
    controlBackground: '#252C2A',
    controlBorder: '#6C7773',
    separator: '#2B3331',
    text: '#EEF1EF',
    secondaryText: '#9FAAA6',
    accent: '#5FD4BE',
    onAccent: '#04241E',
    accentBackground: '#15332D',
    warning: '#F3C669',
    warningBackground: '#352A10',
    danger: '#FF9A90',
    dangerBackground: '#3B1A17',
    backdrop: '#000000A6',
  },
  substanceColors: {
    indigo: '#9B9EF5',
    orange: '#F5A55A',
    green: '#5BCB96',
    pink: '#F28AB8',
    blue: '#62B8F0',
    purple: '#C79AF0',
    olive: '#D9C84E',
    red: '#FA8574',
    teal: '#4FD0DB',
    brown: '#CBA58E',
  },
};

/** The same in both themes, with `onMood` on top. */
export const MOOD_COLORS = { 1: '#8A7BD8', 2: '#6FA3E0', 3: '#A9B8B0', 4: '#7CC79A', 5: '#F2C14E' };

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type SpacingName = keyof typeof SPACING;

export const RADII = { control: 12, button: 16, card: 20, sheet: 28, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

export const TYPOGRAPHY = {
  display: { fontSize: 38, lineHeight: 44, fontWeight: '700', letterSpacing: -0.8 },
  largeTitle: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.8 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 19, lineHeight: 24, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  subhead: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} satisfies Record<string, TextStyle>;

export const FONT_WEIGHTS = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
} as const;

/** Returns a `#RRGGBB` color with an opacity from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
