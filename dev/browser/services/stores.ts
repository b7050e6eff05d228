import type { Databases, KeyValueStore } from '@/services/storage'
import type { Disk } from '../storage/disk'

export function createKeyValueStore(prefix: string): KeyValueStore {
  return {
    get: async (key) => localStorage.getItem(`${prefix}/${key}`),
    set: async (key, value) => localStorage.setItem(`${prefix}/${key}`, value),
    remove: async (key) => localStorage.removeItem(`${prefix}/${key}`),
  }
}

export function createDatabases({ databases }: Disk): Databases {
  return {
    async open(name) {
      await databases.open(name)
      return {
        query: (sql, params) => databases.query(name, sql, params),
        close: () => databases.close(name),
      }
    },
    remove: (name) => databases.remove(name),
  }
}
