import { useFocusEffect } from '@react-navigation/native'
import { type ReactNode, useCallback } from 'react'
import { useTheme } from '@/theme/theme'
import { useSpeaker } from '../hooks/useSpeaker'
import type { Speech } from '../store/speaker'
import { ReadAloudButton } from './ReadAloudButton'

/** A plain string is in the interface's language. */
export type ScreenLine = string | Pick<Speech, 'text' | 'lang'>

type Props = { lines(): readonly ScreenLine[]; disabled?: boolean }

/** Reads what a screen says, from top to bottom, with the device's voice. */
export function ReadScreenButton({ lines, disabled }: Props): ReactNode {
  const speaker = useSpeaker()
  const { lang } = useTheme()

  // Under another screen, its stop button would be out of reach.
  useFocusEffect(useCallback(() => () => void speaker.stop(), [speaker]))

  const toSpeech = (line: ScreenLine): Speech => ({
    key: 'screen',
    ...(typeof line === 'string' ? { text: line, lang } : line),
  })
  return (
    <ReadAloudButton
      speaker={speaker}
      disabled={disabled}
      onRead={() => void speaker.read(lines().map(toSpeech))}
    />
  )
}
