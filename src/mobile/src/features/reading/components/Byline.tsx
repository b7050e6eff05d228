import type { LucideIcon } from 'lucide-react-native'
import type { ComponentProps, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Chip } from '@/components/Chip'
import { Icon } from '@/components/Icon'
import { Inline } from '@/components/Layout'
import { Text } from '@/components/Text'
import { SPACE, TARGET } from '@/theme/metrics'
import type { Tone } from '@/theme/palettes'

type Props = { icon: LucideIcon; text: string; tone?: Tone; action?: ComponentProps<typeof Chip> }

/** Says where a page's words came from. */
export function Byline({ icon, text, tone = 'muted', action }: Props): ReactNode {
  return (
    <Inline style={styles.byline}>
      <Inline fill>
        <Icon icon={icon} size={14} tone={tone} />
        <Text variant="caption" tone={tone}>
          {text}
        </Text>
      </Inline>
      {action && <Chip kind="tag" tone="accent" {...action} style={styles.action} />}
    </Inline>
  )
}

const styles = StyleSheet.create({
  byline: { minHeight: TARGET, marginVertical: -SPACE.xs },
  action: { maxWidth: '50%' },
})
