import { safeFileName } from '@/device/safe-file-name'
import type { Files } from '@/services/storage'
import type { Exchange } from '@/services/system'
import type { Controls } from '../controls/controls'
import { pickMediaFile } from '../pick-media-file'
import type { Disk } from '../storage/disk'

const RETURN_MS = 3000

/** A browser cannot catch the app's own links, so the dev server returns to `signed-in.html`. */
function openSignInPage(url: string): Promise<string | null> {
  const popup = window.open(url, '_blank', 'width=420,height=640')
  const returns = new BroadcastChannel('signed-in')
  return new Promise((resolve) => {
    // The server's opener policy makes the popup look closed just before it returns.
    const watch = setInterval(() => {
      if (popup?.closed !== false) setTimeout(() => finish(null), RETURN_MS)
    }, 250)
    returns.onmessage = ({ data }) => finish(data)

    function finish(link: string | null): void {
      clearInterval(watch)
      returns.close()
      resolve(link)
    }
  })
}

export function createExchange(controls: Controls, disk: Disk, files: Files): Exchange {
  return {
    async copyText(text) {
      controls.report({ kind: 'copied', text })
      await navigator.clipboard.writeText(text)
    },
    shareText: async (text, title) => controls.report({ kind: 'shared', text, detail: title }),
    async shareFile({ path, name, mimeType }) {
      // A copy, since the app may remove its file once the sheet has closed.
      const bytes = await (await disk.files.snapshot(path)).arrayBuffer()
      const url = URL.createObjectURL(new Blob([bytes], { type: mimeType }))
      controls.report({ kind: 'shared', text: safeFileName(name), detail: mimeType, url })
    },
    async pickRecording() {
      const file = await pickMediaFile()
      if (!file) return null
      return {
        name: file.name,
        bytes: file.size,
        copyTo: async (path) => files.write(path, new Uint8Array(await file.arrayBuffer())),
      }
    },
    openSignInPage,
  }
}
