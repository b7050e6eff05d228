import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import { type SocketEvent, type SocketRequest, socketRequestSchema } from '@hearleaf/contracts'
import { type WebSocket, WebSocketServer } from 'ws'

export type Step =
  /** Waits until the client has sent a request of this kind. */
  | { after: SocketRequest['kind'] }
  | { send: SocketEvent | string }
  | { close: number }
  /** Stops answering pings, as a connection does that has died unnoticed. */
  | { fallSilent: true }

/** A local WebSocket server that replays one script to each connection, in turn. */
export class ScriptedSocketServer {
  /** What each connection has sent, pings aside. */
  readonly received: SocketRequest[][] = []

  private constructor(
    private readonly server: WebSocketServer,
    scripts: Step[][]
  ) {
    server.on('connection', (socket) => void this.replay(socket, scripts[this.received.length]))
  }

  static async start(scripts: Step[][]): Promise<ScriptedSocketServer> {
    const server = new WebSocketServer({ host: '127.0.0.1', port: 0 })
    await once(server, 'listening')
    return new ScriptedSocketServer(server, scripts)
  }

  get url(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`
  }

  stop(): void {
    for (const socket of this.server.clients) socket.terminate()
    this.server.close()
  }

  private async replay(socket: WebSocket, script: Step[] = []): Promise<void> {
    const requests: SocketRequest[] = []
    let isSilent = false
    const send = (event: SocketEvent | string): void =>
      socket.send(typeof event === 'string' ? event : JSON.stringify(event))

    this.received.push(requests)
    socket.on('message', (frame, isAudio) => {
      if (isAudio) return
      const request = socketRequestSchema.parse(JSON.parse(String(frame)))
      if (request.kind !== 'ping') requests.push(request)
      else if (!isSilent) send({ kind: 'pong' })
    })
    for (const step of script) {
      if ('send' in step) send(step.send)
      else if ('close' in step) socket.close(step.close)
      else if ('fallSilent' in step) isSilent = true
      else while (!requests.some(({ kind }) => kind === step.after)) await once(socket, 'message')
    }
  }
}
