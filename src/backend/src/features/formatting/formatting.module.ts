import { Module } from '@nestjs/common'
import { EntitlementsModule } from '@/features/entitlements/entitlements.module'
import { NotesModule } from '@/features/notes/notes.module'
import { TranscriptModule } from '@/features/transcript/transcript.module'
import { DocumentsRepository } from './documents.repository'
import { DocumentsService } from './documents.service'
import { FormatJob } from './format.job'
import { FormattingController } from './formatting.controller'
import { FormattingService } from './formatting.service'
import { RunsService } from './runs.service'

@Module({
  imports: [EntitlementsModule, NotesModule, TranscriptModule],
  controllers: [FormattingController],
  providers: [DocumentsRepository, DocumentsService, FormatJob, FormattingService, RunsService],
  exports: [DocumentsService],
})
export class FormattingModule {}
