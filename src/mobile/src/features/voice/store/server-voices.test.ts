import { randomBytes } from 'node:crypto'
import { expect, test } from 'vitest'
import { ServerVoices } from './server-voices'

test('an allowance that runs out midway leaves exactly the rest to the device', async () => {
  const disk = new Map()
  const played = []
  let charactersLeft = 500
  const voices = new ServerVoices({
    choose: () => 'premium',
    async fetchWav({ text }) {
      charactersLeft -= text.length
      if (charactersLeft < 0) throw new Error('out_of_voice')
      return Buffer.from(text)
    },
    services: {
      system: { randomBytes },
      files: {
        makeFolder: async () => {},
        write: async (path, bytes) => disk.set(path, bytes),
        remove: async (path) => disk.delete(path),
      },
      player: {
        async play(path, { onEnd }) {
          played.push(String(disk.get(path)))
          onEnd()
        },
      },
    },
  })
  const text = Array.from({ length: 60 }, (_, n) => `This is line ${n}.`).join(' ')
  const rest = await voices.speak({ key: 'a', text, lang: 'en' }, new AbortController().signal)
  expect(played.map((piece) => piece.length <= 100)).toEqual([true, false])
  expect(played.join('') + rest).toBe(text)
  expect(disk.size).toBe(0)
})
