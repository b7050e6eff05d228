import { expect, test } from 'vitest'
import { AudioArbiter } from '../../recording/store/audio-arbiter'
import { Speaker } from './speaker'

function speakerWith({ languages = ['en', 'ja'], afterEach = () => {} } = {}) {
  const arbiter = new AudioArbiter()
  const spoken = []
  const notices = []
  const speaker = new Speaker({
    claim: (stop) => arbiter.take(stop),
    onNoVoice: (lang) => notices.push(lang),
    onError: (error) => notices.push(error),
    voice: {
      canSpeak: async (lang) => languages.includes(lang),
      stop: async () => {},
      async speak(text) {
        if (text.length > 3900) throw new Error('Too long')
        spoken.push(text)
        await afterEach({ arbiter, speaker, text })
      },
    },
  })
  return { speaker, spoken, notices }
}

const inEnglish = (...texts) => texts.map((text) => ({ key: text, text, lang: 'en' }))

test.each([
  ['sentences', Array.from({ length: 300 }, (_, n) => `This is line ${n}.`).join(' '), /\. $/],
  ['Japanese', '熱は高温から低温へ移ります。'.repeat(400), /。$/],
  ['words without punctuation', 'and so on '.repeat(500), / $/],
  ['one endless word', `x${'𠮷'.repeat(5000)}`, /𠮷$/],
])('5,000 characters of %s are all spoken, in order', async (_, text, ending) => {
  const { speaker, spoken, notices } = speakerWith()
  await speaker.read(inEnglish(text))
  expect(notices).toEqual([])
  expect(spoken.join('')).toBe(text)
  expect(spoken[0]).toMatch(ending)
})

test('a language without a voice is named, and nothing is read', async () => {
  const { speaker, spoken, notices } = speakerWith()
  await speaker.read([...inEnglish('Steps'), { key: 'step', text: 'Koroga.', lang: 'sw' }])
  expect({ spoken, notices }).toEqual({ spoken: [], notices: ['sw'] })
})

test('reading ends when something else takes the audio', async () => {
  const { speaker, spoken } = speakerWith({ afterEach: ({ arbiter }) => arbiter.vacate() })
  await speaker.read(inEnglish('one', 'two'))
  expect(spoken).toEqual(['one'])
  expect(speaker.store.getState()).toBeNull()
})

test('a new reading replaces the one under way', async () => {
  const { speaker, spoken } = speakerWith({
    afterEach: ({ speaker, text }) => text === 'one' && speaker.read(inEnglish('three', 'four')),
  })
  await speaker.read(inEnglish('one', 'two'))
  expect(spoken).toEqual(['one', 'three', 'four'])
})
