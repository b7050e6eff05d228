import {
  chunkNumberSchema,
  type ChunkQuery,
  chunkQuerySchema,
  type ChunkReceipt,
  chunkReceiptSchema,
  LIMITS,
  type Note,
  noteSchema,
  stopSchema,
} from '@hearleaf/contracts'
import { Body, Controller, Get, Param, Post, Put, Query, Req, Res } from '@nestjs/common'
import { ApiBody, ApiConsumes, ApiOkResponse, ApiProduces } from '@nestjs/swagger'
import type { Request, Response } from 'express'
import { NoteId } from '@/features/notes/note-id'
import { Access, UserId } from '@/http/access'
import { BYTES, Gives } from '@/http/gives'
import { readUpload } from '@/media/upload'
import { ChunksService } from './chunks.service'
import { ImportService } from './import.service'
import { PlaybackService } from './playback.service'
import { sendPlayable } from './send-playable'

@Controller('notes/:id')
@Access('user')
export class AudioController {
  constructor(
    private readonly chunks: ChunksService,
    private readonly imports: ImportService,
    private readonly playback: PlaybackService
  ) {}

  @Put('chunks/:n')
  @ApiConsumes('audio/wav', 'audio/aac')
  @ApiBody(BYTES)
  @Gives(chunkReceiptSchema)
  async putChunk(
    @UserId() userId: string,
    @NoteId() id: string,
    @Param('n', { schema: chunkNumberSchema }) n: number,
    @Query({ schema: chunkQuerySchema }) { gapCause, gapMs }: ChunkQuery,
    @Req() request: Request
  ): Promise<ChunkReceipt> {
    const gap = gapCause ? { cause: gapCause, lengthMs: gapMs } : null
    const body = readUpload(request, LIMITS.chunkBytes, 'chunk_too_large')
    return { sha256: await this.chunks.receive({ userId, id }, { n, gap, body }) }
  }

  @Post('stop')
  @Gives(noteSchema)
  stop(
    @UserId() userId: string,
    @NoteId() id: string,
    @Body({ schema: stopSchema }) { chunkCount }: { chunkCount: number }
  ): Promise<Note> {
    return this.chunks.stop({ userId, id }, chunkCount)
  }

  @Put('import')
  @ApiConsumes('application/octet-stream')
  @ApiBody(BYTES)
  @Gives(noteSchema)
  import(@UserId() userId: string, @NoteId() id: string, @Req() request: Request): Promise<Note> {
    return this.imports.receive(
      { userId, id },
      readUpload(request, LIMITS.importBytes, 'import_too_large')
    )
  }

  @Get('audio')
  @ApiProduces('audio/mp4')
  @ApiOkResponse(BYTES)
  async play(
    @UserId() userId: string,
    @NoteId() id: string,
    @Req() request: Request,
    @Res() response: Response
  ): Promise<void> {
    await sendPlayable(await this.playback.get({ userId, id }), request, response)
  }
}
