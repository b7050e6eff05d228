import { Injectable, type OnModuleInit } from '@nestjs/common'
import { SocketRoutes } from '@/realtime/socket-routes'
import { RoomFeeds } from './room-feeds'

@Injectable()
export class RoomsGateway implements OnModuleInit {
  constructor(
    private readonly routes: SocketRoutes,
    private readonly feeds: RoomFeeds
  ) {}

  onModuleInit(): void {
    this.routes.on('enter', 'public', (peer, { token, after }) =>
      this.feeds.enter(peer, token, after)
    )
  }
}
