import ArrowDown from 'lucide-react-native/icons/arrow-down'
import { type ReactNode, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FloatingButton } from './FloatingButton'
import { Stack } from './Layout'
import { List, type ListProps, type ListRef } from './List'

/** Follows the newest row until the reader scrolls up, and then offers the way back. */
export function LiveList<Item>(props: ListProps<Item>): ReactNode {
  const { t } = useTranslation()
  const list = useRef<ListRef>(null)
  const [following, setFollowing] = useState(true)

  useEffect(() => list.current?.getState().listen('isFollowingEnd', setFollowing), [])

  return (
    <Stack fill>
      <List
        {...props}
        ref={list}
        initialScrollAtEnd
        maintainScrollAtEnd
        maintainVisibleContentPosition
      />
      {!following && (
        <FloatingButton
          icon={ArrowDown}
          label={t('common.jumpToLatest')}
          onPress={() => void list.current?.scrollToEnd({ animated: false })}
        />
      )}
    </Stack>
  )
}
