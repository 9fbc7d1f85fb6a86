/** Every colour of the product. Tailwind, the SVG art and the web pages all read this file. */
export const colors = {
  accent: { DEFAULT: '#3C3489', mid: '#534AB7', tint: '#EEEDFE', disabled: '#C4C2E8' },
  page: '#F1F5F9',
  surface: '#FFFFFF',
  tile: '#F5F5F5',
  field: '#F9FAFB',
  strong: '#111827',
  label: '#374151',
  quiet: '#666666',
  border: '#E0E0E0',
  divider: '#F3F4F6',
  danger: '#DC2626',
  shade: '#000000',
  dot: { on: '#1D9E75' },
  green: { fill: '#EAF3DE', ink: '#27500A' },
  amber: { fill: '#FAEEDA', ink: '#633806' },
  red: { fill: '#FCEBEB', ink: '#791F1F' },
  blue: { fill: '#E6F1FB', ink: '#0C447C' },
  purple: { fill: '#EEEDFE', ink: '#3C3489' },
  teal: { fill: '#E1F5EE', ink: '#085041' },
  pink: { fill: '#FBEAF0', ink: '#72243E' },
} as const;

/** For drawings only: the mascot, the wheel, the draw and the stamps. */
export const art = {
  line: '#4A2A14',
  meat: '#F6BE72',
  glaze: '#D9832E',
  shine: '#FFF3DA',
  blush: '#F2857A',
  bamboo: '#EBD3A0',
  leek: '#A9D173',
  leekDeep: '#5E9B3A',
  vermilion: '#D33B2A',
  flame: '#FF9A4D',
  gold: '#F5C445',
  goldDeep: '#C98F14',
  silver: '#CBD3DF',
  night: '#26215C',
  lilac: '#CECBF6',
  mint: '#9FE1CB',
  sky: '#B5D4F4',
  rose: '#F4C0D1',
} as const;

/** A pastel fill with dark text of the same hue. */
export type Tone = 'green' | 'amber' | 'red' | 'blue' | 'purple' | 'teal' | 'pink';

export const radii = {
  skeleton: 6,
  field: 8,
  button: 10,
  card: 12,
  list: 15,
  dialog: 16,
  pill: 20,
  sheet: 24,
} as const;

export const TOUCH_TARGET = 44;
