import { clockTime, type Mark } from '@hearleaf/contracts'
import type { LucideIcon } from 'lucide-react-native'
import Mic from 'lucide-react-native/icons/mic'
import Pause from 'lucide-react-native/icons/pause'
import Square from 'lucide-react-native/icons/square'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button, type ButtonProps } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { Inline } from '@/components/Layout'
import { useToast } from '@/components/overlays/useToast'
import { useAccount } from '@/features/account/hooks/useAccount'
import type { LocalNote } from '@/features/notes/store/local-note'
import { MARK_ICONS } from '@/features/notes/utils/marks'
import { SPACE } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'
import { useRecording } from '../hooks/useRecording'
import { Readout } from './Readout'

type ControlProps = ButtonProps & { icon: LucideIcon }

/** What the floating card holds while a note is being recorded. */
export function RecordingControls({ note }: { note: LocalNote }): ReactNode {
  const { t } = useTranslation()
  const toast = useToast()
  const { recorder, services } = useAccount()
  const phase = useRecording('phase')
  const { isCramped } = useTheme()
  const isSaving = phase === 'saving'

  function mark(kind: Mark['kind']): void {
    const time = clockTime(recorder.current?.positionMs ?? 0)
    services.system.vibrate('tap')
    recorder.mark(kind).then(() => toast.show(t(`recording.marked.${kind}`, { time })), toast.error)
  }
  const marking = (kind: Mark['kind']): ControlProps => ({
    icon: MARK_ICONS[kind],
    label: t(`notes.mark.${kind}`),
    disabled: isSaving,
    onPress: () => mark(kind),
  })
  const meetingMarks = note.docType === 'meeting' && (
    <>
      <Control kind="soft" {...marking('decision')} />
      <Control kind="soft" {...marking('action')} />
    </>
  )

  return (
    <>
      <Readout note={note} />
      {!isCramped && meetingMarks && <Inline wrap>{meetingMarks}</Inline>}
      <Inline wrap align="stretch">
        <IconButton kind="neutral" {...marking('bookmark')} />
        {isCramped && meetingMarks}
        {phase === 'paused' ? (
          <Control
            kind="primary"
            icon={Mic}
            label={t('recording.resume')}
            onPress={() => void recorder.resume()}
          />
        ) : (
          <Control
            kind="neutral"
            icon={Pause}
            label={t('recording.pause')}
            disabled={isSaving}
            onPress={() => void recorder.current?.pause()}
          />
        )}
        <Control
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

function Control({ filledIcon, ...props }: ControlProps): ReactNode {
  if (useTheme().isCramped) return <IconButton {...props} filled={filledIcon} style={styles.grow} />
  return <Button {...props} filledIcon={filledIcon} style={styles.grow} />
}

const styles = StyleSheet.create({ grow: { flexGrow: 1, paddingHorizontal: SPACE.sm } })
