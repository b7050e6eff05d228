import {
  type DocumentEdits,
  documentEditsSchema,
  type FormatRequest,
  formatRequestSchema,
  type FormattedDoc,
  formattedDocSchema,
} from '@hearleaf/contracts'
import { Body, Controller, Get, Post } from '@nestjs/common'
import { NoteId } from '@/features/notes/note-id'
import { Access, UserId } from '@/http/access'
import { Gives } from '@/http/gives'
import { DocumentsService } from './documents.service'
import { FormattingService } from './formatting.service'

@Controller('notes/:id')
@Access('user')
export class FormattingController {
  constructor(
    private readonly documents: DocumentsService,
    private readonly formatting: FormattingService
  ) {}

  @Post('format')
  @Gives(formattedDocSchema)
  format(
    @UserId() userId: string,
    @NoteId() id: string,
    @Body({ schema: formatRequestSchema.default({}) }) { edition }: FormatRequest
  ): Promise<FormattedDoc> {
    return this.formatting.format(userId, id, edition)
  }

  @Get('formatted')
  @Gives(formattedDocSchema)
  get(@UserId() userId: string, @NoteId() id: string): Promise<FormattedDoc> {
    return this.documents.get(userId, id)
  }

  @Post('formatted/edits')
  @Gives(formattedDocSchema)
  edit(
    @UserId() userId: string,
    @NoteId() id: string,
    @Body({ schema: documentEditsSchema }) request: DocumentEdits
  ): Promise<FormattedDoc> {
    return this.documents.edit(userId, id, request)
  }
}
