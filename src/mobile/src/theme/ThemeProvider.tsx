import type { Preferences } from '@hearleaf/contracts'
import { type ReactNode, useMemo } from 'react'
import { useColorScheme, useWindowDimensions } from 'react-native'
import { createTheme, ThemeContext } from './theme'

type Props = {
  preferences: Pick<Preferences, 'uiLang' | 'textScale' | 'highContrast'>
  children: ReactNode
}

export function ThemeProvider({ preferences, children }: Props): ReactNode {
  const { uiLang: lang, textScale, highContrast } = preferences
  const dark = useColorScheme() === 'dark'
  const scale = textScale * Math.max(1, useWindowDimensions().fontScale)
  const theme = useMemo(
    () => createTheme({ dark, highContrast, scale, lang }),
    [dark, highContrast, scale, lang]
  )
  return <ThemeContext value={theme}>{children}</ThemeContext>
}
