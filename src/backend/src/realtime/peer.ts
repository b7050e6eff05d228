import type { Duplex } from 'node:stream'
import { SOCKET_CLOSE, type SocketEvent } from '@hearleaf/contracts'
import { WebSocket } from 'ws'
import type { Session } from '@/http/access'
import { Refusal } from '@/http/refusal'

/** A reader this far behind is cut off. It resumes from its last index when it reconnects. */
const MAX_UNSENT_BYTES = 16 * 1024 ** 2

/** One open socket: a phone, a viewer or a room member. */
export class Peer {
  session: Session | null = null
  private readonly held = new Map<string, () => void>()
  private draining?: Promise<void>

  constructor(
    private readonly socket: WebSocket,
    private readonly connection: Duplex
  ) {
    socket.once('close', () => {
      for (const key of this.held.keys()) this.release(key)
    })
  }

  get isOpen(): boolean {
    return this.socket.readyState === WebSocket.OPEN
  }

  get userId(): string {
    if (!this.session) throw new Refusal('unauthorized')
    return this.session.userId
  }

  get isBackedUp(): boolean {
    return this.connection.writableNeedDrain
  }

  /** Call while it is backed up. Other sockets get their turn first, and a closed one never drains. */
  drained(): Promise<void> {
    this.draining ??= new Promise<void>((resolve) => {
      this.connection.once('drain', () => {
        this.draining = undefined
        setImmediate(resolve)
      })
    })
    return this.draining
  }

  /** Events that are sent together leave in one write. */
  send(event: SocketEvent): void {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.close('tooSlow')
    if (!this.isOpen) return
    this.connection.cork()
    this.socket.send(JSON.stringify(event))
    process.nextTick(() => this.connection.uncork())
  }

  close(reason: keyof typeof SOCKET_CLOSE): void {
    this.socket.close(SOCKET_CLOSE[reason], reason)
  }

  /** Keeps a subscription until `release`, another `hold` of the same key, or the socket's end. */
  hold(key: string, letGo: () => void): void {
    this.release(key)
    if (this.isOpen) this.held.set(key, letGo)
    else letGo()
  }

  release(key: string): void {
    const letGo = this.held.get(key)
    this.held.delete(key)
    letGo?.()
  }
}
