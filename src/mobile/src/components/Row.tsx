import type { Lang } from '@hearleaf/contracts'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { makeStyles } from '@/theme/make-styles'
import { SPACE, TARGET } from '@/theme/metrics'
import type { Tone } from '@/theme/palettes'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable, type TouchableProps } from './Touchable'

export type RowProps = Omit<TouchableProps, 'children'> & {
  title: string
  titleLang?: Lang
  titleLines?: number
  tone?: Tone
  /** For the name of a thing, as against a setting or a choice. */
  bold?: boolean
  detail?: string
  detailTone?: Tone
  leading?: ReactNode
  /** In a row that can be pressed, this must not be a control of its own. */
  trailing?: ReactNode
  /** Shows that it leads somewhere. */
  opens?: boolean
  divided?: boolean
}

export function Row({
  title,
  titleLang,
  titleLines,
  tone,
  bold,
  detail,
  detailTone = 'muted',
  leading,
  trailing,
  opens,
  divided = true,
  ...props
}: RowProps): ReactNode {
  const styles = useStyles()
  const style = [styles.row, divided && styles.divided, props.style]
  const weight = bold ? 'bold' : undefined
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Text
          tone={tone}
          weight={weight}
          lang={titleLang}
          numberOfLines={titleLines}
          style={styles.line}
        >
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone={detailTone} style={styles.line}>
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
      {opens && <Icon icon={ChevronRight} size={20} tone="muted" directional />}
    </>
  )
  if (!props.onPress) return <View style={style}>{content}</View>
  return (
    <Touchable {...props} style={style}>
      {content}
    </Touchable>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: TARGET,
    paddingVertical: 10,
  },
  divided: { borderBottomWidth: 1, borderColor: colors.hairline },
  words: { flex: 1, alignItems: 'flex-start' },
  line: { maxWidth: '100%' },
}))
