import { Module } from '@nestjs/common'
import { EntitlementsModule } from '@/features/entitlements/entitlements.module'
import { FormattingModule } from '@/features/formatting/formatting.module'
import { NotesModule } from '@/features/notes/notes.module'
import { TranscriptModule } from '@/features/transcript/transcript.module'
import { DraftsService } from './notes/drafts.service'
import { NoteTranslationService } from './notes/note-translation.service'
import { RoundsService } from './notes/rounds.service'
import { TranslateJob } from './notes/translate.job'
import { TranslationController } from './translation.controller'
import { TranslationsRepository } from './translations.repository'
import { TranslatorModule } from './translator.module'

@Module({
  imports: [EntitlementsModule, FormattingModule, NotesModule, TranscriptModule, TranslatorModule],
  controllers: [TranslationController],
  providers: [
    DraftsService,
    NoteTranslationService,
    RoundsService,
    TranslateJob,
    TranslationsRepository,
  ],
  exports: [NoteTranslationService],
})
export class TranslationModule {}
