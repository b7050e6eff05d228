type Holder = { stop(): unknown }

/**
 * The microphone and the speaker have one user at a time, since on iOS any playback turns a running
 * recording into silence. This keeps track of the users other than the recorder.
 */
export class AudioArbiter {
  private holder: Holder | null = null

  /** Stops the user before, and gives the function that hands the audio back. */
  async take(stop: Holder['stop']): Promise<() => void> {
    const holder = { stop }
    await this.handTo(holder)
    return () => {
      if (this.holder === holder) this.holder = null
    }
  }

  vacate(): Promise<void> {
    return this.handTo(null)
  }

  private async handTo(holder: Holder | null): Promise<void> {
    const before = this.holder
    this.holder = holder
    await before?.stop()
  }
}
