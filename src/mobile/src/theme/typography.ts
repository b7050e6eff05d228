import { directionOf, type Lang } from '@hearleaf/contracts'
import { Platform, type TextStyle } from 'react-native'
import { type TextVariant, TYPE, WEIGHTS } from './metrics'

export function fontOf(variant: TextVariant, scale: number): TextStyle {
  const { size, line, weight } = TYPE[variant]
  // Text that is large already grows less, so that its words still fit on a line.
  const factor = size > TYPE.title.size ? Math.sqrt(scale) : scale
  return { fontSize: size * factor, lineHeight: line * factor, fontWeight: WEIGHTS[weight] }
}

/** On a phone, `left` means the start of the text's own layout direction. */
export function flowOf(lang: Lang): TextStyle {
  const direction = directionOf(lang)
  return { direction, writingDirection: direction, textAlign: Platform.select({ native: 'left' }) }
}

/** Tells screen readers, and a renderer that lays out by attribute, which language this is. */
export function languageProps(lang: Lang): {
  accessibilityLanguage: Lang
  lang: Lang
  dir: string
} {
  return { accessibilityLanguage: lang, lang, dir: directionOf(lang) }
}
