import { StyleSheet } from 'react-native'
import { type Theme, useTheme } from './theme'

/** Gives a hook for styles that depend on the theme. Each theme's sheet is built once. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>
): () => Styles {
  const sheets = new WeakMap<Theme, Styles>()
  function sheetFor(theme: Theme): Styles {
    const sheet = sheets.get(theme) ?? StyleSheet.create<Styles>(build(theme))
    sheets.set(theme, sheet)
    return sheet
  }
  return function useStyles() {
    return sheetFor(useTheme())
  }
}
