import { SAMPLES_PER_MS } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { NoteMediaService } from '@/features/notes/note-media.service'
import type { NoteKey } from '@/features/notes/note-record'
import { BYTES_PER_SAMPLE, needsDecoding, samplesOf } from '@/media/encoded-audio'
import { AudioRepository, type PlacedChunk } from './audio.repository'
import { chunkName } from './chunk-name'
import { cutExcerpt, cutWav, type Excerpt, groupByFormat, joinExcerpts, type Span } from './excerpt'
import { WarmDecoders } from './warm-decoders'

/**
 * An AAC frame decodes rightly only after the one before it, and a resampler looks both ways. So a
 * read takes this much more on each side, across chunk edges: one frame at the lowest rate.
 */
const MARGIN_SAMPLES = 2304

/** Resampling can round a length. A result that is shorter by more has lost a damaged frame. */
const ROUNDING_SAMPLES = 128

type Decoded = Pick<Excerpt, 'start' | 'bytes'>

/** Reads a note's chunks and live audio as one run of 16 kHz mono samples. */
@Injectable()
export class TimelineService {
  constructor(
    private readonly audio: AudioRepository,
    private readonly media: NoteMediaService,
    private readonly decoders: WarmDecoders
  ) {}

  async read(note: NoteKey, fromMs: number, toMs: number): Promise<Int16Array> {
    const span = { from: fromMs * SAMPLES_PER_MS, to: toMs * SAMPLES_PER_MS }
    return samplesOf(await this.readPcm(note, span))
  }

  /** Always as long as the span. What cannot be decoded is silent, so later audio keeps its place. */
  async readPcm(note: NoteKey, { from, to }: Span): Promise<Buffer> {
    const pcm = Buffer.alloc((to - from) * BYTES_PER_SAMPLE)
    const excerpts = await this.excerptsIn(note, {
      from: from - MARGIN_SAMPLES,
      to: to + MARGIN_SAMPLES,
    })
    for (const group of groupByFormat(excerpts)) {
      for (const { start, bytes } of await this.decode(note.id, group)) {
        const offset = (start - from) * BYTES_PER_SAMPLE
        bytes.subarray(Math.max(0, -offset)).copy(pcm, Math.max(0, offset))
      }
    }
    return pcm
  }

  async readChunk(
    note: NoteKey,
    chunk: PlacedChunk,
    firstByte = 0,
    endByte = chunk.dataBytes
  ): Promise<Buffer> {
    const range = { start: chunk.dataOffset + firstByte, end: chunk.dataOffset + endByte - 1 }
    const stream = await this.media.read(note, chunkName(chunk), range)
    return Buffer.concat(await stream.toArray())
  }

  private async excerptsIn(note: NoteKey, span: Span): Promise<Excerpt[]> {
    // In this order, since a chunk that arrives in between replaces its live pieces.
    const livePieces = await this.audio.livePiecesIn(note.id, span)
    const chunks = await this.audio.chunksIn(note.id, span)
    const excerpts: Excerpt[] = []
    let from = span.from
    for (const chunk of chunks) {
      excerpts.push(await this.excerptOf(note, chunk, span))
      from = chunk.start + chunk.samples
    }
    const uncovered = livePieces.filter(
      ({ start, samples }) => from < Math.min(start + samples, span.to)
    )
    return excerpts.concat(uncovered.map((piece) => cutExcerpt(piece, { from, to: span.to })))
  }

  private async excerptOf(note: NoteKey, chunk: PlacedChunk, span: Span): Promise<Excerpt> {
    const { format } = chunk
    if (format.encoding === 'aac') {
      return cutExcerpt({ ...chunk, bytes: await this.readChunk(note, chunk) }, span)
    }
    const { firstByte, endByte, ...placement } = cutWav(chunk.start, format, chunk.dataBytes, span)
    return { ...placement, format, bytes: await this.readChunk(note, chunk, firstByte, endByte) }
  }

  private async decode(noteId: string, group: Excerpt[]): Promise<Decoded[]> {
    if (!needsDecoding(group[0]!.format)) return group
    const joined = joinExcerpts(group)
    const pcm = await this.decoders.decode(noteId, joined)
    const isWhole = pcm.length / BYTES_PER_SAMPLE > joined.samples - ROUNDING_SAMPLES
    if (isWhole || group.length === 1) {
      return [{ start: joined.start, bytes: pcm.subarray(0, joined.samples * BYTES_PER_SAMPLE) }]
    }
    // Halving confines the damage to its own chunk.
    const half = Math.ceil(group.length / 2)
    const first = await this.decode(noteId, group.slice(0, half))
    return first.concat(await this.decode(noteId, group.slice(half)))
  }
}
