import { expose, proxy } from 'comlink'
import { OpfsDatabases } from './opfs-databases'
import { OpfsFiles } from './opfs-files'

/** Resolves once no other tab has the lock, and keeps it for as long as this one lives. */
function holdLock(name: string): Promise<void> {
  return new Promise((granted) => {
    void navigator.locks.request(name, () => new Promise(() => granted()))
  })
}

const files = new OpfsFiles()
const databases = new OpfsDatabases()

const disk = {
  files: proxy(files),
  databases: proxy(databases),
  async mount(phoneName: string): Promise<void> {
    await holdLock(`phone-${phoneName}`)
    await Promise.all([
      files.mount(`phone-${phoneName}-files`),
      databases.mount(`phone-${phoneName}-databases`),
    ])
  },
}

export type DiskWorker = typeof disk

expose(disk)
