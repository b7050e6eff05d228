import { Injectable, type OnModuleInit } from '@nestjs/common'
import { SocketRoutes } from '@/realtime/socket-routes'
import { SharingService } from './sharing.service'

@Injectable()
export class SharingGateway implements OnModuleInit {
  constructor(
    private readonly routes: SocketRoutes,
    private readonly sharing: SharingService
  ) {}

  onModuleInit(): void {
    this.routes.on('view', 'public', (peer, visit) => this.sharing.admit(peer, visit))
  }
}
