/** Colors that are the same in both themes. */
const fixedColors = {
  onHero: '#FFFFFF',
  onHeroMuted: '#C9E2E8',
  heroOverlay: 'rgba(255, 255, 255, 0.14)',
  heroGlow: '#1A6B7E',
  emergency: '#C0262D',
  onEmergency: '#FFFFFF',
  accent: '#FFC857',
  onAccent: '#33200C',
  chartLine: '#5FE3C0',
  cameraBackground: '#1B1917',
  cameraOverlay: 'rgba(0, 0, 0, 0.62)',
  captionOverlay: 'rgba(0, 0, 0, 0.8)',
  recording: '#FF5A5F',
  shadow: 'rgba(0, 0, 0, 0.25)',
};

export const lightColors = {
  ...fixedColors,
  background: '#F5F9F9',
  surface: '#FFFFFF',
  surfaceMuted: '#EAF2F3',
  border: '#DAE5E8',
  inputBorder: '#7C929C',
  text: '#0F2A33',
  textMuted: '#506975',
  primary: '#0C5468',
  onPrimary: '#FFFFFF',
  primarySurface: '#E1EFF2',
  heroSurface: '#093F4F',
  danger: '#C0262D',
  dangerSurface: '#FDECEC',
  warning: '#8A5300',
  warningSurface: '#FFF3DC',
  success: '#00715A',
  successSurface: '#E0F5EE',
  backdrop: 'rgba(10, 30, 38, 0.55)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0A171C',
  surface: '#12252C',
  surfaceMuted: '#1A323B',
  border: '#24404A',
  inputBorder: '#6B8792',
  text: '#E8F2F4',
  textMuted: '#9DB4BD',
  primary: '#7CD0E2',
  onPrimary: '#06262F',
  primarySurface: '#153843',
  heroSurface: '#123C49',
  danger: '#FF9A96',
  dangerSurface: '#3B1719',
  warning: '#FFC46B',
  warningSurface: '#382A0E',
  success: '#6FDDBB',
  successSurface: '#0F332A',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

/** A foreground and a background that are legible together. `hero` is for a dark background. */
export const toneColors = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primarySurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  solid: { foreground: 'onPrimary', background: 'primary' },
  hero: { foreground: 'onHero', background: 'heroOverlay' },
  emergency: { foreground: 'onEmergency', background: 'emergency' },
  camera: { foreground: 'onHero', background: 'cameraOverlay' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof toneColors;
