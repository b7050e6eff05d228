import { Module } from '@nestjs/common'
import { EntitlementsModule } from '@/features/entitlements/entitlements.module'
import { TranscriptionModule } from '@/features/transcription/transcription.module'
import { TranslatorModule } from '@/features/translation/translator.module'
import { HearingService } from './hearing.service'
import { RenderingService } from './rendering.service'

/** What Translate, Live Chat, messages and rooms share: hearing, translating, and their prices. */
@Module({
  imports: [EntitlementsModule, TranscriptionModule, TranslatorModule],
  providers: [HearingService, RenderingService],
  exports: [HearingService, RenderingService],
})
export class InterpreterModule {}
