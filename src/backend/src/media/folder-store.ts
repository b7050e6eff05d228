import { randomUUID } from 'node:crypto'
import fs from 'node:fs/promises'
import path from 'node:path'
import type { MediaStore } from './media-store'

export function createFolderStore(folder: string): MediaStore {
  const locate = (key: string): string => path.join(folder, key)
  return {
    async put(key, bytes) {
      const partial = locate(`${key}.${randomUUID()}.partial`)
      await fs.mkdir(path.dirname(partial), { recursive: true })
      try {
        await fs.writeFile(partial, bytes, { flush: true })
        await fs.rename(partial, locate(key))
      } finally {
        await fs.rm(partial, { force: true })
      }
    },
    read: async (key, range) => (await fs.open(locate(key))).createReadStream(range),
    removeUnder: (prefix) => fs.rm(locate(prefix), { recursive: true, force: true }),
  }
}
