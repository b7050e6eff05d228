import { SAMPLE_RATE } from '@hearleaf/contracts'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Checkout } from '@/services/billing'
import { AIRPLANE_COOKIE, apiPathOf } from '../api-path'

export type Conditions = {
  airplane: boolean
  call: boolean
  dictation: boolean
  background: boolean
  microphoneDenied: boolean
  diskFull: boolean
  noVoices: boolean
}

/** Something that left the app. `url` opens a shared file. */
export type Output = {
  kind: 'spoken' | 'copied' | 'shared' | 'notified' | 'opened' | 'vibrated'
  text: string
  detail?: string
  url?: string
}

/** An audio file in the microphone's place. `heard` counts the samples recorded so far. */
export type Tape = { name: string; samples: Float32Array; heard: number }

export type ControlsState = Conditions & {
  tape: Tape | null
  /** How many times faster than real time the tape runs. */
  tapeSpeed: number
  /** The player's position, or null while it is silent. */
  playingMs: number | null
  /** How the store answers a purchase. */
  checkout: Checkout['kind']
  outputs: Output[]
}

/** The world around the phone. The panel and the tests change it, and the services obey it. */
export class Controls {
  readonly store: StoreApi<ControlsState>

  constructor(readonly phoneName: string) {
    const airplaneKey = `${phoneName}/controls/airplane`
    this.store = createStore<ControlsState>(() => ({
      airplane: localStorage.getItem(airplaneKey) === 'true',
      call: false,
      dictation: false,
      background: false,
      microphoneDenied: false,
      diskFull: false,
      noVoices: false,
      tape: null,
      tapeSpeed: 1,
      playingMs: null,
      checkout: 'paid',
      outputs: [],
    }))
    const keepAirplane = (on: boolean): void => {
      localStorage.setItem(airplaneKey, String(on))
      document.cookie = `${AIRPLANE_COOKIE}; path=${apiPathOf(phoneName)}${on ? '' : '; max-age=0'}`
    }
    keepAirplane(this.state.airplane)
    this.onChange('airplane', keepAirplane)
  }

  get state(): ControlsState {
    return this.store.getState()
  }

  set(changes: Partial<ControlsState>): void {
    this.store.setState(changes)
  }

  onChange(condition: keyof Conditions, listener: (on: boolean) => void): () => void {
    return this.store.subscribe((state, before) => {
      if (state[condition] !== before[condition]) listener(state[condition])
    })
  }

  report(output: Output): void {
    this.set({ outputs: [...this.state.outputs, output] })
  }

  async loadTape(name: string, url: string): Promise<void> {
    const file = await (await fetch(url)).arrayBuffer()
    const buffer = await new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(file)
    const mono = new OfflineAudioContext(1, buffer.length, SAMPLE_RATE)
    const source = new AudioBufferSourceNode(mono, { buffer })
    source.connect(mono.destination)
    source.start()
    const samples = (await mono.startRendering()).getChannelData(0)
    this.set({ tape: { name, samples, heard: 0 } })
  }
}
