import { WebSocket } from 'ws'
import type { Socket, SocketHandlers } from '@/services/network'

/** Opens a socket as a phone does, with the token in the handshake. */
export function openNodeSocket(
  url: string,
  token: string | null,
  handlers: SocketHandlers
): Socket {
  const socket = new WebSocket(url, { headers: token ? { authorization: `Bearer ${token}` } : {} })
  socket.on('open', () => handlers.onOpen())
  socket.on('message', (frame) => handlers.onMessage(String(frame)))
  socket.on('close', (code) => handlers.onClose(code))
  // `close` follows each error.
  socket.on('error', () => {})
  return socket
}
