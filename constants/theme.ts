/** Design tokens. Components take every colour, font, spacing and duration from this file. */

export const colors = {
  background: '#F7F6F3',
  surface: '#FFFFFF',
  /** Recessed areas: the track of a segmented control, an unfilled dot. */
  surfaceInset: '#ECEAE5',
  border: '#E5E2DC',
  /** Cross-guides of the writing square. */
  guide: '#DDD9D1',
  text: '#23222B',
  textMuted: '#686773',
  textOnAccent: '#FFFFFF',
  backdrop: 'rgba(35, 34, 43, 0.5)',
  model: '#F8BFD0',
  modelNext: '#EC7FA3',
  /** Numbers and arrows on the model. */
  modelAnnotation: '#A8436A',
  /** Strokes that a stroke-order diagram has not reached. */
  modelPending: '#E5E2DC',
  ink: '#223A70',
  /** Decorative only: the hint icon and yellow petals. */
  highlight: '#E39A13',
  highlightTint: '#FAD89F',
} as const;

/** `accent` has a contrast of at least 4.5:1 on white and on its own `tint`. */
export interface Palette {
  accent: string;
  tint: string;
}

export const palettes = {
  brand: { accent: '#C2255C', tint: '#FDEBF1' },
  teal: { accent: '#09756A', tint: '#E1F4F1' },
  blue: { accent: '#2760C6', tint: '#E7EFFD' },
  purple: { accent: '#7448CF', tint: '#EFE9FC' },
  amber: { accent: '#975800', tint: '#FDF1DC' },
  pass: { accent: '#137843', tint: '#E3F4EA' },
  fail: { accent: '#C9271B', tint: '#FDECEA' },
} as const satisfies Record<string, Palette>;

/** Indexed by `PracticeView`. */
export const practicePalettes = {
  1: palettes.teal,
  2: palettes.blue,
  3: palettes.purple,
  knowledge: palettes.amber,
} as const;

/** The weight is part of the family: `fontWeight` on a loaded font makes Android use a fallback. */
export const fontFamilies = {
  medium: 'ZenMaruGothic-Medium',
  bold: 'ZenMaruGothic-Bold',
  /** Every kanji being taught, and its words, readings and radical. */
  handwriting: 'KleeOne-SemiBold',
} as const;

export const textSizes = {
  caption: { fontSize: 11, lineHeight: 14 },
  small: { fontSize: 13, lineHeight: 19 },
  body: { fontSize: 15, lineHeight: 23 },
  label: { fontSize: 16, lineHeight: 21 },
  subtitle: { fontSize: 18, lineHeight: 25 },
  title: { fontSize: 22, lineHeight: 30 },
  heading: { fontSize: 28, lineHeight: 36 },
  display: { fontSize: 40, lineHeight: 52 },
} as const;

/** The largest system font scale that layouts accommodate. */
export const MAX_FONT_SCALE = 1.3;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 20, full: 999 } as const;

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(35, 34, 43, 0.08)' },
  raised: { boxShadow: '0 4px 14px rgba(35, 34, 43, 0.09)' },
  overlay: { boxShadow: '0 12px 32px rgba(35, 34, 43, 0.2)' },
} as const;

export const durationsMs = { fast: 150, standard: 250, slow: 450 } as const;

/** Minimum width and height of a touch target, in points. */
export const MIN_TARGET_SIZE = 44;

/** Width limit of a single column of cards, in points. */
export const MAX_COLUMN_WIDTH = 800;
