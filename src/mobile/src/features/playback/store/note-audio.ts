import { createStore } from 'zustand/vanilla'
import { ApiError, failedWith } from '@/api/api-error'
import type { Account } from '@/features/account/account'
import { type AudioSpan, readAudioSpans } from '@/features/recording/capture/local-audio'

export const SERVER_AUDIO_TYPE = 'audio/mp4'

/** A request that fails only after this long has timed out, on the phone or at a proxy. */
const TIMED_OUT_MS = 25_000

/** Finds a note's audio on this phone, and fetches it where it is not there. */
export class NoteAudio {
  /** How far the download has got, from 0 to 1. Null while there is none. */
  readonly progress = createStore<number | null>(() => null)
  private download?: { file: Promise<string | null>; transfer: AbortController }

  constructor(
    private readonly account: Account,
    private readonly noteId: string
  ) {}

  get durationMs(): number {
    return this.account.notes.get(this.noteId)?.durationMs ?? 0
  }

  async spans(): Promise<AudioSpan[]> {
    const own = await readAudioSpans(this.account, this.noteId)
    if (own.length > 0) return own
    const endMs = this.durationMs
    const path = await this.serverFile()
    return path ? [{ path, fileStartMs: 0, startMs: 0, endMs }] : []
  }

  /** The path of one M4A file with all the audio that the server holds. Null if called off. */
  serverFile(): Promise<string | null> {
    if (!this.download) {
      const transfer = new AbortController()
      const file = this.fetch(transfer.signal)
        .catch((error) => (transfer.signal.aborted ? null : Promise.reject(error)))
        .finally(() => {
          this.download = undefined
          this.progress.setState(null, true)
        })
      this.download = { file, transfer }
    }
    return this.download.file
  }

  cancelDownload(): void {
    this.download?.transfer.abort()
  }

  private async fetch(signal: AbortSignal): Promise<string> {
    const { audioCache, database, notes, services } = this.account
    const audioMs = notes.get(this.noteId)?.audioMs
    if (!audioMs) throw new ApiError('no_audio')
    const folder = `${this.account.noteFolder(this.noteId)}/download`
    // The length is in the name, since a note that is still being recorded elsewhere grows.
    const path = `${folder}/${audioMs}.m4a`
    if (await services.files.size(path)) return path

    this.progress.setState(0, true)
    const partial = `${folder}/partial`
    await services.files.remove(folder)
    await services.files.makeFolder(folder)
    await this.downloadTo(partial, signal)
    const bytes = (await services.files.size(partial)) ?? 0
    await database.write((transaction) => audioCache.add(transaction, this.noteId, bytes))
    await services.files.move(partial, path)
    return path
  }

  /** The server may need minutes to make a long note's file, and carries on after a timeout. */
  private async downloadTo(path: string, signal: AbortSignal): Promise<void> {
    const { api, clock, socket } = this.account
    const askedAt = clock.now()
    let hasBegun = false
    const onProgress = (fraction: number): void => {
      hasBegun = true
      if (this.download) this.progress.setState(fraction, true)
    }
    try {
      await api.download(`/notes/${this.noteId}/audio`, SERVER_AUDIO_TYPE, {
        path,
        signal,
        onProgress,
      })
    } catch (error) {
      const hasTimedOut = failedWith(error, 'offline') && clock.now() - askedAt >= TIMED_OUT_MS
      if (!hasTimedOut || hasBegun || !socket.isOpen || signal.aborted) throw error
      await this.downloadTo(path, signal)
    }
  }
}
