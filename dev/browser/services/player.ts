import type { Player } from '@/services/audio'
import type { Controls } from '../controls/controls'
import type { Disk } from '../storage/disk'

export function createPlayer(controls: Controls, { files }: Disk): Player {
  const audio = new Audio()
  const positionMs = (): number => Math.round(audio.currentTime * 1000)

  for (const event of ['playing', 'timeupdate', 'pause', 'emptied']) {
    audio.addEventListener(event, () =>
      controls.set({ playingMs: audio.paused ? null : positionMs() })
    )
  }

  function stop(): void {
    audio.ontimeupdate = null
    audio.onended = null
    URL.revokeObjectURL(audio.src)
    audio.removeAttribute('src')
    audio.load()
  }

  async function resume(): Promise<void> {
    // A browser rejects a start that a pause or a stop overtakes. A phone does not.
    await audio.play().catch((error: DOMException) => {
      if (error.name !== 'AbortError') throw error
    })
  }

  return {
    async play(path, { startMs, speed, onProgress, onEnd }) {
      const file = await files.snapshot(path)
      stop()
      audio.src = URL.createObjectURL(file)
      audio.currentTime = startMs / 1000
      audio.playbackRate = speed
      audio.ontimeupdate = () => audio.readyState > audio.HAVE_NOTHING && onProgress(positionMs())
      audio.onended = () => onEnd()
      await resume()
    },
    pause: async () => audio.pause(),
    resume,
    async seek(toMs) {
      audio.currentTime = toMs / 1000
    },
    async setSpeed(speed) {
      audio.playbackRate = speed
    },
    stop: async () => stop(),
  }
}
