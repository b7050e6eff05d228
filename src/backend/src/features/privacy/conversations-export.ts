import { Injectable } from '@nestjs/common'
import { ChatService } from '@/features/chat/chat.service'
import { ContactsService } from '@/features/messaging/contacts.service'
import { MessagesService } from '@/features/messaging/messages.service'
import { RoomsService } from '@/features/rooms/rooms.service'
import { UtterancesService } from '@/features/rooms/utterances.service'
import { TranslateService } from '@/features/translate/translate.service'

@Injectable()
export class ConversationsExport {
  constructor(
    private readonly translate: TranslateService,
    private readonly chat: ChatService,
    private readonly contacts: ContactsService,
    private readonly messages: MessagesService,
    private readonly rooms: RoomsService,
    private readonly utterances: UtterancesService
  ) {}

  async of(userId: string): Promise<object> {
    return {
      translations: await this.translate.history(userId),
      chatTurns: await this.chat.turnsOf(userId),
      contacts: await this.contacts.list(userId),
      messages: await this.messages.allOf(userId),
      hostedRooms: await this.rooms.hostedBy(userId, { withEnded: true }),
      roomUtterances: await this.utterances.saidBy(userId),
    }
  }
}
