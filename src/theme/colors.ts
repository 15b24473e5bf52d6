/** A foreground and the fill on which it keeps a contrast of at least 4.5:1. */
interface ToneColors {
  text: string;
  fill: string;
}

export type Tone =
  'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'info' | 'pink' | 'orange';

export interface Colors {
  background: string;
  surface: string;
  mutedSurface: string;
  /** The track of a segmented control or progress bar, and skeleton blocks. */
  track: string;
  /** The selected segment, which stands out from `track`. */
  raisedSurface: string;
  border: string;
  fieldBorder: string;
  text: string;
  secondaryText: string;
  accent: string;
  onAccent: string;
  backdrop: string;
  shadow: string;
  tones: Record<Tone, ToneColors>;
  /** Solid colors for progress bars, charts and map markers. */
  graphics: { success: string; warning: string; danger: string; accentMuted: string };
}

export const lightColors: Colors = {
  background: '#fafafa',
  surface: '#ffffff',
  mutedSurface: '#f4f4f5',
  track: '#ededf0',
  raisedSurface: '#ffffff',
  border: '#ececec',
  fieldBorder: '#d4d4d8',
  text: '#0f172a',
  secondaryText: '#5b6778',
  accent: '#4f46e5',
  onAccent: '#ffffff',
  backdrop: 'rgba(15, 23, 42, 0.45)',
  shadow: 'rgba(15, 23, 42, 0.06)',
  tones: {
    neutral: { text: '#5b6778', fill: '#f4f4f5' },
    accent: { text: '#4f46e5', fill: '#eef0ff' },
    success: { text: '#047857', fill: '#ecfdf5' },
    warning: { text: '#b45309', fill: '#fffbeb' },
    danger: { text: '#b91c1c', fill: '#fef2f2' },
    info: { text: '#1d4ed8', fill: '#eff6ff' },
    pink: { text: '#be185d', fill: '#fdf2f8' },
    orange: { text: '#c2410c', fill: '#fff7ed' },
  },
  graphics: { success: '#10b981', warning: '#f59e0b', danger: '#ef4444', accentMuted: '#c7d2fe' },
};

export const darkColors: Colors = {
  background: '#0b0d12',
  surface: '#15171f',
  mutedSurface: '#1c1f29',
  track: '#1f222d',
  raisedSurface: '#363b49',
  border: '#23262f',
  fieldBorder: '#363b49',
  text: '#f1f5f9',
  secondaryText: '#94a3b8',
  accent: '#818cf8',
  onAccent: '#0b0d12',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.35)',
  tones: {
    neutral: { text: '#94a3b8', fill: '#1c1f29' },
    accent: { text: '#a5b4fc', fill: '#1e1f3a' },
    success: { text: '#6ee7b7', fill: 'rgba(16, 185, 129, 0.12)' },
    warning: { text: '#fcd34d', fill: 'rgba(245, 158, 11, 0.14)' },
    danger: { text: '#fca5a5', fill: 'rgba(220, 38, 38, 0.14)' },
    info: { text: '#93c5fd', fill: 'rgba(59, 130, 246, 0.14)' },
    pink: { text: '#f9a8d4', fill: 'rgba(244, 114, 182, 0.12)' },
    orange: { text: '#fdba74', fill: 'rgba(251, 146, 60, 0.12)' },
  },
  graphics: { success: '#6ee7b7', warning: '#fcd34d', danger: '#f87171', accentMuted: '#3b3f7a' },
};

/** Colors of the mark, the shift card and printed QR codes, which are the same in both themes. */
export const brandColors = {
  primary: '#4f46e5',
  deep: '#3730a3',
  onPrimary: '#ffffff',
  translucentFill: 'rgba(255, 255, 255, 0.16)',
  translucentBorder: 'rgba(255, 255, 255, 0.24)',
  tick: '#a7f3d0',
  breakSegment: '#fcd34d',
  ink: '#000000',
  paper: '#ffffff',
} as const;

/** The colors of text and icons. `brand` and `onBrand` are for the shift card. */
export type ContentColor = 'default' | 'secondary' | 'onAccent' | 'brand' | 'onBrand' | Tone;

export function getContentColor(colors: Colors, color: ContentColor): string {
  switch (color) {
    case 'default':
      return colors.text;
    case 'secondary':
      return colors.secondaryText;
    case 'onAccent':
      return colors.onAccent;
    case 'brand':
      return brandColors.deep;
    case 'onBrand':
      return brandColors.onPrimary;
    default:
      return colors.tones[color].text;
  }
}
