import { toByteArray } from 'base64-js'
import { AppState, Keyboard } from 'react-native'
import BootSplash from 'react-native-bootsplash'
import { trigger } from 'react-native-haptic-feedback'
import { getLocales, getTimeZone } from 'react-native-localize'
import type { Attention, System } from '@/services/system'
import NativeSystem from './specs/NativeSystem'

const HAPTICS = {
  tap: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const

const attention = (): Attention => ({
  foreground: AppState.currentState === 'active',
  keyboard: Keyboard.isVisible(),
})

export function createSystem(): System {
  return {
    languages: () => getLocales().map((locale) => locale.languageTag),
    timeZone: getTimeZone,
    randomBytes: (length) => toByteArray(NativeSystem.randomBase64(length)),
    vibrate: (kind) => trigger(HAPTICS[kind]),
    hideSplash: () => void BootSplash.hide({ fade: true }),
    keepScreenOn: (isOn) => NativeSystem.keepScreenOn(isOn),
    attention,
    onAttentionChange(listener) {
      const report = () => listener(attention())
      const subscriptions = [
        AppState.addEventListener('change', report),
        Keyboard.addListener('keyboardDidShow', report),
        Keyboard.addListener('keyboardDidHide', report),
      ]
      return () => subscriptions.forEach((subscription) => subscription.remove())
    },
  }
}
