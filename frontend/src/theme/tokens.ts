export const colors = {
  transparent: 'transparent',
  primary: '#047857',
  'primary-pressed': '#065f46',
  accent: '#10b981',
  tint: '#ecfdf5',
  'tint-border': '#a7f3d0',
  page: '#f8fafc',
  card: '#ffffff',
  key: '#eef2f7',
  hairline: '#e2e8f0',
  outline: '#8592a6',
  ink: '#1e293b',
  muted: '#64748b',
  'muted-strong': '#475569',
  warning: '#92400e',
  'warning-ground': '#fef3c7',
  error: '#b91c1c',
  'error-ground': '#fef2f2',
  info: '#075985',
  'info-ground': '#e0f2fe',
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/** Size and line height. */
export const textSizes = {
  hero: [48, 56],
  display: [32, 38],
  greeting: [24, 30],
  title: [20, 26],
  section: [18, 24],
  body: [16, 22],
  label: [14, 20],
  caption: [12, 16],
} as const;

export const radii = { input: 8, button: 12, card: 16, full: 999 } as const;
