import { clockTime } from '@hearleaf/contracts'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/Card'
import { Inline } from '@/components/Layout'
import { Text } from '@/components/Text'
import { useReading } from '@/features/reading/hooks/useReading'
import { segmentsOf } from '@/features/reading/utils/moments'
import { makeStyles } from '@/theme/make-styles'
import { SPACE } from '@/theme/metrics'
import { usePlayLine } from '../hooks/usePlayLine'
import { LINE_INDENT, LineRow, type LineRowProps, roomAroundLine } from './LineRow'

type Props = Pick<LineRowProps, 'passage' | 'marker' | 'hasTickBox'> & {
  /** Chips, which go between the line and its quote. */
  children?: ReactNode
}

/** A line that opens to the words that were said, and plays them. */
export function QuotedRow({ children, ...row }: Props): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const { note, player, source } = useReading()
  const playLine = usePlayLine()
  const [isOpen, setOpen] = useState(false)
  const { line, sources } = row.passage

  function toggle(): void {
    setOpen(!isOpen)
    if (isOpen) player.pause()
    else playLine(line)
  }

  return (
    <>
      <LineRow {...row} hasChips={Boolean(children)} isExpanded={isOpen} onPress={toggle} />
      <View style={styles.below}>
        {children && (
          <Inline wrap="tight" style={styles.chips}>
            {children}
          </Inline>
        )}
        {isOpen && (
          <Card
            accessibilityHint={t('detail.line.playHint')}
            onPress={() => playLine(line)}
            style={styles.quote}
          >
            {segmentsOf(source.transcript.segments, sources).map(({ index, text, startMs }) => (
              <Inline key={index} gap="md" align="baseline" justify="space-between">
                <Text variant="caption" tone="muted" lang={note.sourceLang}>
                  {t('documents.quote', { text })}
                </Text>
                <Text variant="small" weight="regular" tone="muted" style={styles.time}>
                  {clockTime(startMs)}
                </Text>
              </Inline>
            ))}
          </Card>
        )}
      </View>
    </>
  )
}

const useStyles = makeStyles(({ scale }) => ({
  below: { marginStart: LINE_INDENT },
  // A chip's target is taller than its face, and the room is taken from the line above.
  chips: { marginTop: -roomAroundLine(scale) },
  quote: { marginBottom: SPACE.sm },
  time: { flexShrink: 0 },
}))
