import type { ReactNode } from 'react'
import { View } from 'react-native'
import { makeStyles } from '@/theme/make-styles'
import { SPACE } from '@/theme/metrics'
import { Text } from './Text'
import { Touchable } from './Touchable'

type Props<Value> = {
  tabs: readonly { value: Value; label: string }[]
  value: Value
  onChange(value: Value): void
}

export function Tabs<Value extends string>({ tabs, value, onChange }: Props<Value>): ReactNode {
  const styles = useStyles()
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map((tab) => {
        const selected = tab.value === value
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, { minWidth: `${90 / tabs.length}%` }, selected && styles.selected]}
          >
            <Text
              centered
              tone={selected ? 'accent' : 'muted'}
              weight={selected ? 'bold' : 'medium'}
            >
              {tab.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  tab: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
}))
