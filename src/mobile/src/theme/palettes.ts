const light = {
  page: '#FFFFFF',
  card: '#F5F8F7',
  /** Sheets, dialogs and the floating card. */
  raised: '#FFFFFF',
  neutral: '#E6EBE9',
  hairline: '#DFE5E2',
  track: '#DFE5E2',
  outline: '#C3CDC9',
  border: '#7C8A85',
  /** The edge of a filled shape, which only high contrast draws. */
  edge: 'transparent',
  strong: '#101A17',
  body: '#26332F',
  muted: '#55645F',
  accent: '#0B6B58',
  softAccent: '#DDF1EA',
  danger: '#C4212F',
  softDanger: '#FFE1DE',
  dangerInk: '#A8121F',
  softWaiting: '#FFF0DF',
  waiting: '#8A4300',
  /** Ink on `accent`, `danger` and `strong`. */
  inverse: '#FFFFFF',
  scrim: 'rgba(16, 26, 23, 0.45)',
  shadow: 'rgba(16, 26, 23, 0.1)',
}

export type Palette = typeof light

const dark: Palette = {
  page: '#0E1513',
  card: '#18221F',
  raised: '#131C19',
  neutral: '#24302C',
  hairline: '#2B3834',
  track: '#2B3834',
  outline: '#46554F',
  border: '#7C8A85',
  edge: 'transparent',
  strong: '#F2F7F5',
  body: '#D9E3DF',
  muted: '#A0B0AA',
  accent: '#62D2B5',
  softAccent: '#15352D',
  danger: '#FF8A85',
  softDanger: '#451A1C',
  dangerInk: '#FFB4AE',
  softWaiting: '#3A2710',
  waiting: '#FFC68A',
  inverse: '#0E1513',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.5)',
}

const lightHighContrast: Palette = {
  ...light,
  hairline: '#7C8A85',
  track: '#B4C0BB',
  outline: '#26332F',
  border: '#101A17',
  edge: '#26332F',
  strong: '#000000',
  body: '#000000',
  muted: '#33403C',
  accent: '#004B3C',
  danger: '#8A0A15',
  dangerInk: '#7A0610',
  waiting: '#602D00',
}

const darkHighContrast: Palette = {
  ...dark,
  page: '#000000',
  raised: '#000000',
  hairline: '#7C8A85',
  track: '#55645F',
  outline: '#D9E3DF',
  border: '#F2F7F5',
  edge: '#D9E3DF',
  strong: '#FFFFFF',
  body: '#FFFFFF',
  muted: '#CBD7D2',
  accent: '#8CF0D5',
  danger: '#FFB4AE',
  dangerInk: '#FFD0CC',
  waiting: '#FFD9AE',
  inverse: '#000000',
}

export const PALETTES = {
  light: { normal: light, high: lightHighContrast },
  dark: { normal: dark, high: darkHighContrast },
}

/** The colours that text and icons take. */
export type Tone = keyof Pick<
  Palette,
  'strong' | 'body' | 'muted' | 'accent' | 'danger' | 'dangerInk' | 'waiting' | 'inverse'
>

/** A quiet surface and the ink that goes on it. */
export const TINTS = {
  neutral: { surface: 'card', ink: 'body' },
  accent: { surface: 'softAccent', ink: 'accent' },
  waiting: { surface: 'softWaiting', ink: 'waiting' },
  danger: { surface: 'softDanger', ink: 'dangerInk' },
} as const satisfies Record<string, { surface: keyof Palette; ink: Tone }>

export type Tint = keyof typeof TINTS
