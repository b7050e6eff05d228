import { type AudioFormat, BYTES_PER_SAMPLE } from './encoded-audio'
import { type Conversion, convert, PCM_ARGUMENTS } from './ffmpeg'

/** A decoder that holds samples back for this long is made to finish. */
const PATIENCE_MS = 2000

function inputArguments(format: AudioFormat): string[] {
  // Default probing would hold the first 3 seconds back.
  if (format.encoding === 'aac') return ['-probesize', '32', '-analyzeduration', '0', '-f', 'aac']
  const { encoding, bitsPerSample, sampleRate, channels } = format
  const names = {
    pcm: bitsPerSample === 8 ? 'u8' : `s${bitsPerSample}le`,
    float: `f${bitsPerSample}le`,
    alaw: 'alaw',
    mulaw: 'mulaw',
  }
  return ['-f', names[encoding], '-ar', String(sampleRate), '-ac', String(channels)]
}

/** One ffmpeg process that turns bare samples or frames of one format into the timeline's PCM. */
export class Decoder {
  isOpen = true
  private readonly conversion: Conversion
  private readonly parts: Buffer[] = []
  private onChange = (): void => {}

  constructor(format: AudioFormat) {
    const output = [...PCM_ARGUMENTS, '-flush_packets', '1', 'pipe:1']
    this.conversion = convert('ffmpeg', [
      '-v',
      'error',
      ...inputArguments(format),
      '-i',
      'pipe:0',
      ...output,
    ])
    this.conversion.child.stdout.on('data', (part: Buffer) => {
      this.parts.push(part)
      this.onChange()
    })
    // A damaged frame yields a message instead of its samples, so waiting for them is in vain.
    this.conversion.child.stderr.once('data', () => this.close())
    const onExit = (): void => {
      this.isOpen = false
      this.onChange()
    }
    this.conversion.finished.then(onExit, onExit)
  }

  /** Stays open for more, if all the samples come. They cannot where the audio is resampled. */
  async decodeMore(bytes: Uint8Array, samples: number): Promise<Buffer> {
    const isWhole = (): boolean =>
      this.parts.reduce((sum, part) => sum + part.length, 0) === samples * BYTES_PER_SAMPLE
    await new Promise<void>((resolve) => {
      const patience = setTimeout(resolve, PATIENCE_MS)
      this.onChange = () => {
        if (this.isOpen && !isWhole()) return
        clearTimeout(patience)
        resolve()
      }
      this.conversion.child.stdin.write(bytes)
    })
    return isWhole() ? Buffer.concat(this.parts.splice(0)) : this.decodeLast()
  }

  async decodeLast(bytes?: Uint8Array): Promise<Buffer> {
    this.close(bytes)
    await this.conversion.finished
    return Buffer.concat(this.parts.splice(0))
  }

  close(lastBytes?: Uint8Array): void {
    this.isOpen = false
    this.conversion.child.stdin.end(lastBytes)
  }
}
