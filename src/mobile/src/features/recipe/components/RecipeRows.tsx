import MessageCircle from 'lucide-react-native/icons/message-circle'
import Play from 'lucide-react-native/icons/play'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/Banner'
import { Icon } from '@/components/Icon'
import { Divider } from '@/components/Layout'
import { Text } from '@/components/Text'
import { LineRow } from '@/features/documents/components/LineRow'
import { useEdits } from '@/features/documents/hooks/useEdits'
import { usePlayLine } from '@/features/documents/hooks/usePlayLine'
import type { LinePassage } from '@/features/documents/utils/document-passages'
import { Words } from '@/features/reading/components/RowParts'
import { useReading } from '@/features/reading/hooks/useReading'
import { makeStyles } from '@/theme/make-styles'
import { RADIUS, SPACE } from '@/theme/metrics'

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
  return (
    <>
      <LineRow
        hasTickBox
        passage={passage}
        trailing={<Icon icon={Play} size={16} tone="accent" />}
      />
      {!passage.card?.isLast && <Divider />}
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
  number: {
    minWidth: 22 * scale,
    minHeight: 22 * scale,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.softAccent,
  },
  question: { paddingVertical: SPACE.xs },
}))
