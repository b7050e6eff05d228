import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { useNoteActions } from '@/features/notes/hooks/useNoteActions'
import { useNoteTitle } from '@/features/notes/hooks/useNotes'
import { useFormat } from '@/i18n/useFormat'
import { useReading } from '../hooks/useReading'

export function NoteHeading(): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const actions = useNoteActions()
  const { note } = useReading()
  return (
    <Touchable
      accessibilityHint={t('notes.rename')}
      onPress={() => void actions.rename(note)}
      style={styles.heading}
    >
      <Text
        variant="title"
        numberOfLines={2}
        lang={note.title ? note.sourceLang : undefined}
        style={styles.line}
      >
        {useNoteTitle(note)}
      </Text>
      <Text variant="caption" tone="muted" style={styles.line}>
        {format.facts(
          t(`notes.type.${note.docType}`),
          format.dayAndTime(note.createdAt),
          note.durationMs > 0 && format.duration(note.durationMs)
        )}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start', paddingBottom: 2 },
  line: { maxWidth: '100%' },
})
