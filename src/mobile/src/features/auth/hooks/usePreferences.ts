import type { Preferences } from '@hearleaf/contracts'
import { useStore } from 'zustand'
import { useCore } from '@/core/context'

export function usePreferences(): [Preferences, (changes: Partial<Preferences>) => void] {
  const { preferences } = useCore()
  return [useStore(preferences.store), (changes) => preferences.change(changes)]
}
