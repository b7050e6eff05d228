import { setImmediate as settle } from 'node:timers/promises'
import { expect, test } from 'vitest'
import { AutoReader } from './auto-reader'
import { Speaker } from './speaker'

function listening(past = []) {
  const room = { spoken: [], isMicrophoneOpen: false, lines: past }
  let finish = () => {}
  const speaker = new Speaker({
    claim: async () => () => {},
    voice: {
      canSpeak: async () => true,
      stop: async () => finish(),
      speak(text) {
        room.spoken.push(text)
        return new Promise((resolve) => (finish = resolve))
      },
    },
  })
  const reader = new AutoReader(speaker, () => room.isMicrophoneOpen)
  speaker.store.subscribe(() => reader.proceed())
  reader.update(past, true)

  return Object.assign(room, {
    speaker,
    reader,
    async hear(...texts) {
      for (const text of texts) {
        room.lines = [...room.lines, line(text)]
        reader.update(room.lines, true)
        await settle()
      }
    },
    async letItSpeak() {
      do {
        finish()
        await settle()
      } while (speaker.store.getState() !== null)
    },
  })
}

const line = (text) => ({ id: text, speech: { key: text, text, lang: 'en' } })

test('the past stays unread, even when its translation comes late', async () => {
  const room = listening([line('old'), { id: 'late', speech: null }])
  await room.hear('late', 'new')
  await room.letItSpeak()
  expect(room.spoken).toEqual(['new'])
})

test('it skips ahead when it falls behind', async () => {
  const room = listening()
  await room.hear('1', '2', '3', '4', '5', '6')
  await room.letItSpeak()
  expect(room.spoken).toEqual(['1', '5', '6'])
})

test('it waits while the microphone is open', async () => {
  const room = listening()
  room.isMicrophoneOpen = true
  await room.hear('an answer')
  expect(room.spoken).toEqual([])
  room.isMicrophoneOpen = false
  void room.reader.proceed()
  await room.letItSpeak()
  expect(room.spoken).toEqual(['an answer'])
})

test('a line that was tapped is not talked over', async () => {
  const room = listening()
  await room.hear('1', '2')
  void room.speaker.read([line('tapped').speech])
  await settle()
  await room.letItSpeak()
  expect(room.spoken).toEqual(['1', 'tapped', '2'])
})

test('switching it off silences it at once', async () => {
  const room = listening()
  await room.hear('1', '2')
  room.reader.update(room.lines, false)
  await settle()
  expect([room.speaker.store.getState(), room.spoken]).toEqual([null, ['1']])
})
