import { Module } from '@nestjs/common'
import { AudioModule } from '@/features/audio/audio.module'
import { AuthModule } from '@/features/auth/auth.module'
import { ChatModule } from '@/features/chat/chat.module'
import { EntitlementsModule } from '@/features/entitlements/entitlements.module'
import { FormattingModule } from '@/features/formatting/formatting.module'
import { MessagingModule } from '@/features/messaging/messaging.module'
import { NotesModule } from '@/features/notes/notes.module'
import { PurchasesModule } from '@/features/purchases/purchases.module'
import { RoomsModule } from '@/features/rooms/rooms.module'
import { TranscriptModule } from '@/features/transcript/transcript.module'
import { TranslateModule } from '@/features/translate/translate.module'
import { TranslationModule } from '@/features/translation/translation.module'
import { UsersModule } from '@/features/users/users.module'
import { VoicesModule } from '@/features/voices/voices.module'
import { ConversationsExport } from './conversations-export'
import { DeletedAccountsController } from './deleted-accounts.controller'
import { DeletedAccountsRepository } from './deleted-accounts.repository'
import { DeletionService } from './deletion.service'
import { ExportService } from './export.service'
import { PrivacyController } from './privacy.controller'

@Module({
  imports: [
    AudioModule,
    AuthModule,
    ChatModule,
    EntitlementsModule,
    FormattingModule,
    MessagingModule,
    NotesModule,
    PurchasesModule,
    RoomsModule,
    TranscriptModule,
    TranslateModule,
    TranslationModule,
    UsersModule,
    VoicesModule,
  ],
  controllers: [DeletedAccountsController, PrivacyController],
  providers: [ConversationsExport, DeletedAccountsRepository, DeletionService, ExportService],
})
export class PrivacyModule {}
