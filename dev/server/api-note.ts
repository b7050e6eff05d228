import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import {
  chunkPath,
  encodeLiveFrame,
  type Gap,
  type Lang,
  type Note,
  noteSchema,
  type NoteState,
  SAMPLE_RATE,
  type Segment,
  segmentPageSchema,
  writeWav,
} from '@hearleaf/contracts'
import type { Answer, ApiClient } from './api-client'

export const CHUNK_SAMPLES = 30 * SAMPLE_RATE

export const bytesOf = (pcm: Int16Array): Uint8Array =>
  new Uint8Array(pcm.buffer, pcm.byteOffset, pcm.byteLength)

export async function bodyOf(call: Promise<Answer>): Promise<unknown> {
  const { status, body } = await call
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`)
  return body
}

/** One note, recorded through the API as a phone would. Audio is 16-bit mono at 16 kHz. */
export class ApiNote {
  readonly id = randomUUID()
  readonly path = `/notes/${this.id}`
  private chunkCount = 0

  private constructor(
    readonly client: ApiClient,
    private readonly lang: Lang
  ) {}

  static async create(client: ApiClient, lang: Lang = 'en'): Promise<ApiNote> {
    const note = new ApiNote(client, lang)
    await note.setState('recording')
    return note
  }

  async setState(state: Exclude<NoteState, 'stopped'>): Promise<void> {
    const fields = { title: '', docType: 'lecture', sourceLang: this.lang, targetLang: this.lang }
    await bodyOf(this.client.put(this.path, { ...fields, state }))
  }

  /** Adds the audio in chunks of 30 seconds. */
  async upload(pcm: Int16Array, gapBefore?: Gap): Promise<void> {
    for (let start = 0; start < pcm.length; start += CHUNK_SAMPLES) {
      const path = chunkPath(this.id, this.chunkCount++, start === 0 ? gapBefore : undefined)
      const wav = writeWav(bytesOf(pcm.subarray(start, start + CHUNK_SAMPLES)))
      await bodyOf(this.client.put(path, wav, { 'content-type': 'audio/wav' }))
    }
  }

  liveFrame(position: number, pcm: Int16Array): Uint8Array {
    return encodeLiveFrame({ noteId: this.id, format: 'pcm', position, audio: bytesOf(pcm) })
  }

  async import(file: Uint8Array): Promise<void> {
    await bodyOf(this.client.put(`${this.path}/import`, file))
  }

  async stop(): Promise<void> {
    await bodyOf(this.client.post(`${this.path}/stop`, { chunkCount: this.chunkCount }))
  }

  async read(): Promise<Note> {
    return noteSchema.parse(await bodyOf(this.client.get(this.path)))
  }

  async segments(after = -1): Promise<Segment[]> {
    const answer = this.client.get(`${this.path}/segments?after=${after}`)
    const { segments, more } = segmentPageSchema.parse(await bodyOf(answer))
    return more ? segments.concat(await this.segments(segments.at(-1)?.index)) : segments
  }

  /** Waits for all the text of a stopped note. */
  async transcript(): Promise<Segment[]> {
    while ((await this.read()).transcription === 'pending') await sleep(100)
    return this.segments()
  }
}
