import { clockTime } from '@hearleaf/contracts'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Square from 'lucide-react-native/icons/square'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { Inline } from '@/components/Layout'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { useOpenAccount } from '@/features/account/hooks/useAccount'
import { GUTTER, SPACE } from '@/theme/metrics'
import { TINTS } from '@/theme/palettes'
import { useTheme } from '@/theme/theme'
import type { Recorder } from '../store/recorder'
import { PhaseLabel, tintOfPhase } from './PhaseLabel'

/** Without `onOpen`, as where Transcribe cannot be reached, the bar offers Stop. */
type Props = { onOpen?(): void }

/** Shows on other screens that a recording is going on, and leads back to it. */
export function RecordingBar({ onOpen }: Props): ReactNode {
  const account = useOpenAccount()
  return account && <Bar recorder={account.recorder} onOpen={onOpen} />
}

function Bar({ recorder, onOpen }: Props & { recorder: Recorder }): ReactNode {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const view = useStore(recorder.store)
  if (!view) return null

  const { phase, hearsOnlySilence, positionMs } = view
  const { surface, ink } = TINTS[tintOfPhase(phase)]
  const style = [styles.bar, { backgroundColor: colors[surface] }]
  const state = t(hearsOnlySilence ? 'recording.silence.title' : `recording.phase.${phase}`)
  const summary = (
    <Inline fill justify="space-between">
      <PhaseLabel phase={phase} text={state} />
      <Text variant="small" tone={ink}>
        {clockTime(positionMs)}
      </Text>
    </Inline>
  )
  if (!onOpen) {
    return (
      <View style={style}>
        {summary}
        <IconButton
          icon={Square}
          filled
          size={18}
          tone={ink}
          label={t('recording.stop')}
          onPress={() => void recorder.stop()}
        />
      </View>
    )
  }
  return (
    <Touchable accessibilityHint={t('recording.barHint')} onPress={onOpen} style={style}>
      {summary}
      <Icon icon={ChevronRight} size={20} tone={ink} directional />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: GUTTER },
})
