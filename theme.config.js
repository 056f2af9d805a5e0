/** The only source of colours. Each name is also a class: `bg-card`, `border-field`, `text-error-text`. */
const colors = {
  primary: { light: '#4A7C59', dark: '#6AAF80' },
  'on-primary': { light: '#FFFFFF', dark: '#0D1B2A' },
  'primary-text': { light: '#3B6648', dark: '#6AAF80' },
  'primary-tint': { light: '#EEF5E8', dark: '#1C2E42' },
  accent: { light: '#8FBF6A', dark: '#A8D485' },
  page: { light: '#F8FAF7', dark: '#0D1B2A' },
  card: { light: '#FFFFFF', dark: '#152233' },
  raised: { light: '#FFFFFF', dark: '#1C2E42' },
  tinted: { light: '#EEF5E8', dark: '#162030' },
  ink: { light: '#111827', dark: '#EEF2F0' },
  muted: { light: '#5B6470', dark: '#8FA3A0' },
  border: { light: '#E5EDE8', dark: '#243547' },
  field: { light: '#7C8A82', dark: '#66798C' },
  success: { light: '#22C55E', dark: '#4ADE80' },
  'success-text': { light: '#166534', dark: '#4ADE80' },
  'success-tint': { light: '#E4F8EB', dark: '#1B393C' },
  warning: { light: '#F59E0B', dark: '#FBBF24' },
  'warning-text': { light: '#92400E', dark: '#FBBF24' },
  'warning-tint': { light: '#FEF3E2', dark: '#313531' },
  error: { light: '#EF4444', dark: '#F87171' },
  'error-text': { light: '#B91C1C', dark: '#F87171' },
  'error-tint': { light: '#FDE9E9', dark: '#302B3A' },
  scrim: { light: '#0D1B2A73', dark: '#00000099' },
};

/** The same in light and dark: the sign-in backdrop, and paper such as a QR code or a receipt. */
const fixedColors = {
  'forest-top': '#1A3A28',
  'forest-bottom': '#4A7C59',
  lime: '#A8D485',
  glass: '#FFFFFF26',
  white: '#FFFFFF',
  black: '#000000',
  transparent: 'transparent',
};

/** Tell services apart on an appointment's left stripe. */
const stripes = ['#4A7C59', '#2563EB', '#7C3AED', '#0E9AA7', '#DB2777', '#D97706'];

module.exports = { colors, fixedColors, stripes };
