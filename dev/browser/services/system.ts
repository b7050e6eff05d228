import type { Attention, System } from '@/services/system'
import type { Controls } from '../controls/controls'

export function createSystem(controls: Controls): System {
  const attention = (): Attention => ({
    foreground: !controls.state.background,
    keyboard: controls.state.dictation,
  })
  let wakeLock: Promise<WakeLockSentinel | undefined> | undefined
  return {
    // Chromium on Linux can add the system's variant, as in "en-US@posix".
    languages: () => navigator.languages.map((tag) => tag.replace(/@.*/, '')),
    timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    randomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
    vibrate: (kind) => controls.report({ kind: 'vibrated', text: kind }),
    hideSplash: () => document.body.setAttribute('data-started', ''),
    keepScreenOn(isOn) {
      void wakeLock?.then((held) => held?.release())
      // A browser refuses while its tab is hidden.
      wakeLock = isOn ? navigator.wakeLock.request().catch(() => undefined) : undefined
    },
    attention,
    onAttentionChange(listener) {
      const report = (): void => listener(attention())
      const stops = [
        controls.onChange('background', report),
        controls.onChange('dictation', report),
      ]
      return () => stops.forEach((stop) => stop())
    },
  }
}
