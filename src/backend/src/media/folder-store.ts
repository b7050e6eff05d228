import { randomUUID } from 'node:crypto'
import fs from 'node:fs/promises'
import path from 'node:path'
import type { MediaStore } from './media-store'

/** Without it, a power cut can undo the renaming of a file that was acknowledged. */
async function flushFolder(folder: string): Promise<void> {
  const handle = await fs.open(folder)
  await handle.sync().finally(() => handle.close())
}

export function createFolderStore(folder: string): MediaStore {
  const locate = (key: string): string => path.join(folder, key)
  return {
    async put(key, bytes) {
      const partial = locate(`${key}.${randomUUID()}.partial`)
      await fs.mkdir(path.dirname(partial), { recursive: true, mode: 0o700 })
      try {
        await fs.writeFile(partial, bytes, { flush: true })
        await fs.rename(partial, locate(key))
        if (process.platform !== 'win32') await flushFolder(path.dirname(partial))
      } finally {
        await fs.rm(partial, { force: true })
      }
    },
    read: async (key, range) => (await fs.open(locate(key))).createReadStream(range),
    removeUnder: (prefix) => fs.rm(locate(prefix), { recursive: true, force: true }),
  }
}
