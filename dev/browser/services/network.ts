import type { SocketRequest } from '@hearleaf/contracts'
import type { Network } from '@/services/network'
import { apiPathOf } from '../api-path'
import type { Controls } from '../controls/controls'

export function createNetwork(controls: Controls): Network {
  return {
    serverUrl: location.origin + apiPathOf(controls.phoneName),
    subscribe: (listener) => controls.onChange('airplane', (on) => listener(!on)),
    openSocket(url, token, handlers) {
      const socket = new WebSocket(url)
      const unsubscribe = controls.onChange('airplane', (on) => on && socket.close())
      socket.onopen = () => {
        // A browser cannot set the handshake's header.
        if (token)
          socket.send(JSON.stringify({ kind: 'authenticate', token } satisfies SocketRequest))
        handlers.onOpen()
      }
      socket.onmessage = ({ data }) => handlers.onMessage(data)
      socket.onclose = ({ code }) => {
        unsubscribe()
        handlers.onClose(code)
      }
      return {
        send(data) {
          if (socket.readyState > WebSocket.OPEN) return
          socket.send(typeof data === 'string' ? data : new Uint8Array(data))
        },
        close: () => socket.close(),
      }
    },
  }
}
