import { directionOf, type Lang } from '@hearleaf/contracts'
import { createContext, use } from 'react'
import { MAX_TEXT_SCALE } from './metrics'
import { type Palette, PALETTES } from './palettes'

const ROOMY_SCALE = 1.3

export type Theme = {
  colors: Palette
  dark: boolean
  /** What every text size is multiplied by, from 1 to 2. */
  scale: number
  /** With text this large, controls and ornaments make way for the words. */
  isCramped: boolean
  /** The interface's language and its direction. */
  lang: Lang
  direction: 'ltr' | 'rtl'
}

type Choices = { dark: boolean; highContrast: boolean; scale: number; lang: Lang }

export function createTheme({ dark, highContrast, scale, lang }: Choices): Theme {
  return {
    colors: PALETTES[dark ? 'dark' : 'light'][highContrast ? 'high' : 'normal'],
    dark,
    scale: Math.min(scale, MAX_TEXT_SCALE),
    isCramped: scale > ROOMY_SCALE,
    lang,
    direction: directionOf(lang),
  }
}

export const ThemeContext = createContext<Theme | null>(null)

export function useTheme(): Theme {
  const theme = use(ThemeContext)
  if (!theme) throw new Error('useTheme is used outside App')
  return theme
}
