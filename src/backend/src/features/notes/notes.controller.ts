import {
  type Note,
  noteChangesSchema,
  type NoteInput,
  noteInputSchema,
  noteSchema,
  type SyncPage,
  syncPageSchema,
  syncQuerySchema,
} from '@hearleaf/contracts'
import { Body, Controller, Delete, Get, Patch, Put, Query } from '@nestjs/common'
import { Access, UserId } from '@/http/access'
import { Gives } from '@/http/gives'
import { NoteId } from './note-id'
import { NotesService } from './notes.service'

@Controller()
@Access('user')
export class NotesController {
  constructor(private readonly notes: NotesService) {}

  @Put('notes/:id')
  @Gives(noteSchema)
  put(
    @UserId() userId: string,
    @NoteId() id: string,
    @Body({ schema: noteInputSchema }) input: NoteInput
  ): Promise<Note> {
    return this.notes.put(userId, id, input)
  }

  @Patch('notes/:id')
  @Gives(noteSchema)
  patch(
    @UserId() userId: string,
    @NoteId() id: string,
    @Body({ schema: noteChangesSchema }) input: Partial<NoteInput>
  ): Promise<Note> {
    return this.notes.patch(userId, id, input)
  }

  @Get('notes/:id')
  @Gives(noteSchema)
  get(@UserId() userId: string, @NoteId() id: string): Promise<Note> {
    return this.notes.get(userId, id)
  }

  @Delete('notes/:id')
  @Gives()
  remove(@UserId() userId: string, @NoteId() id: string): Promise<void> {
    return this.notes.remove(userId, id)
  }

  @Get('sync')
  @Gives(syncPageSchema)
  sync(
    @UserId() userId: string,
    @Query({ schema: syncQuerySchema }) { since }: { since: string }
  ): Promise<SyncPage> {
    return this.notes.changesSince(userId, Number(since))
  }
}
