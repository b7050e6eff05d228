import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native'
import type { ReactNode, Ref } from 'react'
import { Platform, View } from 'react-native'
import { GUTTER, SPACE } from '@/theme/metrics'

export type ListRef = LegendListRef

export type ListProps<Item> = Omit<LegendListProps<Item>, 'children' | 'renderItem'> & {
  ref?: Ref<ListRef>
  renderItem(row: { item: Item; index: number }): ReactNode
}

const KEYBOARD = Platform.select({
  native: { keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag' } as const,
})
const FILL = { flex: 1, minHeight: 0 }
const GUTTERS = { paddingLeft: GUTTER, paddingRight: GUTTER, paddingBottom: SPACE.lg }

/**
 * A list of any length, with rows of any height, which draws only what is in view. A row is drawn
 * again only when its item or `extraData` changes.
 */
export function List<Item>({ renderItem, ...props }: ListProps<Item>): ReactNode {
  return (
    <LegendList
      tabIndex={0}
      recycleItems={false}
      style={FILL}
      contentContainerStyle={GUTTERS}
      {...KEYBOARD}
      {...props}
      renderItem={(row) => <View>{renderItem(row)}</View>}
    />
  )
}
