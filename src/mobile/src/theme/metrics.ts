export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const
export const GUTTER = SPACE.lg
export const RADIUS = { sm: 8, md: 12, lg: 16, pill: 999 } as const

/** The least height and width of anything that can be tapped. */
export const TARGET = 48

export const MAX_TEXT_SCALE = 2

export const WEIGHTS = { regular: '400', medium: '500', bold: '600' } as const

export const TYPE = {
  timer: { size: 32, line: 40, weight: 'bold' },
  display: { size: 28, line: 34, weight: 'bold' },
  title: { size: 22, line: 28, weight: 'bold' },
  heading: { size: 18, line: 24, weight: 'bold' },
  transcript: { size: 17, line: 25, weight: 'regular' },
  body: { size: 16, line: 22, weight: 'regular' },
  caption: { size: 14, line: 20, weight: 'regular' },
  /** Times beside a line, and badges. */
  small: { size: 13, line: 18, weight: 'bold' },
} as const

export type TextVariant = keyof typeof TYPE
