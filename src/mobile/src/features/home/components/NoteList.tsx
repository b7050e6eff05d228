import NotebookText from 'lucide-react-native/icons/notebook-text'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { EmptyState, LoadingState } from '@/components/EmptyState'
import { List } from '@/components/List'
import { Text } from '@/components/Text'
import { useIsFirstSyncPending, useNoteList } from '@/features/notes/hooks/useNotes'
import { NoteRow } from './NoteRow'

export function NoteList({ header }: { header: ReactNode }): ReactNode {
  const { t } = useTranslation()
  const isSyncing = useIsFirstSyncPending()
  return (
    <List
      data={useNoteList()}
      keyExtractor={(note) => note.id}
      estimatedItemSize={63}
      estimatedHeaderSize={320}
      maintainVisibleContentPosition={false}
      renderItem={({ item }) => <NoteRow note={item} />}
      ListHeaderComponent={
        <View>
          {header}
          <Text variant="heading">{t('home.notes')}</Text>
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
