import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import type { KeyValueStore } from '@/services/storage'

export function createSettings(): KeyValueStore {
  const storage = createAsyncStorage('settings')

  return {
    get: (key) => storage.getItem(key),
    set: (key, value) => storage.setItem(key, value),
    remove: (key) => storage.removeItem(key),
  }
}
