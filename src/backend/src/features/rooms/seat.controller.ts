import {
  clipQuerySchema,
  idSchema,
  typedUtteranceSchema,
  type UtteranceReceipt,
  utteranceReceiptSchema,
} from '@hearleaf/contracts'
import { Body, Controller, Param, Post, Put, Query, Req, UseGuards } from '@nestjs/common'
import { ApiBearerAuth, ApiParam } from '@nestjs/swagger'
import type { Request } from 'express'
import { readClip, TakesClip } from '@/features/interpreter/spoken-clip'
import { Access } from '@/http/access'
import { Gives } from '@/http/gives'
import { RoomTranslator } from './room-translator'
import { SeatGuard, SeatHolder } from './seat.guard'
import { type Member, SeatsService } from './seats.service'
import { UtterancesService } from './utterances.service'

const UtteranceId = (): ParameterDecorator => Param('id', { schema: idSchema })

/** These take a seat's token in the place of a session's. */
@Controller('rooms/:roomId')
@Access('public')
@UseGuards(SeatGuard)
@ApiBearerAuth()
@ApiParam({ name: 'roomId', type: String })
export class SeatController {
  constructor(
    private readonly seats: SeatsService,
    private readonly utterances: UtterancesService,
    private readonly translator: RoomTranslator
  ) {}

  @Put('utterances/:id')
  @Gives(utteranceReceiptSchema)
  addTyped(
    @SeatHolder() member: Member,
    @UtteranceId() id: string,
    @Body({ schema: typedUtteranceSchema }) { text }: { text: string }
  ): Promise<UtteranceReceipt> {
    return this.utterances.addTyped(member, id, text)
  }

  @Put('utterances/:id/audio')
  @TakesClip()
  @Gives(utteranceReceiptSchema)
  async addSpoken(
    @SeatHolder() member: Member,
    @UtteranceId() id: string,
    @Query({ schema: clipQuerySchema }) { continues }: { continues: boolean },
    @Req() request: Request
  ): Promise<UtteranceReceipt> {
    return this.utterances.addSpoken(member, id, await readClip(request), continues)
  }

  @Post('utterances/:id/translation')
  @Gives()
  retranslate(@SeatHolder() member: Member, @UtteranceId() id: string): Promise<void> {
    return this.translator.retry(member, id)
  }

  @Post('leave')
  @Gives()
  leave(@SeatHolder() member: Member): Promise<void> {
    return this.seats.leave(member)
  }
}
