import AudioLines from 'lucide-react-native/icons/audio-lines'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { EmptyState } from '@/components/EmptyState'
import { LiveList } from '@/components/LiveList'
import { Scroll } from '@/components/Scroll'
import { TranscriptRow } from '@/features/notes/components/TranscriptRow'
import { useNoteStatus } from '@/features/notes/hooks/useNoteStatus'
import { useNoteTranslation } from '@/features/notes/hooks/useNoteTranslation'
import { keyOfLine, type TranscriptLine, useTranscript } from '@/features/notes/hooks/useTranscript'
import type { LocalNote } from '@/features/notes/store/local-note'
import { SPACE } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'
import { useLiveTranslation } from '../hooks/useLiveTranslation'
import { RecordingBanners } from './RecordingBanners'
import { NoteSetupControls } from './SetupControls'

/** The body of Transcribe while a note is being recorded. */
export function LiveNote({ note }: { note: LocalNote }): ReactNode {
  const { isCramped } = useTheme()
  return (
    <>
      <Scroll
        style={[styles.controls, isCramped && styles.tall]}
        contentContainerStyle={styles.controlsContent}
      >
        {!isCramped && <NoteSetupControls note={note} />}
        <RecordingBanners note={note} />
      </Scroll>
      <LiveText note={note} />
    </>
  )
}

function LiveText({ note }: { note: LocalNote }): ReactNode {
  const { t } = useTranslation()
  const transcript = useTranscript(note)
  const translation = useLiveTranslation(note)
  const isKeepingUp = useNoteStatus(note).kind === 'live'
  const failed = useNoteTranslation(note)?.failed ?? []
  const { sourceLang, targetLang } = note

  function untranslated(line: TranscriptLine): 'pending' | 'failed' | undefined {
    if (translation === 'off' || !line.final) return undefined
    if (failed.includes(line.index)) return 'failed'
    return translation === 'running' ? 'pending' : undefined
  }

  if (!transcript?.lines.length) {
    return (
      <Scroll>
        <EmptyState
          icon={AudioLines}
          title={t(note.rawCleared ? 'recording.empty.cleared' : 'detail.empty.waiting.title')}
          message={t(isKeepingUp ? 'recording.empty.live' : 'recording.empty.later')}
        />
      </Scroll>
    )
  }
  return (
    <LiveList
      data={transcript.lines}
      extraData={[sourceLang, targetLang, translation, ...failed].join()}
      keyExtractor={keyOfLine}
      estimatedItemSize={84}
      renderItem={({ item }) => (
        <TranscriptRow
          line={item}
          lang={sourceLang}
          translationLang={translation === 'off' ? undefined : targetLang}
          untranslated={untranslated(item)}
        />
      )}
    />
  )
}

const styles = StyleSheet.create({
  // Many banners scroll by themselves, and leave the transcript its share.
  controls: { flexGrow: 0, flexShrink: 0, maxHeight: '55%' },
  tall: { maxHeight: '80%' },
  controlsContent: { gap: SPACE.sm, paddingTop: 0, paddingBottom: SPACE.xs },
})
