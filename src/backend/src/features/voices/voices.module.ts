import { Module } from '@nestjs/common'
import { AttemptsModule } from '@/features/attempts/attempts.module'
import { EntitlementsModule } from '@/features/entitlements/entitlements.module'
import { TranscriptionModule } from '@/features/transcription/transcription.module'
import { UsersModule } from '@/features/users/users.module'
import { MyVoiceRepository } from './my-voice.repository'
import { MyVoiceService } from './my-voice.service'
import { VoicesController } from './voices.controller'
import { VoicesService } from './voices.service'

@Module({
  imports: [AttemptsModule, EntitlementsModule, TranscriptionModule, UsersModule],
  controllers: [VoicesController],
  providers: [MyVoiceRepository, MyVoiceService, VoicesService],
  exports: [MyVoiceService],
})
export class VoicesModule {}
