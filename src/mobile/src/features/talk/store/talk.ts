import { LONGEST_CLIP_MS } from '@hearleaf/contracts'
import pLimit from 'p-limit'
import { createStore } from 'zustand/vanilla'
import type { ClaimAudio } from '@/features/recording/hooks/useAudioClaim'
import { Alarm, type Clock } from '@/services/clock'
import { newScratchPath } from '@/services/scratch-files'
import type { Services } from '@/services/types'
import { Take } from './take'

const STALLED_MS = 5000
/** A recorder needs a moment to stop. */
const LONGEST_TURN_MS = LONGEST_CLIP_MS - 1500

/** A `turn` has to fit one clip. A `stream` is sent in parts, and may go on for any time. */
export type TalkKind = 'turn' | 'stream'

type TalkNotice = 'busy' | 'interrupted' | 'tooLong'

type Surroundings = {
  services: Pick<Services, 'files' | 'microphone' | 'system'>
  clock: Clock
  claim: ClaimAudio
  onDenied(): void
  onNotice(notice: TalkNotice): void
}

type TalkState = {
  /** Which of a screen's buttons has the microphone, or is asking for it. */
  owner: string | null
  isListening: boolean
  decibels: number
}

const IDLE: TalkState = { owner: null, isListening: false, decibels: -Infinity }

/** The microphone behind a screen's talk buttons. It needs no account. */
export class Talk {
  readonly store = createStore<TalkState>(() => IDLE)
  private readonly inTurn = pLimit(1)
  private readonly watchdog: Alarm
  private readonly deadline: Alarm
  private take?: Take
  private cleanUps: (() => void)[] = []

  constructor(
    private readonly kind: TalkKind,
    private readonly surroundings: Surroundings
  ) {
    this.watchdog = new Alarm(surroundings.clock)
    this.deadline = new Alarm(surroundings.clock)
  }

  get isBusy(): boolean {
    return this.store.getState().owner !== null
  }

  /** Gives null where the microphone is not to be had. */
  async start(owner: string): Promise<Take | null> {
    if (this.isBusy) return null
    this.store.setState({ owner })
    const take = await this.inTurn(() => this.open()).catch(() => {
      this.surroundings.onNotice('busy')
      return null
    })
    if (!take) await this.finish()
    return take
  }

  finish(): Promise<void> {
    return this.inTurn(async () => {
      const { take } = this
      this.take = undefined
      this.watchdog.clear()
      this.deadline.clear()
      // Whatever a recorder that fails to stop has written is on the disk all the same.
      if (take) await this.surroundings.services.microphone.stop().catch(() => undefined)
      take?.close()
      for (const cleanUp of this.cleanUps.splice(0)) cleanUp()
      this.store.setState(IDLE)
    })
  }

  private async open(): Promise<Take | null> {
    const { services, claim, onDenied } = this.surroundings
    const { files, microphone, system } = services
    if ((await microphone.requestPermission()) === 'denied') {
      onDenied()
      return null
    }
    const release = await claim(() => this.finish())
    if (!release) return null
    this.cleanUps.push(release)

    const take = new Take(files, await newScratchPath(services, microphone.format))
    await microphone.start(take.path, (decibels) => {
      take.meter(decibels)
      this.store.setState({ decibels })
    })
    this.take = take
    this.store.setState({ isListening: true })
    // In the background, a phone gives silence to all but a note's recording.
    this.cleanUps.push(
      system.onAttentionChange(({ foreground }) => foreground || this.breakOff('interrupted'))
    )
    if (this.kind === 'turn') this.deadline.set(LONGEST_TURN_MS, () => this.breakOff('tooLong'))
    this.watchGrowth(take, null)
    return take
  }

  /** A call stops the recorder without a word. */
  private watchGrowth(take: Take, knownSize: number | null): void {
    this.watchdog.set(STALLED_MS, async () => {
      const size = await this.surroundings.services.files.size(take.path).catch(() => null)
      if (this.take !== take) return
      if (size === knownSize) this.breakOff('interrupted')
      else this.watchGrowth(take, size)
    })
  }

  private breakOff(notice: TalkNotice): void {
    this.surroundings.onNotice(notice)
    void this.finish()
  }
}
