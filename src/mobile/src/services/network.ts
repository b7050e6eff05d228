import type { Subscribe } from './subscribe'

export type SocketHandlers = {
  onOpen(): void
  onMessage(text: string): void
  onClose(code: number): void
}

export type Socket = {
  send(data: string | Uint8Array): void
  close(): void
}

export type Network = {
  /** The API's address, without a trailing slash. */
  serverUrl: string
  /** A hint that the device went on or offline. Only an answer proves that the server is there. */
  subscribe: Subscribe<boolean>
  /** With a token, the socket is signed in for all that is sent from `onOpen` on. */
  openSocket(url: string, token: string | null, handlers: SocketHandlers): Socket
}
