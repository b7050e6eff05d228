import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain'
import type { KeyValueStore } from '@/services/storage'

export function createSecrets(): KeyValueStore {
  return {
    async get(key) {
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
    },
    async remove(key) {
      await resetGenericPassword({ service: key })
    },
  }
}
