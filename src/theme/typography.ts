import type { FontRole } from './fonts';

export const MAX_TEXT_SCALE = 2;

export interface TypeStyle {
  fontRole: FontRole;
  fontSize: number;
  lineHeight: number;
  /** Large type scales less than `MAX_TEXT_SCALE`, as on iOS and Android. */
  maxScale?: number;
  letterSpacing?: number;
  textTransform?: 'uppercase';
}

export const typography = {
  display: { fontRole: 'numeral', fontSize: 88, lineHeight: 100, maxScale: 1 },
  numeral: { fontRole: 'numeral', fontSize: 52, lineHeight: 60, maxScale: 1.2 },
  headline: { fontRole: 'title', fontSize: 32, lineHeight: 39, maxScale: 1.3 },
  title: { fontRole: 'title', fontSize: 28, lineHeight: 35, maxScale: 1.35 },
  heading: { fontRole: 'title', fontSize: 24, lineHeight: 30, maxScale: 1.5 },
  subheading: { fontRole: 'title', fontSize: 18, lineHeight: 24, maxScale: 1.75 },
  body: { fontRole: 'text', fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontRole: 'textStrong', fontSize: 16, lineHeight: 22 },
  callout: { fontRole: 'text', fontSize: 14, lineHeight: 20 },
  calloutStrong: { fontRole: 'textStrong', fontSize: 14, lineHeight: 20 },
  caption: { fontRole: 'text', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontRole: 'textStrong', fontSize: 13, lineHeight: 18 },
  label: {
    fontRole: 'textStrong',
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  code: { fontRole: 'code', fontSize: 20, lineHeight: 26, maxScale: 1.5, letterSpacing: 2 },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof typography;
