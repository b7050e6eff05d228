import {
  SOCKET_CLOSE,
  SOCKET_PATH,
  type SocketEvent,
  socketEventSchema,
  type SocketRequest,
} from '@hearleaf/contracts'
import { parseJson } from '@/api/parse-json'
import { Alarm, type Clock } from '@/services/clock'
import type { Network, Socket } from '@/services/network'
import { retryDelayMs } from './retry'

const QUIET_MS = 10_000
const ANSWER_MS = 15_000

export type SocketListener = {
  /** The server keeps nothing of an earlier connection, so this is where to subscribe. */
  onOpen?(): void
  onEvent?(event: SocketEvent): void
  /** Also follows each attempt that failed. */
  onClose?(): void
  /** The server refused this token. The client stays closed until the next `connect`. */
  onUnauthorized?(token: string): void
}

/** A WebSocket to the server that comes back by itself, for as long as that takes. */
export class SocketClient {
  private readonly listeners = new Set<SocketListener>()
  private readonly reconnection: Alarm
  private readonly heartbeat: Alarm
  private connection?: { socket: Socket; isOpen: boolean }
  private stopWatchingNetwork?: () => void
  private token: string | null = null
  private failures = 0

  constructor(
    private readonly network: Network,
    clock: Clock
  ) {
    this.reconnection = new Alarm(clock)
    this.heartbeat = new Alarm(clock)
  }

  get isOpen(): boolean {
    return this.connection?.isOpen ?? false
  }

  connect(token: string | null): void {
    this.disconnect()
    this.token = token
    this.stopWatchingNetwork = this.network.subscribe((isOnline) =>
      isOnline ? this.hurry() : this.reconnectLater()
    )
    this.open()
  }

  disconnect(): void {
    this.stopWatchingNetwork?.()
    this.stopWatchingNetwork = undefined
    this.reconnection.clear()
    this.failures = 0
    this.close()
  }

  /** Reconnects now instead of when the delay is over. */
  hurry(): void {
    if (this.reconnection.isSet) this.open()
  }

  listen(listener: SocketListener): () => void {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  /** Nothing is queued: while the socket is closed, the request is dropped. */
  send(request: SocketRequest | Uint8Array): void {
    if (!this.connection?.isOpen) return
    this.connection.socket.send(request instanceof Uint8Array ? request : JSON.stringify(request))
  }

  private open(): void {
    this.reconnection.clear()
    const url = this.network.serverUrl.replace(/^http/, 'ws') + SOCKET_PATH
    const isCurrent = (): boolean => this.connection?.socket === socket
    const socket = this.network.openSocket(url, this.token, {
      onOpen: () => isCurrent() && this.onOpen(socket),
      onMessage: (text) => isCurrent() && this.onMessage(text),
      onClose: (code) => isCurrent() && this.onClose(code),
    })
    this.connection = { socket, isOpen: false }
    this.heartbeat.set(ANSWER_MS, () => this.reconnectLater())
  }

  private close(): void {
    const { connection } = this
    if (!connection) return
    this.connection = undefined
    this.heartbeat.clear()
    connection.socket.close()
    for (const listener of this.listeners) listener.onClose?.()
  }

  private reconnectLater(): void {
    this.failures += 1
    this.reconnection.set(retryDelayMs(this.failures, Math.random()), () => this.open())
    this.close()
  }

  /** A dead connection can look open for many minutes, so a quiet server has to prove itself. */
  private ping(): void {
    this.send({ kind: 'ping' })
    this.heartbeat.set(ANSWER_MS, () => this.reconnectLater())
  }

  private onOpen(socket: Socket): void {
    this.connection = { socket, isOpen: true }
    for (const listener of this.listeners) listener.onOpen?.()
    this.ping()
  }

  private onMessage(text: string): void {
    this.heartbeat.set(QUIET_MS, () => this.ping())
    // An event that this version of the app does not know is ignored.
    const event = socketEventSchema.safeParse(parseJson(text)).data
    if (!event) return
    // Only now, so that a server which accepts and then closes is not hammered.
    if (event.kind === 'pong') this.failures = 0
    for (const listener of this.listeners) listener.onEvent?.(event)
  }

  private onClose(code: number): void {
    const { token } = this
    if (code !== SOCKET_CLOSE.unauthorized || token === null) return this.reconnectLater()
    this.disconnect()
    for (const listener of this.listeners) listener.onUnauthorized?.(token)
  }
}
