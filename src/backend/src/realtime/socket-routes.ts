import { type SocketRequest, socketRequestSchema } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import type { AccessRule } from '@/http/access'
import { Refusal } from '@/http/refusal'
import type { Peer } from './peer'

/** A binary frame is always live audio. */
type Incoming = SocketRequest | { kind: 'audio'; frame: Buffer }

type Handler<Request> = (peer: Peer, request: Request) => unknown

function parseFrame(frame: Buffer, isBinary: boolean): Incoming | null {
  try {
    return isBinary
      ? { kind: 'audio', frame }
      : socketRequestSchema.parse(JSON.parse(frame.toString()))
  } catch {
    return null
  }
}

/** Where gateways declare the socket requests that they answer, each with its access rule. */
@Injectable()
export class SocketRoutes {
  private readonly routes = new Map<string, { access: AccessRule; handle: Handler<never> }>()

  /** Call in `onModuleInit`. A peer's requests run one at a time. A thrown `Refusal` is sent back. */
  on<Kind extends Incoming['kind']>(
    kind: Kind,
    access: AccessRule,
    handle: Handler<Extract<Incoming, { kind: Kind }>>
  ): void {
    this.routes.set(kind, { access, handle })
  }

  async dispatch(peer: Peer, frame: Buffer, isBinary: boolean): Promise<void> {
    const request = parseFrame(frame, isBinary)
    const route = request && this.routes.get(request.kind)
    if (!route) return peer.close('malformed')
    if (route.access === 'user' && !peer.session) return peer.close('unauthorized')
    try {
      await route.handle(peer, request as never)
    } catch (error) {
      if (!(error instanceof Refusal)) throw error
      peer.send({ kind: 'refused', request: request.kind, ...error.body })
    }
  }
}
