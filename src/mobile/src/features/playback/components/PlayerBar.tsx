import { clockTime } from '@hearleaf/contracts'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { Inline, Stack } from '@/components/Layout'
import { useDialogs } from '@/components/overlays/useDialogs'
import { Slider } from '@/components/Slider'
import { Text } from '@/components/Text'
import { UsageBar } from '@/components/UsageBar'
import { useFormat } from '@/i18n/useFormat'
import { SPACE } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'
import type { NotePlayer } from '../store/note-player'

const SKIP_SECONDS = 10
const SPEEDS = [0.75, 1, 1.25, 1.5, 2]
/** From this text size on, the timeline needs a line of its own. */
const ROOMY_SCALE = 1.2

type Props = { player: NotePlayer; durationMs: number }

/** Like every player, it runs from left to right in any language. */
export function PlayerBar({ player, durationMs }: Props): ReactNode {
  const { t } = useTranslation()
  const isPlaying = useStore(player.store, (state) => state.isPlaying)
  const isStacked = useTheme().scale >= ROOMY_SCALE
  const skip = (seconds: number): void =>
    player.seek(player.store.getState().positionMs + seconds * 1000)
  const timeline = <Timeline player={player} durationMs={durationMs} />

  return (
    <View style={{ direction: 'ltr' }}>
      {isStacked && <View style={styles.ownLine}>{timeline}</View>}
      <Inline gap="none" justify="space-between">
        <IconButton
          round
          filled
          kind="primary"
          icon={isPlaying ? Pause : Play}
          label={t(isPlaying ? 'detail.player.pause' : 'detail.player.play')}
          onPress={() => (isPlaying ? player.pause() : player.play())}
        />
        <IconButton
          icon={RotateCcw}
          label={t('detail.player.back', { count: SKIP_SECONDS })}
          onPress={() => skip(-SKIP_SECONDS)}
        />
        {!isStacked && <Stack fill>{timeline}</Stack>}
        <IconButton
          icon={RotateCw}
          label={t('detail.player.forward', { count: SKIP_SECONDS })}
          onPress={() => skip(SKIP_SECONDS)}
        />
        <SpeedButton player={player} />
      </Inline>
    </View>
  )
}

function Timeline({ player, durationMs }: Props): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const positionMs = useStore(player.store, (state) => state.positionMs)
  const downloaded = useStore(player.audio.progress)
  const [heldMs, setHeldMs] = useState<number | null>(null)
  const times = { time: clockTime(heldMs ?? positionMs), length: clockTime(durationMs) }

  if (downloaded !== null) {
    return (
      <Stack gap="xs">
        <UsageBar fraction={downloaded} tone="muted" />
        <Text variant="small" weight="regular" tone="muted" numberOfLines={1} centered>
          {t('detail.player.loading', { percent: format.percent(downloaded) })}
        </Text>
      </Stack>
    )
  }
  return (
    <View style={styles.timeline}>
      <Slider
        label={t('detail.player.position')}
        value={positionMs}
        max={durationMs}
        step={SKIP_SECONDS * 1000}
        valueText={t('detail.player.positionValue', times)}
        onSlide={setHeldMs}
        onChange={(toMs) => player.seek(toMs)}
      />
      <Inline aria-hidden gap="none" justify="space-between" style={styles.times}>
        {Object.entries(times).map(([name, text]) => (
          <Text key={name} variant="small" weight="regular" tone="muted">
            {text}
          </Text>
        ))}
      </Inline>
    </View>
  )
}

function SpeedButton({ player }: Pick<Props, 'player'>): ReactNode {
  const { t } = useTranslation()
  const dialogs = useDialogs()
  const speed = useStore(player.store, (state) => state.speed)
  const title = t('detail.player.speed')
  const nameOf = (factor: number): string => t('detail.player.times', { factor })

  async function choose(): Promise<void> {
    const choices = SPEEDS.map((value) => ({ value, label: nameOf(value) }))
    const chosen = await dialogs.choose({ title, choices, value: speed })
    if (chosen) player.setSpeed(chosen)
  }

  return (
    <Button
      kind="quiet"
      label={nameOf(speed)}
      aria-label={t('common.labelled', { label: title, value: nameOf(speed) })}
      onPress={() => void choose()}
      style={styles.speed}
    />
  )
}

const styles = StyleSheet.create({
  ownLine: { padding: SPACE.sm },
  timeline: { marginTop: -SPACE.sm },
  times: { marginTop: -SPACE.lg + 2, pointerEvents: 'none' },
  speed: { paddingHorizontal: 0 },
})
