import type { AudioSession, DeviceVoice, Microphone, Player } from './audio'
import type { Billing } from './billing'
import type { Network } from './network'
import type { Databases, Files, KeyValueStore } from './storage'
import type { CrashReporter, Exchange, System } from './system'

/** All that the app needs from a device. An entry point builds them and hands them to `App`. */
export type Services = {
  microphone: Microphone
  audioSession: AudioSession
  player: Player
  voice: DeviceVoice
  files: Files
  databases: Databases
  settings: KeyValueStore
  secrets: KeyValueStore
  network: Network
  system: System
  exchange: Exchange
  billing: Billing
  crashes: CrashReporter
}
