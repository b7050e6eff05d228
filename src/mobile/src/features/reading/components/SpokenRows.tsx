import { clockTime, joinSentences } from '@hearleaf/contracts'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { Fragment, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { IconButton } from '@/components/IconButton'
import { Inline } from '@/components/Layout'
import { Span, Text } from '@/components/Text'
import { GapMarker } from '@/features/notes/components/GapMarker'
import { TranscriptRow } from '@/features/notes/components/TranscriptRow'
import { SPACE } from '@/theme/metrics'
import { useReading } from '../hooks/useReading'
import { useSpeechMenu } from '../hooks/useSpeechMenu'
import type { ParagraphPassage, SegmentPassage } from '../utils/spoken-passages'
import { RowFrame } from './RowFrame'
import { LineTouchable, MarkBadges, TranslationNote, Words } from './RowParts'

export function SegmentRow({ passage }: { passage: SegmentPassage }): ReactNode {
  const { t } = useTranslation()
  const { player, playingIndex, choose, isTranslating } = useReading()
  const openMenu = useSpeechMenu(passage)
  const { line } = passage

  if (line.kind === 'gap') {
    return (
      <RowFrame passage={passage} isTinted={false}>
        <GapMarker gap={line} />
      </RowFrame>
    )
  }
  const badge = (
    <>
      <MarkBadges passage={passage} />
      {passage.isUntranslated && isTranslating && (
        <Text variant="small" weight="medium" tone="muted">
          {t('notes.untranslated.pending')}
        </Text>
      )}
    </>
  )
  return (
    <RowFrame passage={passage}>
      <LineTouchable
        accessibilityHint={t('detail.line.playHint')}
        onPress={() => {
          choose({ tappedKey: passage.key })
          player.play(line.startMs)
        }}
        onMenu={openMenu}
      >
        <TranscriptRow line={line} lang={passage.lang} badge={badge}>
          <Words text={passage.text} />
        </TranscriptRow>
        <View style={styles.underSegment}>
          <TranslationNote passage={passage} />
        </View>
      </LineTouchable>
      {line.final && line.index === playingIndex && (
        <IconButton
          icon={Ellipsis}
          size={18}
          tone="accent"
          label={t('detail.line.menu')}
          onPress={openMenu}
          style={styles.menu}
        />
      )}
    </RowFrame>
  )
}

/** Only the sentence that plays is tinted, since a paragraph can fill the screen. */
export function ParagraphRow({ passage }: { passage: ParagraphPassage }): ReactNode {
  const { t } = useTranslation()
  const { player, speaker, playingIndex = -1 } = useReading()
  const isReadAloud = useStore(speaker.store) === passage.key
  const openMenu = useSpeechMenu(passage)
  const { sentences, lang, startMs = 0 } = passage
  const space = joinSentences(['', ''], lang)

  return (
    <RowFrame passage={passage} isTinted={isReadAloud}>
      <LineTouchable
        accessibilityHint={t('detail.line.playHint')}
        onPress={() => player.play(startMs)}
        onMenu={openMenu}
        style={styles.paragraph}
      >
        <Inline wrap>
          <Text variant="small" tone="accent">
            {clockTime(startMs)}
          </Text>
          <MarkBadges passage={passage} />
        </Inline>
        <Text variant="transcript" lang={lang}>
          {sentences.map(({ id, text, sources }, place) => (
            <Fragment key={id}>
              {place > 0 && space}
              <Span highlight={sources.includes(playingIndex) ? 'accent' : undefined}>
                <Words text={text} />
              </Span>
            </Fragment>
          ))}
        </Text>
      </LineTouchable>
    </RowFrame>
  )
}

const styles = StyleSheet.create({
  underSegment: { top: -SPACE.xs },
  menu: { position: 'absolute', top: 0, end: 0, justifyContent: 'flex-start', paddingTop: 5 },
  paragraph: { gap: 2, paddingVertical: SPACE.sm },
})
