import CircleStop from 'lucide-react-native/icons/circle-stop'
import Mic from 'lucide-react-native/icons/mic'
import { type ReactNode, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { useServices } from '@/services/context'
import type { Take } from '../store/take'
import type { Talk } from '../store/talk'

const HOLD_MS = 400
const QUIETEST_DECIBELS = -50
const GROWTH = { compact: 0.14, wide: 0.03 }

type Props = {
  talk: Talk
  /** Tells it from another button of the same `talk`. */
  id?: string
  label: string
  /** Shows only its icon. */
  compact?: boolean
  /** Called as soon as the microphone is open. */
  onTake(take: Take): void
}

/** Hold it to talk, or tap to start and tap again to stop. It swells with the voice. */
export function TalkButton({ talk, id = 'only', label, compact, onTake }: Props): ReactNode {
  const { t } = useTranslation()
  const { system } = useServices()
  const { owner, isListening, decibels } = useStore(talk.store)
  const isLive = owner === id && isListening
  const disabled = owner !== null && owner !== id
  /** A touch ends in a press, which must not undo what that touch has done. */
  const isPressSpent = useRef(false)

  async function start(): Promise<void> {
    const take = await talk.start(id)
    if (!take) return
    system.vibrate('tap')
    onTake(take)
  }

  const hold = useLongPressGesture({
    enabled: !disabled,
    minDuration: HOLD_MS,
    maxDistance: 1000,
    shouldCancelWhenOutside: false,
    disableReanimated: true,
    // Waiting to learn whether this is a hold would lose the first word.
    onBegin: () => {
      isPressSpent.current = !talk.isBusy
      void start()
    },
    onDeactivate: () => {
      isPressSpent.current = true
      void talk.finish()
    },
  })

  function press(): void {
    if (!isPressSpent.current) void (talk.isBusy ? talk.finish() : start())
    isPressSpent.current = false
  }

  const loudness = isLive ? Math.max(0, 1 - decibels / QUIETEST_DECIBELS) : 0
  const Control = compact ? IconButton : Button
  return (
    <GestureDetector gesture={hold}>
      <Animated.View
        style={{
          transform: [{ scale: 1 + loudness * GROWTH[compact ? 'compact' : 'wide'] }],
          transitionProperty: 'transform',
          transitionDuration: 200,
        }}
      >
        <Control
          kind={isLive ? 'danger' : 'primary'}
          icon={isLive ? CircleStop : Mic}
          label={isLive ? t('talk.finish') : label}
          accessibilityHint={t('talk.hint')}
          disabled={disabled}
          onPress={press}
        />
      </Animated.View>
    </GestureDetector>
  )
}
