import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain'
import type { KeyValueStore } from '@/services/storage'

/** The iOS keychain outlives an uninstall, so a secret counts only while `settings` has its mark. */
export function createSecrets(settings: KeyValueStore): KeyValueStore {
  const markOf = (key: string) => `keychain.${key}`

  return {
    async get(key) {
      if ((await settings.get(markOf(key))) === null) return null
      const entry = await getGenericPassword({ service: key })
      return entry ? entry.password : null
    },
    async set(key, value) {
      // Uploads need the token behind the lock screen, with no prompt.
      await setGenericPassword(key, value, {
        service: key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      })
      await settings.set(markOf(key), 'set')
    },
    async remove(key) {
      await settings.remove(markOf(key))
      await resetGenericPassword({ service: key })
    },
  }
}
