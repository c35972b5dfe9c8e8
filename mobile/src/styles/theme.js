// Design tokens. This is the only module that may contain colour literals.

const FIXED_COLORS = {
  white: '#FFFFFF',
  transparent: 'transparent',
  scrim: 'rgba(23, 16, 20, 0.6)',
  onAccent: '#26161C',
  hangUp: '#D92D2A',
  photoCaption: '#171014',
  sacredSurface: '#2B1533',
  mapPosition: '#2F7CF6',
  marigold: '#F2A11B',
  marigoldDeep: '#E8772A',
  marigoldCenter: '#FBCB5C',
  jasmine: '#FFF3DC',
  leaf: '#2E8B66',
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#FFFAF4',
  surface: '#FFFFFF',
  surfaceMuted: '#F6EEE4',
  border: '#EADFD2',
  outline: '#8C7B80',
  text: '#26161C',
  textSecondary: '#6B5A60',
  primary: '#A31D48',
  onPrimary: '#FFFFFF',
  primaryTint: '#FBE9EE',
  secondary: '#0D6468',
  onSecondary: '#FFFFFF',
  secondaryTint: '#E0F1F0',
  accent: '#F2A11B',
  accentText: '#85500A',
  accentTint: '#FEF0D4',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorTint: '#FCE8E6',
  mapLand: '#F3EADB',
  mapUrban: '#EADCC8',
  mapWater: '#B5DADB',
  mapRoad: '#FFFFFF',
};

const DARK_COLORS = {
  ...FIXED_COLORS,
  background: '#171014',
  surface: '#231A1F',
  surfaceMuted: '#2F2329',
  border: '#3D3036',
  outline: '#85747A',
  text: '#F8EFEA',
  textSecondary: '#BCAAB0',
  primary: '#FF8FAE',
  onPrimary: '#3D0618',
  primaryTint: '#431827',
  secondary: '#6FD0CE',
  onSecondary: '#06292B',
  secondaryTint: '#123436',
  accent: '#F6B545',
  accentText: '#F6C573',
  accentTint: '#3C2B0E',
  error: '#FFB4AB',
  onError: '#4A1A17',
  errorTint: '#4A1A17',
  mapLand: '#231A1F',
  mapUrban: '#33272D',
  mapWater: '#143538',
  mapRoad: '#52434A',
};

// For content on a photo's dark gradient.
const PHOTO_COLORS = {
  ...DARK_COLORS,
  surfaceMuted: 'rgba(255, 255, 255, 0.18)',
  border: 'rgba(255, 255, 255, 0.25)',
  outline: 'rgba(255, 255, 255, 0.45)',
  text: '#FFFFFF',
  textSecondary: '#F8EFEA',
};

// For content on the brand gradient.
const BRAND_COLORS = {
  ...PHOTO_COLORS,
  background: '#7E1638',
  surface: '#5A0F28',
  text: '#FFFAF4',
  textSecondary: '#FBE9EE',
  primary: '#FFFAF4',
  onPrimary: '#A31D48',
  primaryTint: 'rgba(255, 255, 255, 0.16)',
  accent: '#F2A11B',
  accentTint: '#5A0F28',
};

const SHARED_TOKENS = {
  gradients: {
    brand: ['#A31D48', '#5A0F28'],
    sacred: ['#2B1533', '#171014'],
    photoScrim: ['rgba(23, 16, 20, 0)', 'rgba(23, 16, 20, 0.78)', 'rgba(23, 16, 20, 0.94)'],
    topScrim: ['rgba(23, 16, 20, 0.65)', 'rgba(23, 16, 20, 0)'],
  },
  // The colour tokens of a tinted surface and of the text on it.
  tones: {
    neutral: { background: 'surfaceMuted', foreground: 'text' },
    primary: { background: 'primaryTint', foreground: 'primary' },
    secondary: { background: 'secondaryTint', foreground: 'secondary' },
    accent: { background: 'accentTint', foreground: 'accentText' },
    error: { background: 'errorTint', foreground: 'error' },
  },
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 },
  radii: { sm: 10, input: 14, card: 20, photo: 26, button: 31, full: 999 },
  sizes: { touchTarget: 44, button: 52, header: 56 },
  durations: { press: 100, short: 200, long: 300 },
  opacities: { disabled: 0.45, pressed: 0.6 },
  shadows: {
    raised: '0 6px 20px rgba(38, 22, 28, 0.16)',
    thumb: '0 1px 3px rgba(38, 22, 28, 0.2)',
  },
};

const HEADING_BOLD = { fontFamily: 'Outfit_700Bold', systemFontWeight: '700' };
const HEADING = { fontFamily: 'Outfit_600SemiBold', systemFontWeight: '600' };
const BODY = { fontFamily: 'DMSans_400Regular', systemFontWeight: '400' };
const BODY_STRONG = { fontFamily: 'DMSans_600SemiBold', systemFontWeight: '600' };

export const TYPOGRAPHY = {
  display: { ...HEADING_BOLD, fontSize: 35, lineHeight: 40, maxFontScale: 1.4 },
  title: { ...HEADING_BOLD, fontSize: 28, lineHeight: 34, maxFontScale: 1.5 },
  heading: { ...HEADING, fontSize: 22, lineHeight: 28, maxFontScale: 1.8 },
  subheading: { ...HEADING, fontSize: 18, lineHeight: 24 },
  section: { ...HEADING, fontSize: 16, lineHeight: 22 },
  bodyLarge: { ...BODY, fontSize: 18, lineHeight: 26 },
  bodyLargeStrong: { ...BODY_STRONG, fontSize: 18, lineHeight: 26 },
  body: { ...BODY, fontSize: 16, lineHeight: 22 },
  bodyStrong: { ...BODY_STRONG, fontSize: 16, lineHeight: 22 },
  secondary: { ...BODY, fontSize: 15, lineHeight: 21, color: 'textSecondary' },
  label: { ...BODY_STRONG, fontSize: 15, lineHeight: 20 },
  caption: { ...BODY, fontSize: 13, lineHeight: 18, color: 'textSecondary' },
  captionStrong: { ...BODY_STRONG, fontSize: 13, lineHeight: 18 },
  // For tab labels and badges, whose space does not grow with the text.
  micro: { ...BODY_STRONG, fontSize: 12, lineHeight: 16, maxFontScale: 1.15 },
  microFixed: { ...BODY_STRONG, fontSize: 11, lineHeight: 16, maxFontScale: 1 },
  wordmark: { ...HEADING_BOLD, fontSize: 28, lineHeight: 36, maxFontScale: 1 },
  headerTitle: { ...HEADING, fontSize: 18, lineHeight: 23, maxFontScale: 1.5 },
  segment: { ...BODY_STRONG, fontSize: 15, lineHeight: 19, maxFontScale: 1.4 },
  banner: { ...BODY, fontSize: 13, lineHeight: 17, maxFontScale: 1.4 },
  ringLabel: { ...BODY_STRONG, fontSize: 13, lineHeight: 16, maxFontScale: 1 },
  headerName: { ...HEADING, fontSize: 19, lineHeight: 24, maxFontScale: 1.3 },
  emoji: { ...BODY, fontSize: 25, lineHeight: 32, maxFontScale: 1 },
  timestamp: { ...BODY, fontSize: 12, lineHeight: 16 },
  // Map text keeps its size, because pins and labels are laid out for it.
  mapLabel: { ...BODY_STRONG, fontSize: 14, lineHeight: 18, maxFontScale: 1 },
  mapLegend: { ...BODY, fontSize: 11, lineHeight: 15, maxFontScale: 1, color: 'textSecondary' },
};

function createNavigationTheme(colors, isDark) {
  const regular = { fontFamily: BODY.fontFamily, fontWeight: 'normal' };
  const strong = { fontFamily: BODY_STRONG.fontFamily, fontWeight: 'normal' };
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.primary,
    },
    fonts: { regular, medium: strong, bold: strong, heavy: strong },
  };
}

function createTheme(colors, { isDark }) {
  return {
    ...SHARED_TOKENS,
    isDark,
    colors,
    navigationTheme: createNavigationTheme(colors, isDark),
  };
}

export const THEMES = {
  light: createTheme(LIGHT_COLORS, { isDark: false }),
  dark: createTheme(DARK_COLORS, { isDark: true }),
  photo: createTheme(PHOTO_COLORS, { isDark: true }),
  brand: createTheme(BRAND_COLORS, { isDark: true }),
};
