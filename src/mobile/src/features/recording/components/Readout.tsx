import { clockTime } from '@hearleaf/contracts'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Inline, Stack } from '@/components/Layout'
import { Text } from '@/components/Text'
import { useAccount } from '@/features/account/hooks/useAccount'
import { SPACE } from '@/theme/metrics'
import { useIsCramped } from '../hooks/useIsCramped'
import { LevelMeter } from './LevelMeter'
import { PhaseLabel } from './PhaseLabel'

/** The state, length and level of the recording in progress. */
export function Readout(): ReactNode {
  const { t } = useTranslation()
  const view = useStore(useAccount().recorder.store)
  const isCramped = useIsCramped()
  if (!view) return null

  const { phase, positionMs, levels } = view
  const timer = (
    <Text variant={isCramped ? 'small' : 'timer'} role="timer">
      {clockTime(positionMs)}
    </Text>
  )
  if (isCramped) {
    return (
      <Inline justify="space-between" wrap style={styles.readout}>
        <PhaseLabel phase={phase} text={t(`recording.phase.${phase}`)} />
        {timer}
      </Inline>
    )
  }
  const isSettled = phase === 'recording' || phase === 'paused'
  return (
    <Stack gap="none" style={styles.readout}>
      <PhaseLabel
        phase={phase}
        text={t(isSettled ? `recording.savedPhase.${phase}` : `recording.phase.${phase}`)}
      />
      <Inline justify="space-between" wrap>
        {timer}
        <LevelMeter levels={levels} isLive={phase === 'recording'} />
      </Inline>
    </Stack>
  )
}

const styles = StyleSheet.create({ readout: { paddingHorizontal: SPACE.sm, paddingTop: SPACE.xs } })
