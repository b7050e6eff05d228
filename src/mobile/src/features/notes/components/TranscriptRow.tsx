import { clockTime, type Lang, shownTranslation } from '@hearleaf/contracts'
import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Inline } from '@/components/Layout'
import { Text } from '@/components/Text'
import { SPACE } from '@/theme/metrics'
import type { TranscriptLine } from '../hooks/useTranscript'
import { GapMarker } from './GapMarker'

type Props = {
  line: TranscriptLine
  lang: Lang
  /** Shows the line's translation, where it has one. */
  translationLang?: Lang
  /** What to say in the place of a translation that is missing. */
  untranslated?: 'pending' | 'failed'
  /** Goes beside the time. */
  badge?: ReactNode
  /** Takes the place of the plain text, as for one with highlights. */
  children?: ReactNode
}

export const TranscriptRow = memo(function TranscriptRow({
  line,
  lang,
  translationLang,
  untranslated,
  badge,
  children = line.text,
}: Props): ReactNode {
  const { t } = useTranslation()
  if (line.kind === 'gap') return <GapMarker gap={line} />
  const isSpeech = line.kind === 'speech'
  const translation = shownTranslation(line)
  return (
    <View testID={line.final ? 'segment' : 'draft'} style={styles.row}>
      <Inline>
        <Text variant="small" tone="muted" lang={lang} style={!badge && styles.time}>
          {clockTime(line.startMs)}
        </Text>
        {badge}
      </Inline>
      {isSpeech ? (
        <Text variant="transcript" tone={line.final ? 'strong' : 'muted'} lang={lang}>
          {children}
        </Text>
      ) : (
        <Text variant="transcript" tone="muted">
          {t('notes.unclear')}
        </Text>
      )}
      {translationLang && translation ? (
        <Text tone="accent" lang={translationLang}>
          {translation}
        </Text>
      ) : null}
      {untranslated && isSpeech && line.final && !translation && (
        <Text tone="muted">{t(`notes.untranslated.${untranslated}`)}</Text>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: SPACE.sm - 2 },
  time: { flexGrow: 1 },
})
