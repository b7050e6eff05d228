import * as fs from '@dr.pogodin/react-native-fs'
import { fromByteArray, toByteArray } from 'base64-js'
import type { Files } from '@/services/storage'
import { download, upload } from './transfers'

export function createFiles(root: string): Files {
  const locate = (path: string) => `${root}/${path}`

  return {
    async size(path) {
      if (!(await fs.exists(locate(path)))) return null
      return (await fs.stat(locate(path))).size
    },
    async read(path, offset, length) {
      // On iOS, a length of 0 would read the whole file.
      if (length === 0) return new Uint8Array()
      return toByteArray(await fs.read(locate(path), length, offset, 'base64'))
    },
    write: (path, bytes) => fs.writeFile(locate(path), fromByteArray(bytes), 'base64'),
    writeAt: (path, offset, bytes) =>
      fs.write(locate(path), fromByteArray(bytes), offset, 'base64'),
    async move(from, to) {
      // Android would overwrite it.
      if (await fs.exists(locate(to))) throw new Error('The destination of a move exists')
      await fs.moveFile(locate(from), locate(to))
    },
    async remove(path) {
      if (await fs.exists(locate(path))) await fs.unlink(locate(path))
    },
    makeFolder: (path) => fs.mkdir(locate(path)),
    freeBytes: async () => (await fs.getFSInfo()).freeSpace,
    upload: (transfer) => upload({ ...transfer, path: locate(transfer.path) }),
    download: (transfer) => download({ ...transfer, path: locate(transfer.path) }),
  }
}
