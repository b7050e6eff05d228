import { directionOf, type Lang } from '@hearleaf/contracts'
import type { ReactNode } from 'react'
import { Text as NativeText, Platform, type TextProps as NativeTextProps } from 'react-native'
import { type TextVariant, WEIGHTS } from '@/theme/metrics'
import { type Tint, TINTS, type Tone } from '@/theme/palettes'
import { useTheme } from '@/theme/theme'
import { flowOf, fontOf, languageProps } from '@/theme/typography'

/** Android takes a paragraph's direction from its first letter, unless a mark comes before it. */
const DIRECTION_MARKS = { ltr: '\u200E', rtl: '\u200F' }

type Weight = keyof typeof WEIGHTS

export type TextProps = NativeTextProps & {
  variant?: TextVariant
  tone?: Tone
  weight?: Weight
  centered?: boolean
  /** The text's own language, where it is not the interface's. It sets the direction. */
  lang?: Lang
}

export function Text({
  variant = 'body',
  tone,
  weight,
  centered,
  lang,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const theme = useTheme()
  const language = lang ?? theme.lang
  const isHeading = ['display', 'title', 'heading'].includes(variant)
  const isFigure = variant === 'timer' || variant === 'small'
  const standsOut = isHeading || variant === 'timer' || weight === 'bold'
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      allowFontScaling={false}
      {...languageProps(language)}
      {...props}
      style={[
        fontOf(variant, theme.scale),
        flowOf(language),
        { color: theme.colors[tone ?? (standsOut ? 'strong' : 'body')], flexShrink: 1 },
        weight && { fontWeight: WEIGHTS[weight] },
        isFigure && { fontVariant: ['tabular-nums'] },
        centered && { textAlign: 'center' },
        style,
      ]}
    >
      {Platform.OS === 'android' && DIRECTION_MARKS[directionOf(language)]}
      {children}
    </NativeText>
  )
}

type SpanProps = { tone?: Tone; weight?: Weight; highlight?: Tint; children?: ReactNode }

/** A stretch inside a `Text`, which keeps whatever it does not name. */
export function Span({ tone, weight, highlight, children }: SpanProps): ReactNode {
  const { colors } = useTheme()
  return (
    <NativeText
      style={[
        tone && { color: colors[tone] },
        weight && { fontWeight: WEIGHTS[weight] },
        highlight && { backgroundColor: colors[TINTS[highlight].surface] },
      ]}
    >
      {children}
    </NativeText>
  )
}
