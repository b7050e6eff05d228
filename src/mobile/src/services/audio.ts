import type { Lang } from '@hearleaf/contracts'
import type { Subscribe } from './subscribe'

export type Microphone = {
  /** What `start` writes, at 16 kHz mono: ADTS on Android, a growing WAV elsewhere. */
  format: 'aac' | 'wav'
  /** Asks the user if the system has not asked yet. */
  requestPermission(): Promise<'granted' | 'denied'>
  openSettings(): Promise<void>
  /** Begins one run into a new file. `onLevel` ticks about every 250 ms, in decibels from -160 to 0. */
  start(path: string, onLevel: (decibels: number) => void): Promise<void>
  /** Resolves once the file is complete. Harmless when nothing is recording. */
  stop(): Promise<void>
}

export type AudioSessionEvent =
  | {
      kind: 'began'
      cause: 'call' | 'dictation' | 'microphone'
      /** Android keeps writing silence until the microphone is back. iOS stops the recorder. */
      recorder: 'silenced' | 'stopped'
    }
  | { kind: 'ended' }
  | { kind: 'route' }
  | { kind: 'reset' }

export type Notice = { title: string; text: string }

/** Keeps a recording alive in the background, and reports whatever takes its microphone. */
export type AudioSession = {
  begin(ongoing: Notice): Promise<void>
  end(): Promise<void>
  /** Asks for time to upload in the background. Resolves once the system has answered, either way. */
  beginUploads(notice: Notice): Promise<void>
  endUploads(): void
  isMicrophoneAvailable(): Promise<boolean>
  /** Posts the notification that asks the user to come back, or with null withdraws it. */
  remind(notice: Notice | null): Promise<void>
  subscribe: Subscribe<AudioSessionEvent>
}

export type Playback = {
  startMs: number
  speed: number
  onProgress(positionMs: number): void
  onEnd(): void
}

/** Plays one local file at a time. */
export type Player = {
  play(path: string, playback: Playback): Promise<void>
  pause(): Promise<void>
  resume(): Promise<void>
  seek(positionMs: number): Promise<void>
  setSpeed(speed: number): Promise<void>
  stop(): Promise<void>
}

export type DeviceVoice = {
  canSpeak(lang: Lang): Promise<boolean>
  /** Resolves when the text has been spoken or was stopped. Android rejects over 3,900 characters. */
  speak(text: string, lang: Lang): Promise<void>
  stop(): Promise<void>
}
