import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Inline, Stack } from '@/components/Layout'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { SpeakButton } from '@/features/voice/components/SpeakButton'
import type { Speaker } from '@/features/voice/store/speaker'
import { SPACE } from '@/theme/metrics'
import { type Line, listenerSpeech, originalSpeech } from '../utils/line'
import { BubbleFrame } from './BubbleFrame'
import { needsNote, TranslationNote } from './TranslationNote'

type Props = {
  line: Line
  /** Whether the phone's owner said it. */
  isOwn: boolean
  /** Whether its reader said it. Only where two people share the phone is that someone else. */
  isOutgoing?: boolean
  /** Shows both languages at all times, and always plays the translation. */
  isBilingual?: boolean
  caption?: string
  speaker: Speaker
  onRetry(): Promise<unknown>
}

/** A line in its reader's language, with the other language under it or one tap away. */
export function Bubble({
  line,
  isOwn,
  isOutgoing = isOwn,
  isBilingual,
  caption,
  speaker,
  onRetry,
}: Props): ReactNode {
  const { t } = useTranslation()
  const [showsOriginal, setShowsOriginal] = useState(false)
  const original = originalSpeech(line, isOwn)
  const forListener = listenerSpeech(line, isOwn) ?? original
  const [first, second] = isOutgoing ? [original, forListener] : [forListener, original]
  const isTranslated = line.translated !== null
  const hasToggle = isTranslated && !isOutgoing && !isBilingual
  const hasNote = isOutgoing ? line.problem !== null : needsNote(line)

  return (
    <BubbleFrame isOutgoing={isOutgoing} caption={caption}>
      <Inline gap="none" align="flex-start" justify="space-between">
        <Stack gap="xs" style={styles.words}>
          <Text selectable variant="transcript" tone="strong" lang={first.lang}>
            {first.text}
          </Text>
          {isTranslated && (isBilingual || showsOriginal) && (
            <Text selectable tone={isOutgoing ? 'accent' : 'muted'} lang={second.lang}>
              {second.text}
            </Text>
          )}
        </Stack>
        <SpeakButton
          speaker={speaker}
          speech={isBilingual ? forListener : first}
          style={styles.play}
        />
      </Inline>
      {(hasToggle || hasNote) && (
        <Inline wrap>
          {hasNote && <TranslationNote line={line} onRetry={onRetry} />}
          {hasToggle && (
            <Touchable onPress={() => setShowsOriginal(!showsOriginal)} style={styles.toggle}>
              <Text variant="caption" weight="medium" tone="accent">
                {t(showsOriginal ? 'common.hideOriginal' : 'common.showOriginal')}
              </Text>
            </Touchable>
          )}
        </Inline>
      )}
    </BubbleFrame>
  )
}

const styles = StyleSheet.create({
  words: { flexShrink: 1 },
  play: { marginVertical: -SPACE.md, marginEnd: -SPACE.md },
  toggle: { marginVertical: -SPACE.md },
})
