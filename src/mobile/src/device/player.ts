import pLimit from 'p-limit'
import { createSound } from 'react-native-nitro-sound'
import type { Playback, Player } from '@/services/audio'

const TICK_SECONDS = 0.1

type Track = { sound: ReturnType<typeof createSound>; speed: number; paused: boolean }

export function createPlayer(root: string): Player {
  const inTurn = pLimit(1)
  let current: Track | null = null

  /** The library rejects every control while nothing is loaded. */
  const control = (action: (track: Track) => Promise<unknown>): Promise<void> =>
    inTurn(async () => {
      if (current) await action(current)
    })

  async function play(
    path: string,
    { startMs, speed, onProgress, onEnd }: Playback
  ): Promise<void> {
    await stop()
    const sound = createSound()
    const track: Track = { sound, speed, paused: false }
    current = track
    // Playback always starts from 0, so ticks before the seek would make the position jump.
    let positioned = false

    sound.setSubscriptionDuration(TICK_SECONDS)
    sound.addPlayBackListener(({ currentPosition, duration }) => {
      // When a call stops the playback, iOS first claims to have reached the end of the file.
      if (positioned && current === track && currentPosition < duration) onProgress(currentPosition)
    })
    sound.addPlaybackEndListener(() => {
      track.paused = true
      if (current === track) onEnd()
    })

    await sound.startPlayer(`${root}/${path}`)
    await sound.setPlaybackSpeed(speed)
    if (startMs > 0) await sound.seekToPlayer(startMs)
    positioned = true
  }

  async function stop(): Promise<void> {
    if (!current) return
    const { sound } = current
    current = null
    sound.removePlayBackListener()
    sound.removePlaybackEndListener()
    await sound.stopPlayer()
  }

  return {
    play: (path, playback) => inTurn(play, path, playback),
    pause: () =>
      control(async (track) => {
        track.paused = true
        await track.sound.pausePlayer()
      }),
    resume: () =>
      control(async (track) => {
        if (!track.paused) return
        track.paused = false
        await track.sound.resumePlayer()
        await track.sound.setPlaybackSpeed(track.speed)
      }),
    seek: (positionMs) => control((track) => track.sound.seekToPlayer(positionMs)),
    setSpeed: (speed) =>
      control(async (track) => {
        track.speed = speed
        // Android starts a paused player when its speed changes, so that waits for the resume.
        if (!track.paused) await track.sound.setPlaybackSpeed(speed)
      }),
    stop: () => inTurn(stop),
  }
}
