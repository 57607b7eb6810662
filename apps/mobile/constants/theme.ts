import { useColorScheme } from 'react-native';

/** What a color says. Every status in the app maps to one of these. */
export type Tone = 'neutral' | 'primary' | 'good' | 'near' | 'over';

const LIGHT = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  track: '#F3F4F6',
  border: '#E5E7EB',
  inputBorder: '#D1D5DB',
  scrim: 'rgba(17, 24, 39, 0.5)',
  solid: '#2563EB',
  solidPressed: '#1D4ED8',
  solidDanger: '#B91C1C',
  /** `muted` has enough contrast on the page and on cards only. On a tinted ground, use `body`. */
  ink: {
    strong: '#111827',
    body: '#374151',
    muted: '#6B7280',
    onSolid: '#FFFFFF',
    link: '#2563EB',
    moneyIn: '#047857',
    moneyOut: '#B91C1C',
  },
  tones: {
    neutral: { text: '#374151', fill: '#F3F4F6', edge: '#E5E7EB', bar: '#9CA3AF' },
    primary: { text: '#1D4ED8', fill: '#EFF6FF', edge: '#BFDBFE', bar: '#2563EB' },
    good: { text: '#065F46', fill: '#ECFDF5', edge: '#A7F3D0', bar: '#10B981' },
    near: { text: '#78350F', fill: '#FFFBEB', edge: '#FDE68A', bar: '#FBBF24' },
    over: { text: '#991B1B', fill: '#FEF2F2', edge: '#FECACA', bar: '#EF4444' },
  },
};

export type Theme = typeof LIGHT;
export type Ink = keyof Theme['ink'] | Tone;

const DARK: Theme = {
  page: '#030712',
  card: '#111827',
  track: '#1F2937',
  border: '#283343',
  inputBorder: '#4B5563',
  scrim: 'rgba(0, 0, 0, 0.7)',
  solid: '#2563EB',
  solidPressed: '#1D4ED8',
  solidDanger: '#B91C1C',
  ink: {
    strong: '#F9FAFB',
    body: '#D1D5DB',
    muted: '#9CA3AF',
    onSolid: '#FFFFFF',
    link: '#60A5FA',
    moneyIn: '#34D399',
    moneyOut: '#F87171',
  },
  tones: {
    neutral: { text: '#D1D5DB', fill: '#1F2937', edge: '#374151', bar: '#6B7280' },
    primary: { text: '#93C5FD', fill: '#111F44', edge: '#1E3A8A', bar: '#3B82F6' },
    good: { text: '#6EE7B7', fill: '#022C22', edge: '#065F46', bar: '#10B981' },
    near: { text: '#FCD34D', fill: '#33200A', edge: '#78350F', bar: '#FBBF24' },
    over: { text: '#FCA5A5', fill: '#3B0D0D', edge: '#7F1D1D', bar: '#EF4444' },
  },
};

export function usePalette(): Theme {
  return useColorScheme() === 'dark' ? DARK : LIGHT;
}

export function inkColor(theme: Theme, ink: Ink): string {
  return ink in theme.tones ? theme.tones[ink as Tone].text : theme.ink[ink as keyof Theme['ink']];
}

export const GUTTER = 16;
export const TOUCH = 44;
export const COLUMN_WIDTH = 640;
export const RADIUS = { card: 8, hero: 12, sheet: 16, pill: 999 };
export const FONTS = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' };
export const PARTNER_COLORS = { a: '#3B82F6', b: '#EC4899', joint: '#14B8A6' };
