import { randomBytes } from 'node:crypto'
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises'
import type { SignedIn } from '@hearleaf/contracts'
import { createCore } from '@/core/core'
import type { Account } from '@/features/account/account'
import { Accounts } from '@/features/account/accounts'
import type { NoteSetup } from '@/features/notes/store/local-note'
import type { Attention } from '@/services/system'
import type { Services } from '@/services/types'
import { AppProcess, createSignal } from './app-process'
import { AudioHardware, type Platform } from './audio-hardware'
import { FaultyLink } from './faulty-link'
import { HandClock } from './hand-clock'
import { MemoryFiles } from './memory-files'
import { createMemoryStore, MemoryDatabases } from './memory-stores'
import { openNodeSocket } from './node-socket'
import type { Sound } from './sound'

export const TICK_MS = 250
const PATIENCE_MS = 150_000
const DEAD_SOCKET = { send(): void {}, close(): void {} }

export const LECTURE: NoteSetup = {
  docType: 'lecture',
  sourceLang: 'en',
  targetLang: 'en',
  translate: false,
  consent: null,
}

/** The app's real core and accounts, without screens, on a device whose time is moved by hand. */
export class SimulatedPhone {
  readonly disk = new MemoryFiles()
  readonly databases = new MemoryDatabases(this.disk)
  readonly audio: AudioHardware
  /** What the app would have sent to the crash reporter. */
  readonly crashes: unknown[] = []
  clock = new HandClock()
  process!: AppProcess
  accounts!: Accounts
  private readonly settings = createMemoryStore()
  private readonly secrets = createMemoryStore()
  private attention: Attention = { foreground: true, keyboard: false }
  private attentionSignal = createSignal<Attention>()
  private networkSignal = createSignal<boolean>()

  private constructor(
    readonly link: FaultyLink,
    platform: Platform,
    sound: Sound
  ) {
    this.audio = new AudioHardware(platform, this.disk, sound)
  }

  static async start(serverUrl: string, platform: Platform, sound: Sound): Promise<SimulatedPhone> {
    const phone = new SimulatedPhone(await FaultyLink.to(serverUrl), platform, sound)
    await phone.launch()
    return phone
  }

  get account(): Account {
    const { account, failure } = this.accounts.store.getState()
    if (!account) throw failure ?? new Error('No account is open')
    return account
  }

  async launch(): Promise<void> {
    this.clock = new HandClock(this.clock.now())
    this.attentionSignal = createSignal()
    this.networkSignal = createSignal()
    this.process = new AppProcess(() => {
      this.audio.abandon()
      this.link.cutConnections()
    })
    this.accounts = new Accounts(createCore(this.services()), this.clock)
    this.accounts.start()
    await this.accounts.core.session.restore()
    await this.untilAccountIsOpen()
  }

  async signIn(signedIn: SignedIn): Promise<void> {
    await this.accounts.core.session.admit(signedIn)
    await this.untilAccountIsOpen()
  }

  /** Starts a recording of the sound from its beginning, and gives the note's id. */
  async record(setup: Partial<NoteSetup> = {}): Promise<string> {
    const { recorder } = this.account
    this.audio.play()
    const refusal = await recorder.start({ ...LECTURE, ...setup })
    if (refusal) throw new Error(`Recording was refused: ${refusal}`)
    return recorder.current!.noteId
  }

  /** The phone's time passes far faster than the server answers. */
  async pass(ms: number, tickMs: number = TICK_MS): Promise<void> {
    await nextTurn()
    for (let left = ms; left > 0; left -= tickMs) {
      this.clock.advance(Math.min(tickMs, left))
      this.audio.advance(Math.min(tickMs, left))
      await nextTurn()
    }
  }

  /** Waits for the server, while `msPerLook` of the phone's time passes between looks. */
  async until(isSo: () => unknown, msPerLook: number = TICK_MS): Promise<void> {
    const deadline = Date.now() + PATIENCE_MS
    while (!(await isSo())) {
      if (Date.now() > deadline) throw new Error(`This never came true: ${String(isSo)}`)
      // While the clock stands still no retry falls due, so a hint from the network ends its delay.
      if (msPerLook === 0 && !this.link.isDown) this.networkSignal.emit(true)
      await this.pass(msPerLook)
      await sleep(5)
    }
  }

  setAirplaneMode(isOn: boolean): void {
    this.link.setDown(isOn)
    this.networkSignal.emit(!isOn)
  }

  attend(changes: Partial<Attention>): void {
    this.attention = { ...this.attention, ...changes }
    this.attentionSignal.emit(this.attention)
  }

  async switchOff(): Promise<void> {
    this.process.die()
    this.link.close()
    for (const name of this.databases.names) await this.databases.remove(name)
  }

  private async untilAccountIsOpen(): Promise<void> {
    const session = this.accounts.core.session.store.getState()
    const userId = 'user' in session ? session.user.id : undefined
    await this.until(() => {
      const { account, failure } = this.accounts.store.getState()
      if (failure) throw failure
      return account?.userId === userId
    }, 0)
    await nextTurn()
  }

  /** Leaves out what only screens use: the player, the voice, sharing and imports. */
  private services(): Services {
    const { process, databases } = this
    const services: Partial<Record<keyof Services, object>> = {
      microphone: process.confine(this.audio),
      audioSession: process.confine(this.audio),
      files: process.confine(this.disk),
      settings: process.confine(this.settings),
      secrets: process.confine(this.secrets),
      databases: {
        open: async (name) => process.confine(await databases.open(name)),
        remove: (name) => databases.remove(name),
      } satisfies Services['databases'],
      network: {
        serverUrl: this.link.url,
        subscribe: this.networkSignal.subscribe,
        openSocket: (...args) => (process.isAlive ? openNodeSocket(...args) : DEAD_SOCKET),
      } satisfies Services['network'],
      system: {
        languages: () => ['en-GB'],
        timeZone: () => 'Europe/London',
        randomBytes,
        attention: () => this.attention,
        onAttentionChange: this.attentionSignal.subscribe,
      } satisfies Partial<Services['system']>,
      billing: { onEntitlementChange: createSignal().subscribe },
      crashes: { report: (error: unknown) => this.crashes.push(error) },
    }
    return services as Services
  }
}
