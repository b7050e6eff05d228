import { useEffect } from 'react'
import { useServices } from '@/services/context'

/** Keeps the phone from locking, on a screen that is used without being touched. */
export function useScreenOn(isOn = true): void {
  const { system } = useServices()
  useEffect(() => {
    system.keepScreenOn(isOn)
    return () => system.keepScreenOn(false)
  }, [system, isOn])
}
