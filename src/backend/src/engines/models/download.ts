import { createHash } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { open, rename, rm } from 'node:fs/promises'
import { pipeline } from 'node:stream/promises'
import { Failure } from '@/config/failure'

type Download = {
  url: string
  target: string
  sha256?: string
  signal: AbortSignal
  onProgress(bytes: number, totalBytes: number): void
}

async function hashOf(file: string): Promise<string> {
  const hash = createHash('sha256')
  await pipeline(createReadStream(file), hash)
  return hash.digest('hex')
}

/** `target` appears only once it is whole. A file with a checksum carries on where it was cut off. */
export async function download(request: Download): Promise<void> {
  const { url, target, sha256, signal, onProgress } = request
  const partial = `${target}.part`
  const file = await open(partial, 'a')
  try {
    // Asking for the last byte again keeps the range valid when only the rename was missed.
    const resumeAt = sha256 ? Math.max(0, (await file.stat()).size - 1) : 0
    const response = await fetch(url, {
      signal,
      headers: resumeAt > 0 ? { range: `bytes=${resumeAt}-` } : {},
    })
    if (!response.ok || !response.body) {
      if (response.status === 416) await file.truncate(0)
      throw new Failure(`HTTP ${response.status}`)
    }
    let bytes = response.status === 206 ? resumeAt : 0
    const totalBytes = bytes + Number(response.headers.get('content-length'))
    await file.truncate(bytes)
    for await (const piece of response.body) {
      await file.appendFile(piece)
      bytes += piece.length
      onProgress(bytes, totalBytes)
    }
    await file.sync()
  } finally {
    await file.close()
  }
  if (sha256 && sha256 !== (await hashOf(partial))) {
    await rm(partial)
    throw new Failure('wrong checksum')
  }
  await rename(partial, target)
}
