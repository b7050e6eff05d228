import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SPACE } from '@/theme/metrics'
import { Stack } from './Layout'
import { Text } from './Text'

type Props = { title: string; hint?: string; children: ReactNode }

/** A part of a long screen, under its heading. */
export function Section({ title, hint, children }: Props): ReactNode {
  return (
    <Stack style={styles.section}>
      <Stack gap="none">
        <Text variant="heading">{title}</Text>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Stack>
  )
}

const styles = StyleSheet.create({ section: { paddingTop: SPACE.sm } })
