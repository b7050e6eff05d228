import {
  HISTORY_LENGTH,
  type HistoryClearing,
  historyClearingSchema,
  translationHistorySchema,
  type TranslationItem,
  translationItemSchema,
  type TranslationRequest,
  translationRequestSchema,
} from '@hearleaf/contracts'
import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common'
import { Access, UserId } from '@/http/access'
import { Gives } from '@/http/gives'
import { TranslateService } from './translate.service'

@Controller('translations')
@Access('user')
export class TranslateController {
  constructor(private readonly translations: TranslateService) {}

  @Post()
  @Gives(translationItemSchema)
  translate(
    @UserId() userId: string,
    @Body({ schema: translationRequestSchema }) request: TranslationRequest
  ): Promise<TranslationItem> {
    return this.translations.translate(userId, request)
  }

  @Get()
  @Gives(translationHistorySchema)
  async history(@UserId() userId: string): Promise<{ items: TranslationItem[] }> {
    return { items: await this.translations.history(userId, HISTORY_LENGTH) }
  }

  @Delete()
  @Gives()
  clear(
    @UserId() userId: string,
    @Query({ schema: historyClearingSchema }) clearing: HistoryClearing
  ): Promise<void> {
    return this.translations.clear(userId, clearing)
  }
}
