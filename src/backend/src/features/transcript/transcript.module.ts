import { Module } from '@nestjs/common'
import { EntitlementsModule } from '@/features/entitlements/entitlements.module'
import { NotesModule } from '@/features/notes/notes.module'
import { GapsRepository } from './gaps.repository'
import { RevisionsService } from './revisions.service'
import { SegmentsRepository } from './segments.repository'
import { TranscriptController } from './transcript.controller'
import { TranscriptService } from './transcript.service'

@Module({
  imports: [EntitlementsModule, NotesModule],
  controllers: [TranscriptController],
  providers: [TranscriptService, RevisionsService, SegmentsRepository, GapsRepository],
  exports: [TranscriptService],
})
export class TranscriptModule {}
