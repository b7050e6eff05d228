import ArrowDown from 'lucide-react-native/icons/arrow-down'
import { type ReactNode, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { makeStyles } from '@/theme/make-styles'
import { RADIUS, SPACE } from '@/theme/metrics'
import { Button } from './Button'
import { List, type ListProps, type ListRef } from './List'

/** Follows the newest row until the reader scrolls up, and then offers the way back. */
export function LiveList<Item>(props: ListProps<Item>): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const list = useRef<ListRef>(null)
  const [following, setFollowing] = useState(true)

  useEffect(() => list.current?.getState().listen('isFollowingEnd', setFollowing), [])

  return (
    <View style={styles.frame}>
      <List
        {...props}
        ref={list}
        initialScrollAtEnd
        maintainScrollAtEnd
        maintainVisibleContentPosition
      />
      {!following && (
        <Button
          icon={ArrowDown}
          label={t('common.jumpToLatest')}
          onPress={() => void list.current?.scrollToEnd({ animated: false })}
          style={styles.jump}
        />
      )}
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1 },
  jump: {
    position: 'absolute',
    bottom: SPACE.md,
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
    boxShadow: `0 2px 12px ${colors.shadow}`,
  },
}))
