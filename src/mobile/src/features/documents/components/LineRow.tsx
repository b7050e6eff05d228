import { clockTime } from '@hearleaf/contracts'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Checkbox } from '@/components/Checkbox'
import { IconButton } from '@/components/IconButton'
import { Inline, Stack } from '@/components/Layout'
import { Span, Text } from '@/components/Text'
import {
  LineTouchable,
  MarkBadges,
  TranslationNote,
  Words,
} from '@/features/reading/components/RowParts'
import { useReading } from '@/features/reading/hooks/useReading'
import { makeStyles } from '@/theme/make-styles'
import { SPACE, TARGET, TYPE } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'
import { useEdits } from '../hooks/useEdits'
import { useLineMenu } from '../hooks/useLineMenu'
import { usePlayLine } from '../hooks/usePlayLine'
import type { LinePassage } from '../utils/document-passages'

/** How far the words of a line with a tick box or an icon are set in. */
export const LINE_INDENT = 34

/** What a single line of text leaves free, above and below, in a row as high as a target. */
export const roomAroundLine = (scale: number): number => (TARGET - TYPE.body.line * scale) / 2

export type LineRowProps = {
  passage: LinePassage
  /** Goes in front of the first line of text. */
  marker?: ReactNode
  hasTickBox?: boolean
  hasChips?: boolean
  /** Takes the place of the time. */
  trailing?: ReactNode
  isExpanded?: boolean
  /** Takes the place of playing the line. */
  onPress?(): void
  /** Takes the place of the plain words. */
  children?: ReactNode
}

/** A tap plays the line. While editing, or where nobody said it, a tap edits it. */
export function LineRow({
  passage,
  marker,
  hasTickBox,
  hasChips,
  trailing,
  isExpanded,
  onPress,
  children = <LineWords passage={passage} />,
}: LineRowProps): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const { isEditing } = useReading().source
  const { edit, openMenu } = useLineMenu(passage)
  const edits = useEdits()
  const playLine = usePlayLine()
  const { line, startMs, lang } = passage
  const plays = !isEditing && startMs !== undefined
  const isTimeBelow = useTheme().isCramped && !trailing
  const time = plays && (
    <Text variant="small" tone="accent" lang={lang}>
      {clockTime(startMs)}
    </Text>
  )

  return (
    <Inline gap="none" align="flex-start">
      {hasTickBox && (
        <View style={styles.tickBox}>
          <Checkbox
            boxOnly
            label={line.words ?? line.text}
            lang={lang}
            checked={line.done ?? false}
            onChange={(done) => edits.change(line.id, { done })}
          />
        </View>
      )}
      <LineTouchable
        aria-expanded={plays ? isExpanded : undefined}
        accessibilityHint={t(plays ? 'detail.line.playHint' : 'common.edit')}
        onPress={plays ? (onPress ?? (() => playLine(line))) : edit}
        onMenu={openMenu}
        style={[styles.line, (hasTickBox || hasChips || isEditing) && styles.besideControl]}
      >
        <Inline gap="none" align="flex-start">
          {marker && <View style={[styles.firstLine, styles.marker]}>{marker}</View>}
          <Stack fill gap="none">
            {children}
            <TranslationNote passage={passage} />
            {isTimeBelow && time}
          </Stack>
          {plays && !isTimeBelow && (
            <View style={[styles.firstLine, styles.time]}>{trailing ?? time}</View>
          )}
        </Inline>
      </LineTouchable>
      {isEditing && <MenuButton onPress={openMenu} />}
    </Inline>
  )
}

export function MenuButton({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation()
  return (
    <IconButton
      icon={Ellipsis}
      size={20}
      tone="muted"
      label={t('detail.line.menu')}
      onPress={onPress}
      style={useStyles().menu}
    />
  )
}

function LineWords({ passage: { line, lang } }: { passage: LinePassage }): ReactNode {
  const styles = useStyles()
  const { text, lead = '', words = text.slice(lead.length), done } = line
  return (
    <Text lang={lang} tone={done ? 'muted' : 'body'} style={done && styles.done}>
      {lead ? (
        <Span weight="bold" tone={done ? 'muted' : 'strong'}>
          <Words text={lead} />
        </Span>
      ) : null}
      <Words text={words} />
    </Text>
  )
}

export function PointRow({ passage }: { passage: LinePassage }): ReactNode {
  return (
    <LineRow passage={passage} marker={<View style={useStyles().bullet} />}>
      <LineWords passage={passage} />
      <MarkBadges passage={passage} />
    </LineRow>
  )
}

const useStyles = makeStyles(({ colors, scale }) => ({
  line: { flex: 1, paddingVertical: SPACE.sm },
  besideControl: { paddingVertical: roomAroundLine(scale) },
  firstLine: { minHeight: TYPE.body.line * scale, justifyContent: 'center' },
  marker: { marginEnd: SPACE.md },
  time: { marginStart: SPACE.md },
  tickBox: { marginStart: LINE_INDENT - TARGET + 1, marginEnd: -1 },
  menu: { marginEnd: -SPACE.sm },
  bullet: { width: 5, height: 5, borderRadius: 3, backgroundColor: colors.muted },
  done: { textDecorationLine: 'line-through' },
}))
