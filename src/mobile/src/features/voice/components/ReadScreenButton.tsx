import type { ReactNode } from 'react'
import { useTheme } from '@/theme/theme'
import { useSpeaker } from '../hooks/useSpeaker'
import type { Speech } from '../store/speaker'
import { ReadAloudButton } from './ReadAloudButton'

/** A plain string is in the interface's language. */
export type ScreenLine = string | Pick<Speech, 'text' | 'lang'>

/** Reads what a screen says, from top to bottom, with the device's voice. */
export function ReadScreenButton({ lines }: { lines: readonly ScreenLine[] }): ReactNode {
  const speaker = useSpeaker()
  const { lang } = useTheme()
  const toSpeech = (line: ScreenLine): Speech => ({
    key: 'screen',
    ...(typeof line === 'string' ? { text: line, lang } : line),
  })
  return (
    <ReadAloudButton
      speaker={speaker}
      disabled={lines.length === 0}
      onRead={() => void speaker.read(lines.map(toSpeech))}
    />
  )
}
