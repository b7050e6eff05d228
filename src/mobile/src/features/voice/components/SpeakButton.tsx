import CircleStop from 'lucide-react-native/icons/circle-stop'
import Volume2 from 'lucide-react-native/icons/volume-2'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { StyleProp, ViewStyle } from 'react-native'
import { useStore } from 'zustand'
import { IconButton } from '@/components/IconButton'
import type { Speaker, Speech } from '../store/speaker'

type Props = { speaker: Speaker; speech: Speech; style?: StyleProp<ViewStyle> }

/** Plays one text of many, and stops it. */
export function SpeakButton({ speaker, speech, style }: Props): ReactNode {
  const { t } = useTranslation()
  const isPlaying = useStore(speaker.store, (key) => key === speech.key)
  return (
    <IconButton
      kind="plain"
      icon={isPlaying ? CircleStop : Volume2}
      size={20}
      label={t(isPlaying ? 'voice.stop' : 'voice.play')}
      onPress={() => void (isPlaying ? speaker.stop() : speaker.read([speech]))}
      style={style}
    />
  )
}
