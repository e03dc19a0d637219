/** Colours for controls drawn over the camera, a 3D scene or a picture; the same in both schemes. */
const overlayColors = {
  overlay: 'rgba(15, 23, 42, 0.78)',
  overlayControl: 'rgba(255, 255, 255, 0.16)',
  onOverlay: '#FFFFFF',
  onOverlaySecondary: '#CBD5E1',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  mediaBackground: '#000000',
  recording: '#FF3B30',
  /** Floor plans are images with a white ground. */
  planBackground: '#FFFFFF',
  transparent: 'transparent',
};

export const lightColors = {
  ...overlayColors,
  background: '#F2F2F7',
  surface: '#FFFFFF',
  surfaceMuted: '#E7E9F0',
  surfaceRaised: '#FFFFFF',
  border: '#E2E8F0',
  outline: '#8491A5',
  text: '#0F172A',
  textSecondary: '#475569',
  placeholder: '#64748B',
  accent: '#2563EB',
  onAccent: '#FFFFFF',
  accentTint: '#DBEAFE',
  /** `accent` reaches only 4.2:1 on `accentTint`. */
  onAccentTint: '#1D4ED8',
  success: '#166534',
  successTint: '#DCFCE7',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  /** For graphics only: its contrast is too low for text. */
  sun: '#F59E0B',
  favorite: '#E11D48',
};

export type ThemeColors = typeof lightColors;
export type ColorName = keyof ThemeColors;

export const darkColors: ThemeColors = {
  ...overlayColors,
  background: '#111113',
  surface: '#1C1C1F',
  surfaceMuted: '#2A2A2E',
  surfaceRaised: '#48484E',
  border: '#38383A',
  outline: '#77777D',
  text: '#FFFFFF',
  textSecondary: '#C7C7CC',
  placeholder: '#98989F',
  accent: '#409CFF',
  onAccent: '#06152B',
  accentTint: 'rgba(64, 156, 255, 0.14)',
  onAccentTint: '#6DB4FF',
  success: '#4ADE80',
  successTint: 'rgba(74, 222, 128, 0.14)',
  warning: '#FFC24D',
  warningTint: 'rgba(255, 159, 10, 0.16)',
  danger: '#FF7B72',
  dangerTint: 'rgba(255, 69, 58, 0.16)',
  sun: '#FF9F0A',
  favorite: '#FB7185',
};

/** Foreground and background of each status colour. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  accent: { foreground: 'onAccentTint', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  overlay: { foreground: 'onOverlay', background: 'overlay' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 40 } as const;
export const radii = { sm: 10, md: 16, lg: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;

export const typography = {
  largeTitle: { fontFamily: 'Inter_800ExtraBold', fontSize: 34, lineHeight: 41, letterSpacing: -0.8 },
  title: { fontFamily: 'Inter_700Bold', fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: 'Inter_700Bold', fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  subheading: { fontFamily: 'Inter_600SemiBold', fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 23 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter_500Medium', fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: 'Inter_600SemiBold', fontSize: 11, lineHeight: 14 },
} as const;

export const shadows = {
  card: { boxShadow: '0 2px 12px rgba(15, 23, 42, 0.06)' },
  floating: { boxShadow: '0 6px 24px rgba(15, 23, 42, 0.18)' },
} as const;
