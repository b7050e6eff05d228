import { clockTime, type Mark } from '@hearleaf/contracts'
import Mic from 'lucide-react-native/icons/mic'
import Pause from 'lucide-react-native/icons/pause'
import Square from 'lucide-react-native/icons/square'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { Inline, Stack } from '@/components/Layout'
import { useToast } from '@/components/overlays/useToast'
import { Text } from '@/components/Text'
import { useAccount } from '@/features/account/hooks/useAccount'
import type { LocalNote } from '@/features/notes/store/local-note'
import { MARK_ICONS } from '@/features/notes/utils/marks'
import { SPACE } from '@/theme/metrics'
import { useRecording } from '../hooks/useRecording'
import { LevelMeter } from './LevelMeter'
import { PhaseLabel } from './PhaseLabel'

const MEETING_MARKS = ['decision', 'action'] as const

/** What the floating card holds while a note is being recorded. */
export function RecordingControls({ note }: { note: LocalNote }): ReactNode {
  const { t } = useTranslation()
  const toast = useToast()
  const { recorder, services } = useAccount()
  const phase = useRecording('phase')
  const isSaving = phase === 'saving'

  function mark(kind: Mark['kind']): void {
    const time = clockTime(recorder.current?.positionMs ?? 0)
    services.system.vibrate('tap')
    recorder.mark(kind).then(() => toast.show(t(`recording.marked.${kind}`, { time })), toast.error)
  }

  return (
    <>
      <Readout />
      {note.docType === 'meeting' && (
        <Inline wrap>
          {MEETING_MARKS.map((kind) => (
            <Button
              key={kind}
              grow
              kind="soft"
              icon={MARK_ICONS[kind]}
              label={t(`notes.mark.${kind}`)}
              disabled={isSaving}
              onPress={() => mark(kind)}
            />
          ))}
        </Inline>
      )}
      <Inline wrap align="stretch">
        <IconButton
          kind="neutral"
          icon={MARK_ICONS.bookmark}
          label={t('notes.mark.bookmark')}
          disabled={isSaving}
          onPress={() => mark('bookmark')}
        />
        <Button
          grow
          kind={phase === 'paused' ? 'primary' : 'neutral'}
          icon={phase === 'paused' ? Mic : Pause}
          label={t(phase === 'paused' ? 'recording.resume' : 'recording.pause')}
          disabled={isSaving}
          onPress={() => void (phase === 'paused' ? recorder.resume() : recorder.current?.pause())}
        />
        <Button
          grow
          kind="danger"
          icon={Square}
          filledIcon
          label={t('recording.stop')}
          busy={isSaving}
          onPress={() => void recorder.stop()}
        />
      </Inline>
    </>
  )
}

function Readout(): ReactNode {
  const { t } = useTranslation()
  const view = useStore(useAccount().recorder.store)
  if (!view) return null
  const { phase, positionMs, levels } = view
  const isSettled = phase === 'recording' || phase === 'paused'
  return (
    <Stack gap="none" style={styles.readout}>
      <PhaseLabel
        phase={phase}
        text={t(isSettled ? `recording.savedPhase.${phase}` : `recording.phase.${phase}`)}
      />
      <Inline justify="space-between" wrap>
        <Text variant="timer" role="timer">
          {clockTime(positionMs)}
        </Text>
        <LevelMeter levels={levels} isLive={phase === 'recording'} />
      </Inline>
    </Stack>
  )
}

const styles = StyleSheet.create({ readout: { paddingHorizontal: SPACE.sm, paddingTop: SPACE.xs } })
