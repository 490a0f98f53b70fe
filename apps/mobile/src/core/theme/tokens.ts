export const space = {
  none: 0,
  xs: 4,
  s: 8,
  m: 12,
  l: 14,
  xl: 24,
  xxl: 32,
} as const;

export const radius = {
  block: 12,
  control: 14,
  card: 20,
  sheet: 30,
  round: 999,
} as const;

/** Font size and line height. */
export const typeScale = {
  display: [34, 41],
  headline: [28, 34],
  title: [22, 28],
  body: [17, 22],
  detail: [15, 20],
  caption: [13, 18],
  mapLabel: [11.5, 14],
} as const;

export const TOUCH_SIZE = 44;

export const pressFade = { opacity: 0.6, durationMs: 200 } as const;

/** A column of content grows no wider, on tablets and desktops. */
export const COLUMN_WIDTH = 640;

const light = {
  background: '#FFFFFF',
  card: '#F3F2F8',
  /** A control that stands out from a card, and dialogs. */
  raised: '#FFFFFF',
  hairline: '#00000014',
  outline: '#8E8E96',
  scrim: '#00000066',
  text: '#111111',
  muted: '#62626A',
  link: '#0B62D6',
  brand: '#53C46C',
  brandTint: '#DFF3E3',
  accent: '#00754F',
  onAccent: '#FFFFFF',
  late: '#9A5700',
  lateTint: '#FFF3DC',
  danger: '#B20C00',
  highlight: '#FFD21E',
  onHighlight: '#111111',
  blue: '#1565D8',
  purple: '#8E24AA',
  magenta: '#C2379B',
  indigo: '#303F9F',
  cyan: '#00879E',
  violet: '#7E6BE8',
  slate: '#546E7A',

  land: '#F7F6F1',
  water: '#C5E1E8',
  onWater: '#2C5C69',
  /** How soon a station can be reached, in minutes. */
  within15: '#27B36A',
  within30: '#AEDB4B',
  within60: '#FFD43B',
  within120: '#F7863A',
  beyondReach: '#E4E3E8',
  onReach: '#111111',
};

export type Colors = typeof light;

export type ColorName = keyof Colors;

const dark: Colors = {
  background: '#0F1012',
  card: '#1C1D22',
  raised: '#2C2D34',
  hairline: '#FFFFFF1F',
  outline: '#74747E',
  scrim: '#000000A6',
  text: '#F4F4F6',
  muted: '#A9A9B3',
  link: '#7DB5FF',
  brand: '#53C46C',
  brandTint: '#14301D',
  accent: '#62D27B',
  onAccent: '#06210F',
  late: '#FFB95A',
  lateTint: '#33250E',
  danger: '#FF8F85',
  highlight: '#FFD21E',
  onHighlight: '#111111',
  blue: '#5AA7FF',
  purple: '#D283EE',
  magenta: '#F58AD3',
  indigo: '#7C89F5',
  cyan: '#46CDE3',
  violet: '#C0B4FF',
  slate: '#9DB2BD',

  land: '#191B20',
  water: '#1B3A48',
  onWater: '#9CC9D8',
  within15: '#27B36A',
  within30: '#AEDB4B',
  within60: '#FFD43B',
  within120: '#F7863A',
  beyondReach: '#85858F',
  onReach: '#111111',
};

export const palettes = { light, dark };

/** A wash of a colour, for the ground behind an icon in it. */
export function tint(color: string): string {
  return `${color}24`;
}
