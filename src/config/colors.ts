/** A hue as a text or icon colour and the tinted background that it is readable on. */
export interface ToneColors {
  foreground: string;
  tint: string;
}

export type Tone =
  | 'primary'
  | 'round'
  | 'correct'
  | 'attention'
  | 'destructive'
  | 'neutral'
  | 'violet'
  | 'teal'
  | 'blue'
  | 'pink'
  | 'orange'
  | 'green';

export interface ThemeColors {
  background: string;
  card: string;
  /** A panel or control inside a card. */
  inset: string;
  text: string;
  secondaryText: string;
  border: string;
  inputBorder: string;
  /** Text and icons on a fill of any tone's `foreground`. */
  onTone: string;
  highlight: string;
  toast: string;
  backdrop: string;
  cardShadow: string;
  tones: Record<Tone, ToneColors>;
}

export const LIGHT_COLORS: ThemeColors = {
  background: '#F3F5FB',
  card: '#FFFFFF',
  inset: '#F5F7FC',
  text: '#0F172A',
  secondaryText: '#475569',
  border: '#E5E7EB',
  inputBorder: '#CBD5E1',
  onTone: '#FFFFFF',
  highlight: '#FEF08A',
  toast: '#172036',
  backdrop: 'rgba(2, 6, 23, 0.5)',
  cardShadow: '0 1px 3px rgba(15, 23, 42, 0.07)',
  tones: {
    primary: { foreground: '#005AB4', tint: '#E6EEF9' },
    round: { foreground: '#284196', tint: '#EFF6FF' },
    correct: { foreground: '#15803D', tint: '#ECFDF5' },
    attention: { foreground: '#A84B06', tint: '#FEF6DC' },
    destructive: { foreground: '#B91C1C', tint: '#FEF2F2' },
    neutral: { foreground: '#475569', tint: '#E9EDF4' },
    violet: { foreground: '#6D28D9', tint: '#F1EBFD' },
    teal: { foreground: '#0E7490', tint: '#E4F4F8' },
    blue: { foreground: '#1D4ED8', tint: '#E7EEFD' },
    pink: { foreground: '#BE185D', tint: '#FCE9F1' },
    orange: { foreground: '#AB4A07', tint: '#FBEEE4' },
    green: { foreground: '#047857', tint: '#E3F4EC' },
  },
};

export const DARK_COLORS: ThemeColors = {
  background: '#020617',
  card: '#1E293B',
  inset: '#141D2F',
  text: '#F8FAFC',
  secondaryText: '#B4C0D2',
  border: '#334155',
  inputBorder: '#475569',
  onTone: '#0F172A',
  highlight: '#6B5511',
  toast: '#3B4A63',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  cardShadow: '0 1px 3px rgba(0, 0, 0, 0.4)',
  tones: {
    primary: { foreground: '#60A5FA', tint: '#0F2447' },
    round: { foreground: '#93C5FD', tint: '#172554' },
    correct: { foreground: '#6EE7B7', tint: '#064E3B' },
    attention: { foreground: '#FCD34D', tint: '#45350F' },
    destructive: { foreground: '#FCA5A5', tint: '#450A0A' },
    neutral: { foreground: '#CBD5E1', tint: '#2B384E' },
    violet: { foreground: '#C4B5FD', tint: '#35266B' },
    teal: { foreground: '#67E8F9', tint: '#124252' },
    blue: { foreground: '#93C5FD', tint: '#1B356E' },
    pink: { foreground: '#F9A8D4', tint: '#571A3C' },
    orange: { foreground: '#FDBA74', tint: '#4F2A14' },
    green: { foreground: '#6EE7B7', tint: '#0D4639' },
  },
};

/** Colours that are the same in both themes: the hero and illustrations. */
export const BRAND_COLORS = {
  heroGradient: ['#1E3063', '#004A9A', '#1E54B8'],
  onHero: '#FFFFFF',
  onHeroSecondary: '#D6E4FA',
  heroOverlay: 'rgba(255, 255, 255, 0.16)',
  heroButtonText: '#005AB4',
  ink: '#172036',
  toastAction: '#BFDBFE',
  navy: '#1E3063',
  paper: '#FFFFFF',
  green: '#10B981',
  lightGreen: '#34D399',
  paleGreen: '#6EE7B7',
  darkGreen: '#059669',
  paleBlue: '#BFDBFE',
  sky: '#60A5FA',
  amber: '#F59E0B',
  pink: '#F472B6',
  blush: '#FDA4AF',
} as const;
