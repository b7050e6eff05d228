import { useCallback } from 'react'
import { AccessibilityInfo } from 'react-native'
import { useServices } from '@/services/context'
import type { System } from '@/services/system'

type Announce = (message: string, vibration?: Parameters<System['vibrate']>[0]) => void

/** Has a screen reader say something without moving its focus, with a vibration if one is named. */
export function useAnnounce(): Announce {
  const { system } = useServices()
  return useCallback(
    (message, vibration) => {
      AccessibilityInfo.announceForAccessibility(message)
      if (vibration) system.vibrate(vibration)
    },
    [system]
  )
}
