import { isDeepStrictEqual } from 'node:util'
import { SAMPLE_RATE } from '@hearleaf/contracts'
import { Injectable, type OnApplicationShutdown } from '@nestjs/common'
import { Decoder } from '@/media/decoder'
import type { AudioFormat } from '@/media/encoded-audio'
import type { Excerpt } from './excerpt'

const IDLE_MS = 10_000

/** What Android phones record. */
export const PHONE_AAC: AudioFormat = { encoding: 'aac', sampleRate: SAMPLE_RATE, channels: 1 }

/**
 * Starting ffmpeg costs as much as decoding minutes of audio, and a live note is read four times a
 * second. So each note keeps its process for a while.
 */
@Injectable()
export class WarmDecoders implements OnApplicationShutdown {
  private readonly idle = new Map<string, { decoder: Decoder; expiry: NodeJS.Timeout }>()

  onApplicationShutdown(): void {
    for (const noteId of this.idle.keys()) this.take(noteId)?.close()
  }

  async decode(noteId: string, { format, bytes, start, samples }: Excerpt): Promise<Buffer> {
    if (!isDeepStrictEqual(format, PHONE_AAC)) return new Decoder(format).decodeLast(bytes)
    // The first frame has none before it to flush out what the decoder heard last.
    if (start === 0) this.take(noteId)?.close()
    const decoder = this.take(noteId) ?? new Decoder(format)
    const pcm = await decoder.decodeMore(bytes, samples)
    this.take(noteId)?.close()
    const expiry = setTimeout(() => this.take(noteId)?.close(), IDLE_MS)
    this.idle.set(noteId, { decoder, expiry })
    return pcm
  }

  private take(noteId: string): Decoder | undefined {
    const kept = this.idle.get(noteId)
    this.idle.delete(noteId)
    clearTimeout(kept?.expiry)
    return kept?.decoder.isOpen ? kept.decoder : undefined
  }
}
