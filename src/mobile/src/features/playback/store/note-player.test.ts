import { setImmediate as settled } from 'node:timers/promises'
import { expect, test } from 'vitest'
import { AudioArbiter } from '../../recording/store/audio-arbiter'
import { NotePlayer } from './note-player'

/** The first file has 20 s of silence from a call in its middle. A pause began the second. */
const SPANS = [
  { path: 'first', fileStartMs: 0, startMs: 0, endMs: 10_000 },
  { path: 'first', fileStartMs: 30_000, startMs: 10_000, endMs: 20_000 },
  { path: 'second', fileStartMs: 0, startMs: 20_000, endMs: 30_000 },
]

function playerWith({ spans = async () => SPANS, isRecording = false } = {}) {
  const arbiter = new AudioArbiter()
  const errors = []
  let track = null
  const device = {
    play: async (path, playback) => (track = { ...playback, path, atMs: playback.startMs }),
    pause: async () => (track.isPaused = true),
    resume: async () => (track.isPaused = false),
    seek: async (atMs) => (track.atMs = atMs),
    setSpeed: async (speed) => (track.speed = speed),
    stop: async () => (track = null),
  }
  const claim = async (stop) => (isRecording ? null : arbiter.take(stop))
  const player = new NotePlayer(
    { durationMs: 30_000, spans, cancelDownload() {} },
    { device, claim, onError: (error) => errors.push(error) }
  )

  async function sound() {
    await settled()
    return track && !track.isPaused ? `${track.path} ${track.atMs} ×${track.speed}` : 'silent'
  }
  function reach(fileMs, { ends = false } = {}) {
    track.atMs = fileMs
    track.isPaused = ends
    track.onProgress(fileMs)
    if (ends) track.onEnd()
    return sound()
  }
  return { player, arbiter, errors, sound, reach }
}

test('several files play as one timeline, past the silence of a call, and then from the start', async () => {
  const { player, sound, reach } = playerWith()
  player.setSpeed(2)
  player.play(9000)
  expect(await sound()).toBe('first 9000 ×2')
  expect(await reach(10_050)).toBe('first 30000 ×2')
  expect(await reach(39_900, { ends: true })).toBe('second 0 ×2')
  expect(await reach(9900, { ends: true })).toBe('silent')
  expect(player.store.getState()).toMatchObject({ isPlaying: false, positionMs: 30_000 })
  player.play()
  expect(await sound()).toBe('first 0 ×2')
})

test('excerpts play one after another, and Play carries on from the last', async () => {
  const { player, sound, reach } = playerWith()
  player.playExcerpts([
    { startMs: 1000, endMs: 2000 },
    { startMs: 24_000, endMs: 25_000 },
  ])
  await sound()
  expect(await reach(2000)).toBe('second 4000 ×1')
  expect(await reach(5000)).toBe('silent')
  player.play()
  expect(await sound()).toBe('second 5000 ×1')
})

test('a call, or another user of the speaker, pauses it in its place', async () => {
  const { player, arbiter, sound, reach } = playerWith()
  player.play()
  await sound()
  expect(await reach(3000, { ends: true })).toBe('silent')
  player.play()
  expect(await sound()).toBe('first 3000 ×1')
  await arbiter.vacate()
  expect(await sound()).toBe('silent')
  expect(player.store.getState()).toMatchObject({ isPlaying: false, positionMs: 3000 })
})

test('nothing sounds over a recording, after the screen has gone, or when the audio is missing', async () => {
  const failure = new Error('No connection')
  const cases = [{ isRecording: true }, {}, { spans: () => Promise.reject(failure) }].map(
    playerWith
  )
  for (const { player } of cases) player.play()
  cases[1].player.close()
  for (const { player, sound } of cases) {
    expect([await sound(), player.store.getState().isPlaying]).toEqual(['silent', false])
  }
  expect(cases.flatMap(({ errors }) => errors)).toEqual([failure])
})
