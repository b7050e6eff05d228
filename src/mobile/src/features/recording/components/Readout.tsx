import { clockTime } from '@hearleaf/contracts'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Inline, Stack } from '@/components/Layout'
import { Text } from '@/components/Text'
import { useAccount } from '@/features/account/hooks/useAccount'
import type { LocalNote } from '@/features/notes/store/local-note'
import { SPACE, TARGET } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'
import { LevelMeter } from './LevelMeter'
import { PhaseLabel } from './PhaseLabel'
import { ReadTranscriptButton } from './ReadTranscriptButton'

/** The state, length and level of the recording in progress. A pause lets its text be read. */
export function Readout({ note }: { note: LocalNote }): ReactNode {
  const { t } = useTranslation()
  const view = useStore(useAccount().recorder.store)
  const { isCramped } = useTheme()
  if (!view) return null

  const { phase, positionMs, levels } = view
  const timer = (
    <Text variant={isCramped ? 'small' : 'timer'} role="timer">
      {clockTime(positionMs)}
    </Text>
  )
  const readAloud = phase === 'paused' && <ReadTranscriptButton note={note} />
  if (isCramped) {
    return (
      <Inline justify="space-between" wrap style={styles.readout}>
        <PhaseLabel phase={phase} text={t(`recording.phase.${phase}`)} />
        {timer}
        {readAloud}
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
      <Inline justify="space-between" wrap style={styles.timerLine}>
        {timer}
        {readAloud || <LevelMeter levels={levels} isLive={phase === 'recording'} />}
      </Inline>
    </Stack>
  )
}

const styles = StyleSheet.create({
  readout: { paddingHorizontal: SPACE.sm, paddingTop: SPACE.xs },
  timerLine: { minHeight: TARGET },
})
