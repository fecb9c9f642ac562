import type { ColorName } from './tokens';

export const TONES = {
  neutral: { foreground: 'secondaryText', background: 'controlBackground' },
  accent: { foreground: 'accent', background: 'accentBackground' },
  warning: { foreground: 'warning', background: 'warningBackground' },
  danger: { foreground: 'danger', background: 'dangerBackground' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
