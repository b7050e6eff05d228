/** Units by how they behave. A unit has the same name in every language, so it translates by table. */
export const UNITS = {
  metric: ['mg', 'g', 'kg', 'ml', 'cl', 'dl'],
  exact: [
    'litre',
    'teaspoon',
    'dessertspoon',
    'tablespoon',
    'cup',
    'ounce',
    'fluidOunce',
    'pound',
    'pint',
    'quart',
    'gallon',
  ],
  pack: ['can', 'jar', 'packet', 'bottle', 'box', 'bag', 'tub', 'bar'],
  /** The cook's own measures. */
  loose: [
    'spoon',
    'glass',
    'bowl',
    'ladle',
    'pinch',
    'handful',
    'splash',
    'drizzle',
    'knob',
    'drop',
    'clove',
    'sprig',
    'stalk',
    'stick',
    'head',
    'bunch',
    'dozen',
  ],
  /** Measures in "2 slices of bread", shapes in "cut into 2 slices". */
  cut: ['piece', 'slice', 'cube', 'sheet'],
  time: ['second', 'minute', 'hour', 'day', 'week', 'month'],
  heat: ['degree'],
  size: ['inch', 'cm', 'mm', 'percent'],
} as const

export type UnitKind = keyof typeof UNITS
export type UnitName = (typeof UNITS)[UnitKind][number]

/**
 * How one language speaks of amounts. Lists are separated by commas. A noun is `singular/plural`,
 * where `/-s` adds an ending. A unit's first noun is the one that translations use.
 */
export type KitchenWords = {
  /** Every way to say a whole number. */
  spell(value: number): string[]
  /** Whether a noun is plural after this number. */
  isPlural(value: number): boolean
  units: Partial<Record<UnitName, string>>
  /** Foods that are counted, so that "1 egg" doubles to "2 eggs". */
  countables: string
  /** The two that a list writes come first. */
  articles: string
  /** The word for 1, where it differs from the article. */
  ones: string
  /** Said for two, and kept as said: "a couple of". */
  pairs: string
  /** Words for one part, by denominator. */
  parts: Record<number, string>
  /** Parts that may also be a place in a row: "a third egg". */
  ordinals: string
  /** Set phrases for an amount, such as "anderthalb". */
  fractions: Record<string, string>
  /** Units that are written as one letter, whose case tells them apart. */
  initials?: Record<string, string>
  /** "Another cup", and its form with a figure, where `#` is the measure. */
  another: [said: string, written: string]
  /** May stand between a number and its noun. */
  sizes: string
  and: string
  of: string
  not: string
  /** Joins the ends of a range. */
  to: string
  between: string
  zero: string
  point: string
  /** Before "half" where it is a cut and no amount. */
  into: string
  /** After "half" where it is a share of something else: "half the sugar". */
  the: string
  /** Before a number that is a setting. */
  settings: string
  /** A measure beside one of these is its size, and a food before one only names it. */
  equipment: string
  /** After an amount that holds for each piece, whatever the batch. */
  perPiece: string
}
