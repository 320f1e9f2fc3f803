export const lightColors = {
  background: '#EDF2EA',
  surface: '#FFFDF9',
  track: '#DFE7DB',
  primary: '#1B7350',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D9F2E6',
  onSurface: '#2B2A28',
  onSurfaceVariant: '#6B6257',
  outline: '#857B6E',
  divider: '#E1D7C7',
  error: '#A5443C',
  hero: '#1B5E4A',
  onHero: '#FFFFFF',
  onHeroVariant: '#CFE8DB',
  heroDecoration: 'rgba(255, 255, 255, 0.07)',
  heroTrack: 'rgba(255, 255, 255, 0.14)',
  heroButton: '#FFFDF9',
  /** Decoration only: too light for text. */
  bar: '#2D9D6E',
  /** Decoration on the hero only. */
  accent: '#F0B45A',
  inverseSurface: '#2B2A28',
  inverseOnSurface: '#FFFDF9',
  inversePrimary: '#8FDDB8',
  inverseError: '#F2A59D',
  backdrop: 'rgba(24, 32, 27, 0.5)',
  shadow: 'rgba(43, 42, 40, 0.12)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#131A16',
  surface: '#1F2823',
  track: '#2C3831',
  primary: '#7AD4A9',
  onPrimary: '#0C2A1D',
  primaryContainer: '#1D3D2F',
  onSurface: '#F1EEE7',
  onSurfaceVariant: '#BAB5A9',
  outline: '#8F9488',
  divider: '#343F38',
  error: '#F2A59D',
  bar: '#3BB281',
  inverseSurface: '#F1EEE7',
  inverseOnSurface: '#2B2A28',
  inversePrimary: '#1B7350',
  inverseError: '#A5443C',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

/** Pairs for an icon or a short text on a tinted ground. Deadlines use `task`. */
export const lightTints = {
  primary: { foreground: '#1B7350', background: '#D9F2E6' },
  task: { foreground: '#92400E', background: '#FEF3C7' },
  visit: { foreground: '#1D4ED8', background: '#DBEAFE' },
  mood: { foreground: '#7E22CE', background: '#F3E8FF' },
  note: { foreground: '#0F766E', background: '#CCFBF1' },
  health: { foreground: '#BE185D', background: '#FCE7F3' },
  neutral: { foreground: '#5C544A', background: '#EEE8DD' },
  error: { foreground: '#A5443C', background: '#FBE9E6' },
  hero: { foreground: '#FFFFFF', background: '#3B7563' },
};

export type Tints = typeof lightTints;
export type TintName = keyof Tints;

export const darkTints: Tints = {
  primary: { foreground: '#7AD4A9', background: '#1D3D2F' },
  task: { foreground: '#F5CB7A', background: '#40321A' },
  visit: { foreground: '#A6C4FB', background: '#1F3050' },
  mood: { foreground: '#D8B4FE', background: '#38254F' },
  note: { foreground: '#7DDDD0', background: '#173C39' },
  health: { foreground: '#F9A8D4', background: '#481F35' },
  neutral: { foreground: '#D2CCC0', background: '#34372F' },
  error: { foreground: '#F2A59D', background: '#452623' },
  hero: lightTints.hero,
};
