import { useLayoutEffect, useState } from 'react'

const STORAGE_KEY = 'hearleaf.display'

/** In rem. The largest can be read from the back of a hall. */
export const TEXT_SIZES = [1.125, 1.375, 1.75, 2.25, 2.875, 3.5]

type Display = { sizeStep: number; highContrast: boolean }

/** A browser can refuse storage, and then the choice lasts for this visit only. */
function tryStorage<T>(action: () => T): T | undefined {
  try {
    return action()
  } catch {
    return undefined
  }
}

function storedDisplay(): Display {
  const stored = tryStorage(
    () => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '') as Display | null
  )
  const isValid = stored && TEXT_SIZES[stored.sizeStep] && typeof stored.highContrast === 'boolean'
  return isValid
    ? stored
    : { sizeStep: 2, highContrast: matchMedia('(prefers-contrast: more)').matches }
}

export function useDisplay(): [Display, (changes: Partial<Display>) => void] {
  const [display, setDisplay] = useState(storedDisplay)

  useLayoutEffect(() => {
    const root = document.documentElement
    root.style.setProperty('--reading-size', `${TEXT_SIZES[display.sizeStep]}rem`)
    root.classList.toggle('high-contrast', display.highContrast)
  }, [display])

  function change(changes: Partial<Display>): void {
    const changed = { ...display, ...changes }
    setDisplay(changed)
    tryStorage(() => localStorage.setItem(STORAGE_KEY, JSON.stringify(changed)))
  }

  return [display, change]
}
