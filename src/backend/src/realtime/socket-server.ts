import type { IncomingMessage, Server } from 'node:http'
import { LIMITS, SOCKET_PATH } from '@hearleaf/contracts'
import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common'
import { HttpAdapterHost } from '@nestjs/core'
import { type WebSocket, WebSocketServer } from 'ws'
import { Log } from '@/config/log'
import { bearerToken, TokenReader } from '@/http/access'
import { Peer } from './peer'
import { SocketRoutes } from './socket-routes'
import { UserEvents } from './user-events'

const PING_MS = 15_000
/** Per ping period. Live PCM needs 60 frames and half a megabyte, and more while it catches up. */
const MAX_FRAMES = 1000
const MAX_BYTES = 16 * 1024 ** 2
const SERVICE_RESTART = 1012

/** Accepts sockets, learns whose they are, and drops the dead and the flooding. */
@Injectable()
export class SocketServer implements OnModuleInit, OnModuleDestroy {
  private server?: WebSocketServer

  constructor(
    private readonly http: HttpAdapterHost,
    private readonly routes: SocketRoutes,
    private readonly tokens: TokenReader,
    private readonly userEvents: UserEvents,
    private readonly log: Log
  ) {}

  onModuleInit(): void {
    this.routes.on('ping', 'public', (peer) => peer.send({ kind: 'pong' }))
    this.routes.on('authenticate', 'public', (peer, { token }) => this.authenticate(peer, token))
    const server = new WebSocketServer({
      noServer: true,
      path: SOCKET_PATH,
      maxPayload: LIMITS.socketFrameBytes,
    })
    this.server = server
    const http: Server = this.http.httpAdapter.getHttpServer()
    http.on('upgrade', (request, connection, head) => {
      server.handleUpgrade(request, connection, head, (socket) => this.accept(socket, request))
    })
  }

  onModuleDestroy(): void {
    this.server?.close()
    for (const socket of this.server?.clients ?? []) {
      socket.close(SERVICE_RESTART)
      setTimeout(() => socket.terminate(), 1000).unref()
    }
  }

  /** A phone cannot read the status of a refused handshake, so a bad token gets a close code. */
  private async authenticate(peer: Peer, token: string): Promise<void> {
    const session = await this.tokens.readToken(token)
    if (!session || peer.session) return peer.close('unauthorized')
    this.userEvents.attach(peer, session)
    // The session may have ended just before the socket began to listen for that.
    if (!(await this.tokens.readToken(token))) peer.close('unauthorized')
  }

  private accept(socket: WebSocket, request: IncomingMessage): void {
    const peer = new Peer(socket, request.socket)
    let queue = Promise.resolve()
    const enqueue = (work: () => Promise<void>): void => {
      queue = queue
        .then(() => (peer.isOpen ? work() : undefined))
        .catch((err: unknown) => {
          if (peer.isOpen) this.log.error({ err }, 'A socket request failed')
          peer.close('failed')
        })
    }
    const token = bearerToken(request.headers.authorization)
    if (token) enqueue(() => this.authenticate(peer, token))

    let period = { answered: true, frames: 0, bytes: 0 }
    const pinger = setInterval(() => {
      if (!period.answered && period.frames === 0) return socket.terminate()
      period = { answered: false, frames: 0, bytes: 0 }
      socket.ping()
    }, PING_MS)
    socket.on('pong', () => (period.answered = true))
    socket.on('close', () => clearInterval(pinger))
    // ws has already closed the socket, with the code that names the fault.
    socket.on('error', () => {})
    socket.on('message', (frame: Buffer, isBinary) => {
      period.frames += 1
      period.bytes += frame.length
      if (period.frames > MAX_FRAMES || period.bytes > MAX_BYTES) peer.close('flooding')
      else enqueue(() => this.routes.dispatch(peer, frame, isBinary))
    })
  }
}
