import { Module } from '@nestjs/common'
import { AudioModule } from '../audio/audio.module'
import { LiveModule } from '../live/live.module'
import { NotesModule } from '../notes/notes.module'
import { TranscriptModule } from '../transcript/transcript.module'
import { TranscriptionService } from './transcription.service'
import { TurnsService } from './turns.service'

@Module({
  imports: [AudioModule, LiveModule, NotesModule, TranscriptModule],
  providers: [TranscriptionService, TurnsService],
  exports: [TurnsService],
})
export class TranscriptionModule {}
