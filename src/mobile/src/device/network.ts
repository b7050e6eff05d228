import NetInfo from '@react-native-community/netinfo'
import type { Network, Socket, SocketHandlers } from '@/services/network'

const CLOSED_ABNORMALLY = 1006

function openSocket(url: string, token: string | null, handlers: SocketHandlers): Socket {
  const options = token ? { headers: { Authorization: `Bearer ${token}` } } : undefined
  const socket = new WebSocket(url, null, options)
  let closed = false

  // Android ignores a close during the handshake, and opens the socket all the same.
  socket.onopen = () => (closed ? socket.close() : handlers.onOpen())
  socket.onmessage = ({ data }) => handlers.onMessage(data)
  socket.onclose = ({ code }) => handlers.onClose(code ?? CLOSED_ABNORMALLY)

  return {
    send: (data) => socket.send(data),
    close() {
      closed = true
      socket.close()
    },
  }
}

export function createNetwork(serverUrl: string): Network {
  // Left alone, the library probes an address of Google's.
  NetInfo.configure({ reachabilityShouldRun: () => false })

  return {
    serverUrl,
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    openSocket,
  }
}
