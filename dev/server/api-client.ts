import { once } from 'node:events'
import {
  SOCKET_PATH,
  type SocketEvent,
  socketEventSchema,
  type SocketRequest,
} from '@hearleaf/contracts'
import { WebSocket } from 'ws'

/** `body` is parsed where the answer is JSON, and a Buffer otherwise. */
export type Answer = { status: number; headers: Headers; body: unknown }

export type ClientSocket = {
  raw: WebSocket
  /** Every event so far, checked against the contract. */
  events: SocketEvent[]
  /** Resolves with the close code. */
  closed: Promise<number>
  send(request: SocketRequest | Uint8Array): void
}

export type Call = (
  path: string,
  body?: unknown,
  headers?: Record<string, string>
) => Promise<Answer>

/** Calls the API as an outside program would. Bytes go as they are, and any other body as JSON. */
export class ApiClient {
  readonly get = this.caller('GET')
  readonly post = this.caller('POST')
  readonly put = this.caller('PUT')
  readonly patch = this.caller('PATCH')
  readonly delete = this.caller('DELETE')

  constructor(
    readonly url: string,
    readonly token?: string
  ) {}

  async request(method: string, ...[path, body, headers]: Parameters<Call>): Promise<Answer> {
    const isJson = body !== undefined && !(body instanceof Uint8Array)
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...this.authorization(),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as Uint8Array | undefined),
      redirect: 'manual',
    })
    const givesJson = response.headers.get('content-type')?.startsWith('application/json')
    return {
      status: response.status,
      headers: response.headers,
      body: givesJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    }
  }

  async openSocket(): Promise<ClientSocket> {
    const raw = new WebSocket(this.url + SOCKET_PATH, { headers: this.authorization() })
    const events: SocketEvent[] = []
    raw.on('message', (frame) => events.push(socketEventSchema.parse(JSON.parse(String(frame)))))
    const closed = new Promise<number>((resolve) => raw.once('close', resolve))
    await once(raw, 'open')
    return {
      raw,
      events,
      closed,
      send: (request) =>
        raw.send(request instanceof Uint8Array ? request : JSON.stringify(request)),
    }
  }

  private authorization(): Record<string, string> {
    return this.token ? { authorization: `Bearer ${this.token}` } : {}
  }

  private caller(method: string): Call {
    return (...call) => this.request(method, ...call)
  }
}
