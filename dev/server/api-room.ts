import { randomUUID } from 'node:crypto'
import {
  type Admission,
  admissionSchema,
  type JoinRoom,
  type NewRoom,
  type Room,
  roomSchema,
  type Utterance,
  writeWav,
} from '@hearleaf/contracts'
import { type Answer, ApiClient, type ClientSocket } from './api-client'
import { bytesOf } from './api-note'

/** A member of a room, as an outside program would be one. */
export class ApiSeat {
  readonly client: ApiClient
  readonly room: Room
  readonly path: string

  constructor(url: string, { room, token }: Admission) {
    this.client = new ApiClient(url, token)
    this.room = room
    this.path = `/rooms/${room.id}`
  }

  /** Opens a room, starts it, and gives its host's seat. */
  static async host(account: ApiClient, fields: Partial<NewRoom> = {}): Promise<ApiSeat> {
    const request = { kind: 'party', name: 'Old town walk', sourceLang: 'en', ...fields }
    const { id, code, sourceLang } = roomSchema.parse((await account.post('/rooms', request)).body)
    await account.post(`/rooms/${id}/start`)
    return ApiSeat.join(account, { code, displayName: 'Host', listenLang: sourceLang })
  }

  static async join(client: ApiClient, fields: Partial<JoinRoom>): Promise<ApiSeat> {
    const answer = await client.post('/rooms/join', {
      displayName: 'Guest',
      listenLang: 'en',
      ...fields,
    })
    return new ApiSeat(client.url, admissionSchema.parse(answer.body))
  }

  /** Resolves once the server has sent what was missed, or has refused. */
  async listen(after = -1): Promise<ClientSocket> {
    const socket = await new ApiClient(this.client.url).openSocket()
    socket.send({ kind: 'enter', token: this.client.token!, after })
    await new Promise<void>((resolve) => {
      socket.raw.on('message', () => socket.events.at(-1)?.kind !== 'utterance' && resolve())
    })
    return socket
  }

  type(text: string, id: string = randomUUID()): Promise<Answer> {
    return this.client.put(`${this.path}/utterances/${id}`, { text })
  }

  speak(pcm: Int16Array, { id = randomUUID(), continues = false } = {}): Promise<Answer> {
    const path = `${this.path}/utterances/${id}/audio?continues=${continues}`
    return this.client.put(path, writeWav(bytesOf(pcm)))
  }
}

/** The latest form of each utterance that a socket got, in the order in which they first came. */
export function utterancesOf({ events }: ClientSocket): Utterance[] {
  const latest = new Map<number, Utterance>()
  for (const event of events) {
    if (event.kind === 'utterance') latest.set(event.utterance.index, event.utterance)
  }
  return [...latest.values()]
}
