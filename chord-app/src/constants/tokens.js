export const COLORS = {
  page: '#0a0e17',
  panel: '#1e1e1e',
  raised: '#2a2a2a',
  border: '#333333',
  strip: '#222222',
  control: '#444444',
  scrim: 'rgba(0, 0, 0, 0.8)',
  clear: 'transparent',

  text: '#ffffff',
  muted: '#94a3b8',
  error: '#ff80ab',
  // Text on teal, gold and lilac.
  onBright: '#0a0e17',

  purple: '#6200ee',
  // Purple is too dark for text and outlines on the dark surfaces.
  lilac: '#bb86fc',
  teal: '#03dac6',
  gold: '#ffd700',
  goldRule: 'rgba(255, 215, 0, 0.3)',
  amber: '#fbbf24',
  // Behind the voice lines of the chosen step, and of the one that sounds.
  chosenWash: 'rgba(187, 134, 252, 0.14)',
  soundingWash: 'rgba(3, 218, 198, 0.16)',
};

export const PIANO_COLORS = {
  case: '#050505',
  hairline: 'rgba(251, 191, 36, 0.5)',
  backdrop: ['#0a121e', '#1e293b'],
  white: ['#fffff8', '#f3f1e5'],
  black: '#222222',
  label: '#475569',
};

// Keys of COLORS, for the marks under the keys.
export const HAND_COLORS = { left: 'amber', right: 'teal' };

export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 };

export const RADIUS = { key: 6, sm: 8, md: 12, row: 14, lg: 16, panel: 20, pill: 24 };

export const TYPE = {
  caption: 12,
  small: 14,
  body: 16,
  large: 20,
  heading: 24,
  title: 28,
};

// Inter has no ♭ or ♯, so chord symbols and note names are set in DejaVu Sans.
export const FONTS = {
  regular: 'Inter-Regular',
  bold: 'Inter-Bold',
  music: 'DejaVuSans',
  musicBold: 'DejaVuSans-Bold',
};

export const MAX_FONT_SCALE = 1.5;
export const HEADER_HEIGHT = 56;
export const TOUCH_TARGET = 44;
export const WIDE_BREAKPOINT = 768;
export const TALL_BREAKPOINT = 700;
export const DIALOG_WIDTH = 400;
export const READING_WIDTH = 640;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.4;
