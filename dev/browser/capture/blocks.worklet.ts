const BLOCK_SAMPLES = 1024

/** Gathers the audio thread's tiny frames into blocks that are worth a write. */
class Blocks extends AudioWorkletProcessor {
  private readonly samples: number[] = []

  process([input]: Float32Array[][]): boolean {
    this.samples.push(...(input?.[0] ?? []))
    if (this.samples.length >= BLOCK_SAMPLES) {
      this.port.postMessage(Float32Array.from(this.samples.splice(0)))
    }
    return true
  }
}

registerProcessor('blocks', Blocks)
