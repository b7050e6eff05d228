import { open } from '@op-engineering/op-sqlite'
import type { Databases, SqlValue } from '@/services/storage'

export function createDatabases(root: string): Databases {
  const connect = (name: string) => open({ name: `${name}.sqlite`, location: `${root}/databases` })

  return {
    async open(name) {
      const database = connect(name)
      return {
        query: async (sql, params) =>
          (await database.executeRaw(sql, params)).rawRows as SqlValue[][],
        close: async () => database.close(),
      }
    },
    remove: async (name) => connect(name).delete(),
  }
}
