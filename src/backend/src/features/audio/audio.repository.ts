import { Injectable } from '@nestjs/common'
import { and, eq, gt, lt, lte, type SQL, sql } from 'drizzle-orm'
import { Database } from '@/database/database'
import { type Chunk, chunks, livePieces, type PlaybackFile, playbackFiles } from './audio.table'
import type { Excerpt, Span } from './excerpt'

export type PlacedChunk = Chunk & { start: number }

const endOf = (table: typeof chunks | typeof livePieces): SQL =>
  sql`${table.start} + ${table.samples}`

const overlapping = (
  table: typeof chunks | typeof livePieces,
  noteId: string,
  { from, to }: Span
) => and(eq(table.noteId, noteId), lt(table.start, to), gt(endOf(table), from))

@Injectable()
export class AudioRepository {
  constructor(private readonly database: Database) {}

  async findChunk(noteId: string, n: number): Promise<Chunk | undefined> {
    const [chunk] = await this.database.orm
      .select()
      .from(chunks)
      .where(and(eq(chunks.noteId, noteId), eq(chunks.n, n)))
    return chunk
  }

  async insertChunk(chunk: Chunk): Promise<void> {
    await this.database.orm.insert(chunks).values(chunk)
  }

  async placeChunk({ noteId, n }: Chunk, start: number): Promise<void> {
    await this.database.orm
      .update(chunks)
      .set({ start })
      .where(and(eq(chunks.noteId, noteId), eq(chunks.n, n)))
  }

  async chunksIn(noteId: string, span: Span): Promise<PlacedChunk[]> {
    const found = await this.database.orm
      .select()
      .from(chunks)
      .where(overlapping(chunks, noteId, span))
      .orderBy(chunks.start)
    return found as PlacedChunk[]
  }

  async insertLivePiece(noteId: string, piece: Excerpt): Promise<void> {
    await this.database.orm.insert(livePieces).values({ noteId, ...piece })
  }

  livePiecesIn(noteId: string, span: Span): Promise<Excerpt[]> {
    return this.database.orm
      .select()
      .from(livePieces)
      .where(overlapping(livePieces, noteId, span))
      .orderBy(livePieces.start)
  }

  async removeLivePieces(noteId: string, upTo: number): Promise<void> {
    await this.database.orm
      .delete(livePieces)
      .where(and(eq(livePieces.noteId, noteId), lte(endOf(livePieces), upTo)))
  }

  async findPlaybackFile(noteId: string): Promise<PlaybackFile | undefined> {
    const [file] = await this.database.orm
      .select()
      .from(playbackFiles)
      .where(eq(playbackFiles.noteId, noteId))
    return file
  }

  async savePlaybackFile(file: PlaybackFile): Promise<void> {
    await this.database.orm
      .insert(playbackFiles)
      .values(file)
      .onConflictDoUpdate({ target: playbackFiles.noteId, set: file })
  }
}
