import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SPACE } from '@/theme/metrics'
import { Stack } from './Layout'
import { Text } from './Text'

/** The opening words of a screen that asks for something. */
export function Intro({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Stack gap="sm" style={styles.intro}>
      <Text variant="display">{title}</Text>
      <Text tone="muted">{message}</Text>
    </Stack>
  )
}

const styles = StyleSheet.create({ intro: { paddingTop: SPACE.xl, paddingBottom: SPACE.xs } })
