import axios from 'axios'
import type { Files } from '@/services/storage'
import type { Controls } from '../controls/controls'
import type { Disk } from '../storage/disk'

export function createFiles(controls: Controls, { files }: Disk): Files {
  async function write(path: string, bytes: Uint8Array): Promise<void> {
    if (controls.state.diskFull) throw new Error('No space left on device')
    await files.write(path, bytes)
  }

  return {
    size: (path) => files.size(path),
    read: (path, offset, length) => files.read(path, offset, length),
    write,
    writeAt: (path, offset, bytes) => files.writeAt(path, offset, bytes),
    move: (from, to) => files.move(from, to),
    remove: (path) => files.remove(path),
    makeFolder: (path) => files.makeFolder(path),

    async freeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate()
      return controls.state.diskFull ? 0 : quota - usage
    },

    async upload({ path, url, headers, signal, onProgress }) {
      const { status, data } = await axios.put<string>(url, await files.snapshot(path), {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      })
      return { status, body: data }
    },

    async download({ path, url, headers, signal, onProgress }) {
      const answer = await axios.get<ArrayBuffer>(url, {
        headers,
        signal,
        responseType: 'arraybuffer',
        validateStatus: null,
        onDownloadProgress: ({ progress }) => onProgress?.(progress ?? 0),
      })
      const { status, data } = answer
      const contentType = String(answer.headers['content-type'])
      if (status !== 200) return { status, contentType, body: new TextDecoder().decode(data) }
      await write(path, new Uint8Array(data))
      return { status, contentType, body: '' }
    },
  }
}
