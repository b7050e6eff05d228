import {
  type Admission,
  type Room,
  type SocketEvent,
  type Utterance,
  type UtteranceReceipt,
  utteranceReceiptSchema,
} from '@hearleaf/contracts'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { type ApiClient, noContent } from '@/api/api-client'
import type { Core } from '@/core/core'
import { SocketClient } from '@/features/sync/socket-client'
import { putClip } from '@/features/talk/api/put-clip'
import { SendQueue } from '@/features/talk/store/send-queue'
import type { Clip, Take } from '@/features/talk/store/take'
import { mergeLines } from '@/features/talk/utils/line'
import type { Clock } from '@/services/clock'
import { newId } from '@/services/new-id'
import { PhraseSender } from './phrase-sender'

export type VisitState = {
  room: Room
  /** Undefined until what was said before has arrived. */
  utterances?: readonly Utterance[]
  /** `unseated` is final: the seat was given up, or taken over on another phone. */
  link: 'connecting' | 'open' | 'lost' | 'unseated'
}

const mayChange = ({ lang, targetLang, translated, problem }: Utterance): boolean =>
  lang !== targetLang && translated === null && problem !== 'pair_unsupported'

/** The index after which something may have been missed. */
function resumePointOf(utterances: readonly Utterance[]): number {
  const unsettled = utterances.find(mayChange)
  return unsettled ? unsettled.index - 1 : (utterances.at(-1)?.index ?? -1)
}

/** One member's stay in a room. It runs on the seat's token alone, so a guest has one too. */
export class RoomVisit {
  readonly store: StoreApi<VisitState>
  readonly queue = new SendQueue()
  private readonly api: ApiClient
  private readonly socket: SocketClient
  private readonly path: string
  /** What was missed is shown all at once, when the last of it is here. */
  private missed: Utterance[] = []

  constructor(
    private readonly core: Core,
    private readonly clock: Clock,
    readonly admission: Admission
  ) {
    this.store = createStore<VisitState>(() => ({ room: admission.room, link: 'connecting' }))
    this.api = core.publicApi.withCredentials({
      token: () => admission.token,
      onRefused: () => this.unseat(),
    })
    this.socket = new SocketClient(core.services.network, clock)
    this.path = `/rooms/${admission.room.id}`
  }

  /** Gives the function that hangs up. The seat stays until `leave`. */
  connect(onError: (error: unknown) => void): () => void {
    const stopListening = this.socket.listen({
      onOpen: () => {
        const after = resumePointOf(this.store.getState().utterances ?? [])
        this.socket.send({ kind: 'enter', token: this.admission.token, after })
        this.core.connection.report(true)
        this.queue.resume().catch(onError)
      },
      onEvent: (event) => this.onEvent(event),
      onClose: () => this.store.setState({ link: 'lost' }),
    })
    this.socket.connect(null)
    return () => {
      stopListening()
      this.socket.disconnect()
      this.queue.clear()
    }
  }

  sendTyped(text: string): void {
    const id = this.newId()
    const send = (): Promise<unknown> =>
      this.api.put(`${this.path}/utterances/${id}`, { text }, utteranceReceiptSchema)
    void this.queue.add({ id, text, lang: this.admission.listenLang, send })
  }

  /** Rejects with the server's refusal, or where the take held no speech. */
  sendSpoken(take: Take): Promise<void> {
    const sender = new PhraseSender(take, {
      clock: this.clock,
      queue: this.queue,
      newId: () => this.newId(),
      put: (id, clip) => this.putPhrase(id, clip),
    })
    return sender.run(this.admission.listenLang)
  }

  async retranslate(utterance: Utterance): Promise<void> {
    await this.api.post(`${this.path}/utterances/${utterance.id}/translation`, undefined, noContent)
  }

  /** A seat that could not be given back goes to someone else after a while. */
  leave(): void {
    this.api.post(`${this.path}/leave`, undefined, noContent).catch(() => undefined)
  }

  private putPhrase(id: string, clip: Clip): Promise<UtteranceReceipt> {
    const params = { continues: String(clip.continues) }
    return putClip(
      this.api,
      `${this.path}/utterances/${id}/audio`,
      clip,
      utteranceReceiptSchema,
      params
    )
  }

  private newId(): string {
    return newId(this.core.services.system)
  }

  private onEvent(event: SocketEvent): void {
    const { room, utterances = [], link } = this.store.getState()
    if (event.kind === 'refused') {
      if (event.code === 'room_ended') this.store.setState({ room: { ...room, state: 'ended' } })
      this.unseat()
    } else if (event.kind === 'room') {
      const caughtUp = mergeLines(utterances, this.missed.splice(0))
      this.store.setState({ room: event.room, utterances: caughtUp, link: 'open' })
    } else if (event.kind === 'utterance') {
      if (link === 'open')
        this.store.setState({ utterances: mergeLines(utterances, [event.utterance]) })
      else this.missed.push(event.utterance)
    }
  }

  private unseat(): void {
    this.socket.disconnect()
    this.store.setState(({ utterances = [] }) => ({ utterances, link: 'unseated' }))
  }
}
