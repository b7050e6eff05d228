import { type DynamicModule, Module } from '@nestjs/common'
import { APP_GUARD } from '@nestjs/core'
import type { Adapters } from '@/adapters'
import { Log } from '@/config/log'
import { Settings } from '@/config/settings'
import { Signer } from '@/config/signer'
import { Database } from '@/database/database'
import { Engines } from '@/engines/engines'
import { AudioModule } from '@/features/audio/audio.module'
import { AuthModule } from '@/features/auth/auth.module'
import { ChatModule } from '@/features/chat/chat.module'
import { EntitlementsModule } from '@/features/entitlements/entitlements.module'
import { Finder } from '@/features/formatting/finder'
import { FormattingModule } from '@/features/formatting/formatting.module'
import { MessagingModule } from '@/features/messaging/messaging.module'
import { NotesModule } from '@/features/notes/notes.module'
import { PrivacyModule } from '@/features/privacy/privacy.module'
import { PurchasesModule } from '@/features/purchases/purchases.module'
import { RoomsModule } from '@/features/rooms/rooms.module'
import { SharingModule } from '@/features/sharing/sharing.module'
import { StatusModule } from '@/features/status/status.module'
import { TranscriptionModule } from '@/features/transcription/transcription.module'
import { TranslateModule } from '@/features/translate/translate.module'
import { TranslationModule } from '@/features/translation/translation.module'
import { UsersModule } from '@/features/users/users.module'
import { VoicesModule } from '@/features/voices/voices.module'
import { AccessGuard } from '@/http/access.guard'
import { JobRunner } from '@/jobs/job-runner'
import { Jobs } from '@/jobs/jobs'
import { WorkersRepository } from '@/jobs/workers.repository'
import { Mailer } from '@/mail/mailer'
import { MediaStore } from '@/media/media-store'
import { Bus } from '@/realtime/bus'
import { SocketRoutes } from '@/realtime/socket-routes'
import { SocketServer } from '@/realtime/socket-server'
import { UserEvents } from '@/realtime/user-events'
import { SignInProviders } from '@/sign-in/sign-in-providers'
import { Stores } from '@/stores/store'

@Module({
  imports: [
    AudioModule,
    AuthModule,
    ChatModule,
    EntitlementsModule,
    FormattingModule,
    MessagingModule,
    NotesModule,
    PrivacyModule,
    PurchasesModule,
    RoomsModule,
    SharingModule,
    StatusModule,
    TranscriptionModule,
    TranslateModule,
    TranslationModule,
    UsersModule,
    VoicesModule,
  ],
})
export class ServerModule {
  static with(settings: Settings, database: Database, adapters: Adapters): DynamicModule {
    const forEveryFeature = [
      { provide: Settings, useValue: settings },
      { provide: Database, useValue: database },
      { provide: Log, useValue: adapters.log },
      { provide: Engines, useValue: adapters.engines },
      { provide: Finder, useValue: adapters.finder },
      { provide: MediaStore, useValue: adapters.media },
      { provide: Mailer, useValue: adapters.mailer },
      { provide: Stores, useValue: adapters.stores },
      { provide: SignInProviders, useValue: adapters.signInProviders },
      Bus,
      Jobs,
      Signer,
      SocketRoutes,
      UserEvents,
    ]
    return {
      module: ServerModule,
      global: true,
      providers: [
        ...forEveryFeature,
        JobRunner,
        SocketServer,
        WorkersRepository,
        { provide: APP_GUARD, useClass: AccessGuard },
      ],
      exports: forEveryFeature,
    }
  }
}
