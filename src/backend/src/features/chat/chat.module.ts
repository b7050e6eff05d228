import { Module } from '@nestjs/common'
import { InterpreterModule } from '@/features/interpreter/interpreter.module'
import { ChatController } from './chat.controller'
import { ChatRepository } from './chat.repository'
import { ChatService } from './chat.service'

@Module({
  imports: [InterpreterModule],
  controllers: [ChatController],
  providers: [ChatService, ChatRepository],
  exports: [ChatService],
})
export class ChatModule {}
