import { Module } from '@nestjs/common'
import { EntitlementsModule } from '@/features/entitlements/entitlements.module'
import { NotesModule } from '@/features/notes/notes.module'
import { TranscriptModule } from '@/features/transcript/transcript.module'
import { AudioGate } from './audio-gate'
import { AudioController } from './audio.controller'
import { AudioGateway } from './audio.gateway'
import { AudioRepository } from './audio.repository'
import { ChunksService } from './chunks.service'
import { ImportService } from './import.service'
import { LiveAudioService } from './live-audio.service'
import { PlaybackService } from './playback.service'
import { TimelineService } from './timeline.service'
import { WarmDecoders } from './warm-decoders'

@Module({
  imports: [EntitlementsModule, NotesModule, TranscriptModule],
  controllers: [AudioController],
  providers: [
    AudioGate,
    AudioGateway,
    AudioRepository,
    ChunksService,
    ImportService,
    LiveAudioService,
    PlaybackService,
    TimelineService,
    WarmDecoders,
  ],
  exports: [PlaybackService, TimelineService],
})
export class AudioModule {}
