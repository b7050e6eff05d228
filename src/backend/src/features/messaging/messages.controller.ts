import {
  type Message,
  type MessageKey,
  messageKeySchema,
  type MessagePage,
  messagePageSchema,
  messageQuerySchema,
  messageSchema,
  type NewMessage,
  newMessageSchema,
  readMarkSchema,
} from '@hearleaf/contracts'
import { Body, Controller, Get, Param, Post, Put, Query } from '@nestjs/common'
import { Access, UserId } from '@/http/access'
import { Gives } from '@/http/gives'
import { FriendId } from './friend-id'
import { MessagesService } from './messages.service'

@Controller('contacts/:friendId')
@Access('user')
export class MessagesController {
  constructor(private readonly messages: MessagesService) {}

  @Get('messages')
  @Gives(messagePageSchema)
  changes(
    @UserId() userId: string,
    @FriendId() friendId: string,
    @Query({ schema: messageQuerySchema }) { since }: { since: number }
  ): Promise<MessagePage> {
    return this.messages.changesSince(userId, friendId, since)
  }

  @Put('messages/:id')
  @Gives(messageSchema)
  send(
    @UserId() userId: string,
    @Param({ schema: messageKeySchema }) key: MessageKey,
    @Body({ schema: newMessageSchema }) words: NewMessage
  ): Promise<Message> {
    return this.messages.send(userId, key, words)
  }

  @Post('messages/:id/translation')
  @Gives(messageSchema)
  retranslate(
    @UserId() userId: string,
    @Param({ schema: messageKeySchema }) key: MessageKey
  ): Promise<Message> {
    return this.messages.retranslate(userId, key)
  }

  @Post('read')
  @Gives()
  markRead(
    @UserId() userId: string,
    @FriendId() friendId: string,
    @Body({ schema: readMarkSchema }) { index }: { index: number }
  ): Promise<void> {
    return this.messages.markRead(userId, friendId, index)
  }
}
