import { mkdtemp, readdir, rm, stat } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

const PREFIX = 'hearleaf-audio-'
/** Longer than any upload and its conversion. */
const ABANDONED_AFTER_MS = 6 * 60 * 60_000

export async function inScratchFolder<T>(work: (folder: string) => Promise<T>): Promise<T> {
  const folder = await mkdtemp(path.join(tmpdir(), PREFIX))
  try {
    return await work(folder)
  } finally {
    await rm(folder, { recursive: true, force: true })
  }
}

/** A killed server leaves users' audio behind. Folders that are not ours to remove are passed over. */
export async function removeAbandonedScratchFolders(): Promise<void> {
  const names = await readdir(tmpdir()).catch(() => [])
  const folders = names
    .filter((name) => name.startsWith(PREFIX))
    .map((name) => path.join(tmpdir(), name))
  await Promise.allSettled(
    folders.map(async (folder) => {
      const { mtimeMs } = await stat(folder)
      if (Date.now() - mtimeMs > ABANDONED_AFTER_MS) await rm(folder, { recursive: true })
    })
  )
}
