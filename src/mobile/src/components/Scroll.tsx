import type { ReactNode, Ref } from 'react'
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native'
import { GUTTER, SPACE } from '@/theme/metrics'

type Props = ScrollViewProps & { ref?: Ref<ScrollView> }

/** A scrolling column within the gutters, whose buttons work while the keyboard is open. */
export function Scroll({ contentContainerStyle, ...props }: Props): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      {...props}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  )
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACE.lg,
    paddingHorizontal: GUTTER,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.lg,
  },
})
