import type { ReactNode } from 'react'
import { Card } from '@/components/Card'
import { Stack } from '@/components/Layout'
import { Text } from '@/components/Text'
import { makeStyles } from '@/theme/make-styles'
import { RADIUS, SPACE } from '@/theme/metrics'

type Props = { isOutgoing: boolean; caption?: string; children: ReactNode }

export function BubbleFrame({ isOutgoing, caption, children }: Props): ReactNode {
  const styles = useStyles()
  return (
    <Stack gap="xs" align={isOutgoing ? 'flex-end' : 'flex-start'} style={styles.row}>
      {caption ? (
        <Text variant="small" tone="muted" style={styles.caption}>
          {caption}
        </Text>
      ) : null}
      <Card testID="bubble" tint={isOutgoing ? 'accent' : 'neutral'} style={styles.bubble}>
        {children}
      </Card>
    </Stack>
  )
}

const useStyles = makeStyles(({ isCramped }) => ({
  row: { paddingTop: SPACE.sm },
  caption: { maxWidth: '100%', paddingHorizontal: SPACE.xs },
  bubble: { maxWidth: isCramped ? '100%' : '90%', borderRadius: RADIUS.lg },
}))
