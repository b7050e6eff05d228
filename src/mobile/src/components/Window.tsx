import type { ReactNode } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { Palette } from '@/theme/palettes'
import { useTheme } from '@/theme/theme'
import { languageProps } from '@/theme/typography'

type Props = { ground: keyof Palette; children: ReactNode }

/**
 * The root of the app, and of its overlays. It clears the status bar and the keyboard, and sets the
 * direction itself, since I18nManager would need a restart, and a restart would end a recording.
 */
export function Window({ ground, children }: Props): ReactNode {
  const { colors, direction, lang } = useTheme()
  const { top, left, right } = useSafeAreaInsets()
  const margins = { marginTop: top, marginHorizontal: Math.max(left, right) }
  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors[ground] }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View {...languageProps(lang)} style={[styles.fill, margins, { direction }]}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
