import {
  applyNoteEvent,
  EMPTY_TRANSCRIPT,
  type LiveTranscript,
  resumePointOf,
  SOCKET_PATH,
  type SocketRequest,
  type ViewerEvent,
  viewerEventSchema,
} from '@hearleaf/contracts'
import ReconnectingWebSocket from 'partysocket/ws'

const HEARTBEAT_MS = 10_000
/** Events come in bursts, which are drawn together. */
const DRAW_DELAY_MS = 20

export type Session = {
  transcript: LiveTranscript
  /** The last three are final. `over` keeps the text, and the two refusals never had any. */
  link: 'connecting' | 'open' | 'lost' | 'over' | 'notFound' | 'full'
}

export const NEW_SESSION: Session = { transcript: EMPTY_TRANSCRIPT, link: 'connecting' }

/** Follows a share, through any outage, until it ends or the function that it gives is called. */
export function watchShare(token: string, onChange: (session: Session) => void): () => void {
  let session = NEW_SESSION
  let pass: string | undefined
  let isAnswered = true
  let drawTimer: number | undefined

  const socket = new ReconnectingWebSocket(
    location.origin.replace(/^http/, 'ws') + SOCKET_PATH,
    null,
    {
      // The random part keeps a full hall from coming back at one instant.
      minReconnectionDelay: 500 + Math.random() * 1000,
      maxReconnectionDelay: 5000,
      connectionTimeout: 15_000,
      maxEnqueuedMessages: 0,
    }
  )
  const send = (request: SocketRequest): void => void socket.send(JSON.stringify(request))

  const heartbeat = setInterval(() => {
    if (socket.readyState !== socket.OPEN) return
    if (!isAnswered || session.link === 'lost') return socket.reconnect()
    isAnswered = false
    send({ kind: 'ping' })
  }, HEARTBEAT_MS)

  function update(changes: Partial<Session>): void {
    session = { ...session, ...changes }
    drawTimer ??= window.setTimeout(() => {
      drawTimer = undefined
      onChange(session)
    }, DRAW_DELAY_MS)
  }

  function hangUp(): void {
    clearInterval(heartbeat)
    socket.onclose = null
    socket.close()
  }

  function finish(link: Session['link']): void {
    hangUp()
    update({ link })
  }

  function receive(event: ViewerEvent): void {
    if (event.kind === 'refused') {
      const isFull = event.code === 'share_full'
      // A page that has text keeps it, and asks for a seat again at the next heartbeat.
      if (!session.transcript.note) finish(isFull ? 'full' : 'notFound')
      else if (!isFull) finish('over')
    } else if (event.kind === 'admitted') {
      pass = event.pass
      update({ link: 'open' })
    } else {
      update({ transcript: applyNoteEvent(session.transcript, event) })
      if (event.kind === 'ended' && event.cause !== 'stopped') finish('over')
    }
  }

  socket.onopen = () => {
    isAnswered = true
    send({ kind: 'view', token, pass, ...resumePointOf(session.transcript) })
  }
  socket.onclose = () => update({ link: 'lost' })
  socket.onmessage = ({ data }) => {
    isAnswered = true
    const event = viewerEventSchema.safeParse(JSON.parse(data))
    if (event.success) receive(event.data)
  }

  return () => {
    hangUp()
    clearTimeout(drawTimer)
  }
}
