import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import { type ReactNode, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { FloatingButton } from '@/components/FloatingButton'
import { Stack } from '@/components/Layout'
import { List, type ListRef } from '@/components/List'
import { GUTTER, SPACE } from '@/theme/metrics'
import { useFollowing } from '../hooks/useFollowing'
import { useReading } from '../hooks/useReading'
import { PassageRow } from './PassageRow'
import { ROW_INSET } from './RowFrame'

const MARGIN = GUTTER - ROW_INSET
const MARGINS = { paddingLeft: MARGIN, paddingRight: MARGIN, paddingBottom: SPACE.xl }

export function PassageList({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation()
  const { passages, places, pageKey, player } = useReading()
  const list = useRef<ListRef>(null)
  const following = useFollowing(list)

  return (
    <Stack fill>
      <List
        ref={list}
        data={passages}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        estimatedItemSize={56}
        contentContainerStyle={MARGINS}
        initialScrollIndex={following.start}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        renderItem={({ item }) => <PassageRow passage={item} />}
        onReady={following.onStarted}
        onUserScroll={following.leave}
        onFirstVisibleItemChanged={({ key }) =>
          places.set(pageKey, { key, cues: player.store.getState().cues })
        }
      />
      {following.hasLeft && (
        <FloatingButton icon={LocateFixed} label={t('detail.follow')} onPress={following.resume} />
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  header: {
    gap: SPACE.sm,
    paddingHorizontal: ROW_INSET,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
  },
})
