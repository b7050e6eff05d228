import CircleStop from 'lucide-react-native/icons/circle-stop'
import Volume2 from 'lucide-react-native/icons/volume-2'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { IconButton } from '@/components/IconButton'
import type { Speaker } from '../store/speaker'

type Props = { speaker: Speaker; disabled?: boolean; onRead(): void }

/** Turns into a stop button while its speaker reads. */
export function ReadAloudButton({ speaker, disabled, onRead }: Props): ReactNode {
  const { t } = useTranslation()
  const isReading = useStore(speaker.store, (key) => key !== null)
  if (!isReading) {
    return (
      <IconButton icon={Volume2} label={t('voice.read')} disabled={disabled} onPress={onRead} />
    )
  }
  return (
    <IconButton
      icon={CircleStop}
      kind="soft"
      label={t('voice.stop')}
      onPress={() => void speaker.stop()}
    />
  )
}
