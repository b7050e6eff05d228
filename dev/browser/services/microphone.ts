import { writeWavHeader } from '@hearleaf/contracts'
import type { Microphone } from '@/services/audio'
import { askForMicrophone, listen } from '../capture/listen'
import { runTape } from '../capture/run-tape'
import type { Controls } from '../controls/controls'
import type { Disk } from '../storage/disk'

const LEVEL_MS = 250
const SILENT_DECIBELS = -160

function toPcm(samples: Float32Array): Uint8Array {
  const clipped = (sample: number): number => Math.max(-1, Math.min(1, sample))
  return new Uint8Array(Int16Array.from(samples, (sample) => clipped(sample) * 0x7fff).buffer)
}

/** Writes a growing WAV file whose header says "empty" until the run is stopped, as on iOS. */
export function createMicrophone(controls: Controls, { files }: Disk): Microphone {
  let finishRun: (() => Promise<void>) | undefined

  return {
    format: 'wav',

    async requestPermission() {
      const { microphoneDenied, tape } = controls.state
      return !microphoneDenied && (tape || (await askForMicrophone())) ? 'granted' : 'denied'
    },

    openSettings: async () => controls.report({ kind: 'opened', text: 'The system’s settings' }),

    async start(path, onLevel) {
      const { call, dictation, microphoneDenied, diskFull, tape } = controls.state
      if (call || dictation || microphoneDenied || diskFull) {
        throw new Error('The recorder cannot start')
      }
      await files.write(path, writeWavHeader(0))
      let dataBytes = 0
      let peak = 0
      let cutOff = false

      function record(heard: Float32Array): void {
        if (cutOff || controls.state.diskFull) return
        const samples = controls.state.dictation ? new Float32Array(heard.length) : heard
        for (const sample of samples) peak = Math.max(peak, Math.abs(sample))
        const bytes = toPcm(samples)
        dataBytes += bytes.length
        void files.writeAt(path, 'end', bytes)
      }

      const stopListening = tape
        ? undefined
        : await listen((samples) => !controls.state.tape && record(samples))
      const stopTape = runTape(controls, record)
      const stopWatching = controls.onChange('call', () => (cutOff = true))
      const meter = setInterval(() => {
        if (!cutOff) onLevel(Math.max(SILENT_DECIBELS, 20 * Math.log10(Math.min(1, peak))))
        peak = 0
      }, LEVEL_MS)

      finishRun = async () => {
        clearInterval(meter)
        stopWatching()
        stopTape()
        await stopListening?.()
        await files.writeAt(path, 0, writeWavHeader(dataBytes))
      }
    },

    async stop() {
      const finish = finishRun
      finishRun = undefined
      await finish?.()
    },
  }
}
