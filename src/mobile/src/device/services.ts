import type { Services } from '@/services/types'
import { createAudioSession } from './audio-session'
import { createBilling } from './billing'
import { createCrashReporter } from './crash-reporter'
import { createDatabases } from './databases'
import { createExchange } from './exchange'
import { createFiles } from './files'
import { createMicrophone } from './microphone'
import { createNetwork } from './network'
import { createPlayer } from './player'
import { createSecrets } from './secrets'
import { createSettings } from './settings'
import NativeSystem, { type BuildSettings } from './specs/NativeSystem'
import { createSystem } from './system'
import { createVoice } from './voice'

export function createDeviceServices({ serverUrl, sentryDsn }: BuildSettings): Services {
  // First, so that a failure to build any of the others is reported.
  const crashes = createCrashReporter(sentryDsn)
  const root = NativeSystem.dataFolder()
  const microphone = createMicrophone(root)
  const system = createSystem()

  return {
    microphone,
    audioSession: createAudioSession(system.attention),
    player: createPlayer(root),
    voice: createVoice(system.languages, microphone.isRecording),
    files: createFiles(root),
    databases: createDatabases(root),
    settings: createSettings(),
    secrets: createSecrets(),
    network: createNetwork(serverUrl),
    system,
    exchange: createExchange(root),
    billing: createBilling(),
    crashes,
  }
}
