import { decodeLiveFrame } from '@hearleaf/contracts'
import { Injectable, type OnModuleInit } from '@nestjs/common'
import { SocketRoutes } from '@/realtime/socket-routes'
import { LiveAudioService } from './live-audio.service'

@Injectable()
export class AudioGateway implements OnModuleInit {
  constructor(
    private readonly routes: SocketRoutes,
    private readonly liveAudio: LiveAudioService
  ) {}

  onModuleInit(): void {
    this.routes.on('audio', 'user', async (peer, request) => {
      const frame = decodeLiveFrame(request.frame)
      if (!frame) return peer.close('malformed')
      const position = await this.liveAudio.receive(peer.userId, frame)
      peer.send({ kind: 'heard', noteId: frame.noteId, position })
    })
  }
}
