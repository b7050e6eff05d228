import {
  type Lang,
  type Note,
  noteSchema,
  type NoteTranslation,
  noteTranslationCostSchema,
  noteTranslationQuerySchema,
  noteTranslationRequestSchema,
  noteTranslationSchema,
} from '@hearleaf/contracts'
import { Body, Controller, Get, Post, Query } from '@nestjs/common'
import { NoteId } from '@/features/notes/note-id'
import { Access, UserId } from '@/http/access'
import { Gives } from '@/http/gives'
import { NoteTranslationService } from './notes/note-translation.service'

@Controller('notes/:id/translation')
@Access('user')
export class TranslationController {
  constructor(private readonly translation: NoteTranslationService) {}

  @Get()
  @Gives(noteTranslationSchema)
  get(
    @UserId() userId: string,
    @NoteId() id: string,
    @Query({ schema: noteTranslationQuerySchema }) { since }: { since: number }
  ): Promise<NoteTranslation> {
    return this.translation.get(userId, id, since)
  }

  @Post()
  @Gives(noteSchema)
  request(
    @UserId() userId: string,
    @NoteId() id: string,
    @Body({ schema: noteTranslationRequestSchema }) { lang }: { lang: Lang }
  ): Promise<Note> {
    return this.translation.request(userId, id, lang)
  }

  @Get('cost')
  @Gives(noteTranslationCostSchema)
  async cost(
    @UserId() userId: string,
    @NoteId() id: string,
    @Query({ schema: noteTranslationRequestSchema }) { lang }: { lang: Lang }
  ): Promise<{ translations: number }> {
    return { translations: await this.translation.cost(userId, id, lang) }
  }
}
