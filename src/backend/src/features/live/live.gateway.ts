import { Injectable, type OnModuleInit } from '@nestjs/common'
import { SocketRoutes } from '@/realtime/socket-routes'
import { LiveService } from './live.service'

@Injectable()
export class LiveGateway implements OnModuleInit {
  constructor(
    private readonly routes: SocketRoutes,
    private readonly live: LiveService
  ) {}

  onModuleInit(): void {
    this.routes.on('follow', 'user', (peer, request) =>
      this.live.follow(peer, request.noteId, request)
    )
    this.routes.on('unfollow', 'user', (peer, { noteId }) => this.live.unfollow(peer, noteId))
  }
}
