import { expect, test } from 'vitest'
import { CompactTranslator } from './compact-translator'

/** `write` stands for T5, and `closeness` for the comparison of meanings. */
async function translate(
  pair,
  text,
  { write, closeness = () => 0.9, accepts = () => true, names = [] }
) {
  const [from, to] = pair.split(' ')
  const read = []
  const translator = new CompactTranslator({
    async write(_, { prompt }) {
      read.push(prompt.slice(prompt.indexOf(': ') + 2))
      return [write(read.at(-1))].flat().map((answer) => ({ text: answer, confidence: -0.2 }))
    },
    meaningsOf: async (texts) => texts.map((other) => [other === text ? 1 : closeness(other)]),
  })
  const request = { text, from, to, quality: 'basic', names, accepts }
  return { read, text: await translator.translate(request, { urgency: 'backlog', userId: 'u' }) }
}

test('names, units, links and other scripts pass through a model that cannot spell them', async () => {
  const write = (sentence) => sentence.replace('sagt', 'says')
  const { read, text } = await translate('de en', 'García sagt: 20 µg, α=2, 熱, a@b.de, Özil.', {
    write,
  })

  expect(read).toEqual(['Garcia sagt: 20 mcg, X1, X2, X3, özil.'])
  expect(text).toBe('García says: 20 µg, α=2, 熱, a@b.de, Özil.')
})

test.each([
  ['en de', '<unk>pfel in <unk>l', 'Äpfel in Öl'],
  ['en fr', '<unk>a, ma s<unk>ur, c’est du ma<unk>s', 'Ça, ma sœur, c’est du maïs'],
  ['de en', 'The <unk> is here', null],
])('%s: the letters missing in "%s"', async (pair, written, expected) => {
  expect((await translate(pair, 'Anything', { write: () => written })).text).toBe(expected)
})

test('a lost link fails the translation', async () => {
  const { text } = await translate('es en', 'Mira www.example.com ahora.', {
    write: () => 'Look now.',
  })
  expect(text).toBeNull()
})

test('the candidate that is closest in meaning wins, and a far one never does', async () => {
  const closeness = (answer) => (answer.includes('ticket') ? 0.9 : 0.4)
  const answer = async (...written) =>
    (await translate('it en', 'Quanto viene uno?', { write: () => written, closeness })).text
  expect(await answer('How much is a flat?', 'How much is a ticket?')).toBe('How much is a ticket?')
  expect(await answer('How much is a flat?')).toBeNull()
})

test('the second attempt hides names, and takes a clause at a time', async () => {
  const { read, text } = await translate(
    'de en',
    'Ernst ruft morgen früh bei der Bank an, und danach fährt er gleich weiter.',
    {
      names: ['Ernst'],
      write: (part) =>
        part.startsWith('und')
          ? 'And drives on.'
          : `${part.startsWith('X1') ? 'X1' : 'Serious'} calls.`,
      accepts: (answer) => answer.includes('Ernst'),
    }
  )
  expect(read).toHaveLength(3)
  expect(text).toBe('Ernst calls, and drives on.')
})

test('listed words need no model, and are handed to it inside a sentence', async () => {
  const write = (sentence) => sentence
  expect(await translate('fr de', 'œufs', { write })).toEqual({ read: [], text: 'Eier' })
  const { read } = await translate('es en', 'Hola, Ana Romero quiere romero y cacahuetes.', {
    write,
  })
  expect(read).toEqual(['Ana Romero quiere rosemary y peanuts.'])
})
