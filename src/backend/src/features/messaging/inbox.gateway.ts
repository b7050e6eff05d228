import { Injectable, type OnModuleInit } from '@nestjs/common'
import { SocketRoutes } from '@/realtime/socket-routes'
import { InboxService } from './inbox.service'

@Injectable()
export class InboxGateway implements OnModuleInit {
  constructor(
    private readonly routes: SocketRoutes,
    private readonly inbox: InboxService
  ) {}

  onModuleInit(): void {
    this.routes.on('inbox', 'user', (peer) => this.inbox.attach(peer))
  }
}
