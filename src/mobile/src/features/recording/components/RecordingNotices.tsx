import { useNavigation } from '@react-navigation/native'
import type { LucideIcon } from 'lucide-react-native'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import Timer from 'lucide-react-native/icons/timer'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { useToast } from '@/components/overlays/useToast'
import { useAccount } from '@/features/account/hooks/useAccount'
import { useNoteList, useNoteTitle } from '@/features/notes/hooks/useNotes'
import type { LocalNote } from '@/features/notes/store/local-note'
import type { EarlyEnd } from '@/features/notes/store/notes.table'
import { useFormat } from '@/i18n/useFormat'

const ICONS: Record<EarlyEnd, LucideIcon> = {
  crash: LifeBuoy,
  disk_full: HardDrive,
  too_long: Timer,
}

export function RecordingNotices(): ReactNode {
  const ended = useNoteList().filter((note) => note.earlyEnd)
  return ended.map((note) => <EarlyEndBanner key={note.id} note={note} />)
}

/** Says why a recording ended without a tap on Stop, until it is dismissed. */
export function EarlyEndBanner({ note }: { note: LocalNote }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const toast = useToast()
  const { editor } = useAccount()
  const title = useNoteTitle(note)
  const length = useFormat().duration(note.durationMs)
  const { earlyEnd } = note
  if (!earlyEnd) return null

  const dismiss = (): void => void editor.dismissEarlyEnd(note.id).catch(toast.error)
  const startAnother = {
    label: t('recording.startAnother'),
    onPress(): void {
      dismiss()
      navigation.navigate('Transcribe')
    },
  }
  return (
    <Banner
      icon={ICONS[earlyEnd]}
      title={t(`recording.earlyEnd.${earlyEnd}.title`)}
      message={t(`recording.earlyEnd.${earlyEnd}.message`, { title, length })}
      action={earlyEnd === 'too_long' ? startAnother : undefined}
      onDismiss={dismiss}
    />
  )
}
