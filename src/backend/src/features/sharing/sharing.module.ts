import { Module } from '@nestjs/common'
import { AttemptsModule } from '@/features/attempts/attempts.module'
import { LiveModule } from '@/features/live/live.module'
import { NotesModule } from '@/features/notes/notes.module'
import { SharesRepository } from './shares.repository'
import { SharingController } from './sharing.controller'
import { SharingGateway } from './sharing.gateway'
import { SharingService } from './sharing.service'
import { ViewerFiles } from './viewer-files'

@Module({
  imports: [AttemptsModule, LiveModule, NotesModule],
  controllers: [SharingController],
  providers: [SharingGateway, SharingService, SharesRepository, ViewerFiles],
})
export class SharingModule {}
