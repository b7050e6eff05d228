import { Module } from '@nestjs/common'
import { NotesModule } from '@/features/notes/notes.module'
import { TranscriptModule } from '@/features/transcript/transcript.module'
import { LiveGateway } from './live.gateway'
import { LiveService } from './live.service'
import { WatchersRepository } from './watchers.repository'
import { WatchersService } from './watchers.service'

@Module({
  imports: [NotesModule, TranscriptModule],
  providers: [LiveGateway, LiveService, WatchersService, WatchersRepository],
  exports: [LiveService, WatchersService],
})
export class LiveModule {}
