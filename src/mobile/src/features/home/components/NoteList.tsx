import NotebookText from 'lucide-react-native/icons/notebook-text'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { EmptyState, LoadingState } from '@/components/EmptyState'
import { Inline } from '@/components/Layout'
import { List } from '@/components/List'
import { Text } from '@/components/Text'
import { useIsFirstSyncPending, useNoteList, useTitleOf } from '@/features/notes/hooks/useNotes'
import { ReadScreenButton } from '@/features/voice/components/ReadScreenButton'
import { SPACE, TARGET } from '@/theme/metrics'
import { NoteRow } from './NoteRow'

export function NoteList({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation()
  const isSyncing = useIsFirstSyncPending()
  const notes = useNoteList()
  const titleOf = useTitleOf()
  return (
    <List
      data={notes}
      keyExtractor={(note) => note.id}
      estimatedItemSize={63}
      estimatedHeaderSize={320}
      maintainVisibleContentPosition={false}
      renderItem={({ item }) => <NoteRow note={item} />}
      ListHeaderComponent={
        <View>
          {header}
          <Inline justify="space-between" style={styles.heading}>
            <Text variant="heading">{t('home.notes')}</Text>
            {notes.length > 0 && <ReadScreenButton lines={() => notes.map(titleOf)} />}
          </Inline>
        </View>
      }
      ListEmptyComponent={
        isSyncing ? (
          <LoadingState />
        ) : (
          <EmptyState
            icon={NotebookText}
            title={t('home.noNotes')}
            message={t('home.noNotesHint')}
          />
        )
      }
    />
  )
}

const styles = StyleSheet.create({ heading: { minHeight: TARGET, marginEnd: -SPACE.md } })
