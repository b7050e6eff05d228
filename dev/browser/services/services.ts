import type { Services } from '@/services/types'
import type { Controls } from '../controls/controls'
import type { Disk } from '../storage/disk'
import { createAudioSession } from './audio-session'
import { createBilling } from './billing'
import { createExchange } from './exchange'
import { createFiles } from './files'
import { createMicrophone } from './microphone'
import { createNetwork } from './network'
import { createPlayer } from './player'
import { createDatabases, createKeyValueStore } from './stores'
import { createSystem } from './system'
import { createVoice } from './voice'

export function createBrowserServices(controls: Controls, disk: Disk): Services {
  const files = createFiles(controls, disk)
  return {
    microphone: createMicrophone(controls, disk),
    audioSession: createAudioSession(controls),
    player: createPlayer(controls, disk),
    voice: createVoice(controls),
    files,
    databases: createDatabases(disk),
    settings: createKeyValueStore(`${controls.phoneName}/settings`),
    secrets: createKeyValueStore(`${controls.phoneName}/secrets`),
    network: createNetwork(controls),
    system: createSystem(controls),
    exchange: createExchange(controls, disk, files),
    billing: createBilling(controls),
    crashes: { report: (error) => console.error(error) },
  }
}
