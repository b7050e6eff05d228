import MessageCircle from 'lucide-react-native/icons/message-circle'
import Play from 'lucide-react-native/icons/play'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Icon } from '@/components/Icon'
import { Divider, Inline } from '@/components/Layout'
import { Text } from '@/components/Text'
import { LineRow } from '@/features/documents/components/LineRow'
import { useEdits } from '@/features/documents/hooks/useEdits'
import { usePlayLine } from '@/features/documents/hooks/usePlayLine'
import type { LinePassage } from '@/features/documents/utils/document-passages'
import { Words } from '@/features/reading/components/RowParts'
import { useReading } from '@/features/reading/hooks/useReading'
import { makeStyles } from '@/theme/make-styles'
import { RADIUS, SPACE } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

/** Each row is laid out alone, so the amounts' column is sized by counting letters. */
const LETTER_WIDTH = 8.5
const WIDEST_AMOUNT = 14

type Props = { passage: LinePassage }

export function TitleRow({ passage }: Props): ReactNode {
  const { isEditing } = useReading().source
  return (
    <LineRow passage={passage}>
      <Text variant={isEditing ? 'body' : 'heading'} lang={passage.lang}>
        <Words text={passage.text} />
      </Text>
    </LineRow>
  )
}

export function IngredientRow({ passage }: Props): ReactNode {
  const styles = useStyles()
  const { line, lang, section, card } = passage
  const longest = Math.max(...section.lines.map(({ lead = '' }) => lead.length))
  const width = Math.min(longest + 1, WIDEST_AMOUNT) * LETTER_WIDTH * useTheme().scale
  const tone = line.done ? 'muted' : undefined
  return (
    <>
      <LineRow hasTickBox passage={passage} trailing={<Icon icon={Play} size={16} tone="accent" />}>
        <Inline wrap="tight" align="flex-start">
          {longest > 0 && (
            <Text weight="bold" tone={tone} lang={lang} style={{ minWidth: width }}>
              <Words text={line.lead ?? ''} />
            </Text>
          )}
          <Text tone={tone} lang={lang} style={[styles.item, line.done && styles.done]}>
            <Words text={line.words ?? ''} />
          </Text>
        </Inline>
      </LineRow>
      {!card?.isLast && <Divider />}
    </>
  )
}

export function StepRow({ passage }: Props): ReactNode {
  const styles = useStyles()
  const marker = (
    <View style={styles.number}>
      <Text variant="small" tone="accent" centered>
        {passage.number}
      </Text>
    </View>
  )
  return <LineRow passage={passage} marker={marker} />
}

export function QuestionRow({ passage: { line, startMs } }: Props): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const edits = useEdits()
  const playLine = usePlayLine()
  const listen = { label: t('recipe.ask.listen'), onPress: () => playLine(line) }
  const removals = (line.ids ?? []).map((id) => ({ kind: 'remove', id }) as const)
  return (
    <View style={styles.question}>
      <Banner
        icon={MessageCircle}
        message={line.text}
        action={startMs === undefined ? undefined : listen}
        onDismiss={() => edits.apply(...removals)}
      />
    </View>
  )
}

const useStyles = makeStyles(({ colors, scale }) => ({
  item: { flexGrow: 1, flexBasis: 100 * scale },
  done: { textDecorationLine: 'line-through' },
  number: {
    minWidth: 22 * scale,
    minHeight: 22 * scale,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.softAccent,
  },
  question: { paddingVertical: SPACE.xs },
}))
