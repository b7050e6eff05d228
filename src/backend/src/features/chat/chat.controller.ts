import {
  type ChatTurn,
  chatTurnSchema,
  idSchema,
  type TurnKey,
  turnKeySchema,
  type TurnSetup,
  turnSetupSchema,
  type TypedTurn,
  typedTurnSchema,
} from '@hearleaf/contracts'
import { Body, Controller, Delete, Param, Put, Query, Req } from '@nestjs/common'
import type { Request } from 'express'
import { readClip, TakesClip } from '@/features/interpreter/spoken-clip'
import { Access, UserId } from '@/http/access'
import { Gives } from '@/http/gives'
import { ChatService } from './chat.service'

@Controller('chats/:sessionId')
@Access('user')
export class ChatController {
  constructor(private readonly chat: ChatService) {}

  @Put('turns/:id')
  @Gives(chatTurnSchema)
  addTyped(
    @UserId() userId: string,
    @Param({ schema: turnKeySchema }) key: TurnKey,
    @Body({ schema: typedTurnSchema }) turn: TypedTurn
  ): Promise<ChatTurn> {
    return this.chat.addTyped(userId, { ...key, ...turn })
  }

  @Put('turns/:id/audio')
  @TakesClip()
  @Gives(chatTurnSchema)
  async addSpoken(
    @UserId() userId: string,
    @Param({ schema: turnKeySchema }) key: TurnKey,
    @Query({ schema: turnSetupSchema }) setup: TurnSetup,
    @Req() request: Request
  ): Promise<ChatTurn> {
    return this.chat.addSpoken(userId, { ...key, ...setup }, await readClip(request))
  }

  @Delete()
  @Gives()
  remove(
    @UserId() userId: string,
    @Param('sessionId', { schema: idSchema }) sessionId: string
  ): Promise<void> {
    return this.chat.remove(userId, sessionId)
  }
}
