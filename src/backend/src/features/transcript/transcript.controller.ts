import {
  type ClearRequest,
  clearSchema,
  type Note,
  noteSchema,
  type SegmentPage,
  segmentPageSchema,
  segmentQuerySchema,
  type TranscribeCost,
  transcribeCostSchema,
  type TranscribeRequest,
  transcribeSchema,
} from '@hearleaf/contracts'
import { Body, Controller, Get, Post, Query } from '@nestjs/common'
import { NoteId } from '@/features/notes/note-id'
import { Access, UserId } from '@/http/access'
import { Gives } from '@/http/gives'
import { RevisionsService } from './revisions.service'
import { TranscriptService } from './transcript.service'

@Controller('notes/:id')
@Access('user')
export class TranscriptController {
  constructor(
    private readonly transcript: TranscriptService,
    private readonly revisions: RevisionsService
  ) {}

  @Get('segments')
  @Gives(segmentPageSchema)
  segments(
    @UserId() userId: string,
    @NoteId() id: string,
    @Query({ schema: segmentQuerySchema }) { after }: { after: number }
  ): Promise<SegmentPage> {
    return this.transcript.page(userId, id, after)
  }

  @Post('clear')
  @Gives(noteSchema)
  clear(
    @UserId() userId: string,
    @NoteId() id: string,
    @Body({ schema: clearSchema.default({}) }) request: ClearRequest
  ): Promise<Note> {
    return this.revisions.clear({ userId, id }, request)
  }

  @Post('transcribe')
  @Gives(noteSchema)
  transcribe(
    @UserId() userId: string,
    @NoteId() id: string,
    @Body({ schema: transcribeSchema }) request: TranscribeRequest
  ): Promise<Note> {
    return this.revisions.transcribe({ userId, id }, request)
  }

  @Get('transcribe/cost')
  @Gives(transcribeCostSchema)
  cost(@UserId() userId: string, @NoteId() id: string): Promise<TranscribeCost> {
    return this.revisions.cost({ userId, id })
  }
}
