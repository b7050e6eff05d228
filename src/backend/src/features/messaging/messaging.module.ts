import { Module } from '@nestjs/common'
import { AttemptsModule } from '@/features/attempts/attempts.module'
import { InterpreterModule } from '@/features/interpreter/interpreter.module'
import { UsersModule } from '@/features/users/users.module'
import { ContactsController } from './contacts.controller'
import { ContactsService } from './contacts.service'
import { ConversationsRepository } from './conversations.repository'
import { FriendshipsRepository } from './friendships.repository'
import { InboxGateway } from './inbox.gateway'
import { InboxService } from './inbox.service'
import { MessagesController } from './messages.controller'
import { MessagesRepository } from './messages.repository'
import { MessagesService } from './messages.service'

@Module({
  imports: [AttemptsModule, InterpreterModule, UsersModule],
  controllers: [ContactsController, MessagesController],
  providers: [
    ContactsService,
    ConversationsRepository,
    FriendshipsRepository,
    InboxGateway,
    InboxService,
    MessagesRepository,
    MessagesService,
  ],
  exports: [ContactsService, MessagesService],
})
export class MessagingModule {}
