import type { LucideIcon } from 'lucide-react-native'
import type { ComponentProps, ReactNode } from 'react'
import { Chip } from '@/components/Chip'
import { Icon } from '@/components/Icon'
import { Inline } from '@/components/Layout'
import { Text } from '@/components/Text'
import { makeStyles } from '@/theme/make-styles'
import { SPACE, TARGET } from '@/theme/metrics'
import type { Tone } from '@/theme/palettes'

type Props = { icon: LucideIcon; text: string; tone?: Tone; action?: ComponentProps<typeof Chip> }

/** Says where a page's words came from. */
export function Byline({ icon, text, tone = 'muted', action }: Props): ReactNode {
  const styles = useStyles()
  return (
    <Inline wrap="tight" style={styles.byline}>
      <Inline style={styles.words}>
        <Icon icon={icon} size={14} tone={tone} />
        <Text variant="caption" tone={tone}>
          {text}
        </Text>
      </Inline>
      {action && <Chip kind="tag" tone="accent" {...action} />}
    </Inline>
  )
}

const useStyles = makeStyles(({ scale }) => ({
  byline: { minHeight: TARGET, marginVertical: -SPACE.xs, alignContent: 'center' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150 * scale },
}))
