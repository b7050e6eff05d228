import { SAMPLE_RATE } from '@hearleaf/contracts'
import workletUrl from './blocks.worklet.ts?worker&url'

const UNPROCESSED = { echoCancellation: false, noiseSuppression: false, autoGainControl: false }

const openStream = (): Promise<MediaStream> =>
  navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED })

const closeStream = (stream: MediaStream): void =>
  stream.getTracks().forEach((track) => track.stop())

export async function askForMicrophone(): Promise<boolean> {
  const { state } = await navigator.permissions.query({ name: 'microphone' })
  if (state === 'granted') return true
  try {
    closeStream(await openStream())
    return true
  } catch {
    return false
  }
}

/** Opens the browser's real microphone at 16 kHz mono, and gives the function that closes it. */
export async function listen(
  onSamples: (samples: Float32Array) => void
): Promise<() => Promise<void>> {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE, latencyHint: 'playback' })
  await context.audioWorklet.addModule(workletUrl)
  const blocks = new AudioWorkletNode(context, 'blocks', {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
  })
  blocks.port.onmessage = ({ data }) => onSamples(data)
  const stream = await openStream()
  context.createMediaStreamSource(stream).connect(blocks)

  return async () => {
    closeStream(stream)
    await context.close()
    blocks.port.onmessage = null
  }
}
