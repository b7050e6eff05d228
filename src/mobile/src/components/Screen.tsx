import { useIsFocused } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { FloatingCard } from './FloatingCard'
import { Header, type HeaderProps } from './Header'
import { Toast } from './overlays/Toast'
import { Scroll } from './Scroll'
import { useBottomInset } from './useBottomInset'

type Props = HeaderProps & {
  /** False for content that scrolls by itself. It then fills the screen, and keeps its own gutters. */
  scroll?: boolean
  /** What goes into the floating card. */
  footer?: ReactNode
  children: ReactNode
}

export function Screen({ scroll = true, footer, children, ...header }: Props): ReactNode {
  const paddingBottom = useBottomInset()
  const focused = useIsFocused()
  return (
    <View style={[styles.fill, { paddingBottom }]}>
      <Header {...header} />
      <View style={styles.fill}>
        {scroll ? <Scroll>{children}</Scroll> : children}
        {focused && <Toast place="screen" />}
      </View>
      {footer ? <FloatingCard>{footer}</FloatingCard> : null}
    </View>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
