import { documentBodySchema, listsOf } from '@hearleaf/contracts'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { general } from '../general'
import { toTranscript } from '../transcript'
import { lecture } from '.'

const CLASS = `Okay, good morning everyone, can you hear me at the back?
Um, so today we're going to talk about glaciers.
Let me just find my slides.
So a glacier is a mass of ice that moves under its own weight.
Glaciers form wherever more snow falls in winter than melts in summer.
The old snow gets squeezed into hard grains with very little air between them.
This is called firn.
I actually fell into some on a field trip once, which was fun.
And firn turns into glacier ice after about a century of burial.
You can see that here on the left.
The upper part of a glacier gains snow every year, and the lower part loses ice by melting.
A glacier advances only when the snow it gains outweighs the ice it loses.
Ice flows fastest in the middle of a glacier because the rock walls hold the edges back.
Right, any questions so far?
No?
Good.
Now let's talk about erosion.
Erosion happens in two ways, and both of them need meltwater at the bed.
Abrasion is the grinding of bedrock by stones frozen into the base.
It's kind of like sandpaper, I guess.
Plucking is the tearing of loose blocks out of cracked bedrock.
Abrasion leaves long scratches in the bedrock that show the direction of flow.
Look at this one, it's really nice.
Erosion widens a narrow river valley into a trough with steep sides and a flat floor.
Erosion is never uniform, since soft bedrock wears down faster than hard bedrock.
A trough that the sea has flooded is known as a fjord.
The difference between abrasion and plucking confuses a lot of people.
It will be on the exam.
Okay, let's move on to moraines.
A moraine is a ridge of unsorted debris left behind at the margin.
Terminal moraines mark the furthest point that the margin ever reached.
Lateral moraines build up from debris that falls off the slopes on either side.
Geologists date moraines by measuring the lichens that grow on their boulders.
Dated moraines are important because they record how the climate changed before thermometers existed.
The debris in a moraine is not layered, unlike the sediment that a stream deposits.
Yeah, we're nearly out of time.
For next week, please read chapter seven.
And don't forget the lab report.
It's due on Friday at noon.
Thanks, see you.`.split('\n')

function transcriptOf(texts, { lang = 'en', everyMs = 6000, marks } = {}) {
  const segments = texts.map((text, index) => ({
    index,
    text,
    startMs: index * everyMs,
    endMs: (index + 1) * everyMs - 500,
  }))
  return toTranscript({ lang, segments, marks })
}
const notesOf = (texts, options) => lecture.find(transcriptOf(texts, options)).body
const textsOf = (lines) => lines.map(({ text }) => text)
const pointsOf = (body) => body.sections.flatMap(({ points }) => points)

describe.each([
  ['tidy text', CLASS],
  [
    'text without punctuation or capitals',
    CLASS.map((text) => text.toLowerCase().replace(/[.,?]/g, '')),
  ],
])('a class, from %s', (_, texts) => {
  const notes = notesOf(texts)

  test('is cut where its topics change, and named after them', () => {
    expect(notes.title).toMatch(/^Glacier/)
    expect(notes.sections).toMatchObject([
      { startIndex: 0, heading: expect.stringMatching(/glacier/i) },
      { startIndex: 16, heading: expect.stringMatching(/erosion/i) },
      { startIndex: 28, heading: expect.stringMatching(/moraine/i) },
    ])
  })

  test('has its facts as points, each with its source, and none of its chatter', () => {
    const points = pointsOf(notes)
    expect(points).toContainEqual(
      expect.objectContaining({
        text: 'Glaciers form wherever more snow falls in winter than melts in summer.',
        sources: [4],
      })
    )
    expect(points.length).toBeGreaterThanOrEqual(10)
    expect(textsOf(points).join(' ')).not.toMatch(
      /slides|field trip|on the left|questions|really nice/
    )
  })

  test('explains each of its terms once', () => {
    const terms = Object.fromEntries(notes.terms.map(({ term, text }) => [term, text]))
    expect(Object.keys(terms)).toEqual(
      expect.arrayContaining(['Glacier', 'Firn', 'Abrasion', 'Plucking', 'Fjord', 'Moraine'])
    )
    expect(terms.Moraine).toBe('A ridge of unsorted debris left behind at the margin.')
    expect(terms.Firn).toMatch(/^The old snow/)
    expect(textsOf(pointsOf(notes)).join(' ')).not.toContain('ridge of unsorted debris')
  })

  test('lists the homework and the exam hint with what they refer to', () => {
    expect(notes.hints.map(({ sources }) => sources)).toEqual([[26, 27], [36], [37, 38]])
  })
})

test('a brief talk keeps each statement, both sides of a contrast, and its opening subject as the title', () => {
  const facts = [
    'The Bronze Age ended around 1200 BC.',
    'Drought ruined the harvests.',
    'When trade in tin stopped, smiths turned to iron.',
    'When it resumed, few went back.',
    'Raiders were long blamed, but few historians accept that today.',
  ]
  const notes = notesOf(['Good morning.', ...facts, 'Tin and iron.'])
  expect(notes.title).toBe('Bronze Age')
  expect(textsOf(pointsOf(notes))).toEqual(facts)
})

test.each([
  'The assignment operator copies the value, due to how memory works.',
  'On the physical exam we found a murmur.',
  'The model does worse on the test set.',
  'In the final step the enzyme lets go.',
  'Montaigne wrote his first essay in a tower.',
])('a word is no hint: %s', (text) => {
  expect(notesOf([text]).hints).toEqual([])
})

test('a quote never stops short of its "but", or drops its "if"', () => {
  const said = [
    'Cold water holds far more dissolved oxygen than warm water does at the surface, but the deepest layers of a lake are often starved of oxygen.',
    'If the lake freezes over completely for several months in a row, the oxygen supply stops, and the trout in the deep basin die before the spring.',
  ]
  const points = textsOf(pointsOf(notesOf(said))).join('\n')
  expect(points).toContain('starved of oxygen')
  expect(points).not.toMatch(/^The trout/m)
})

const allText = (body) =>
  textsOf([...body.summary, ...pointsOf(body), ...body.terms, ...body.hints])
const amid = (said) =>
  notesOf([...CLASS.slice(0, 13), ...said.split(/(?<=[.?!]) /), ...CLASS.slice(13)])

test.each([
  'Glacier ice melts mainly from the heat of the bedrock. That is not true.',
  "Glacier ice melts mainly from the heat of the bedrock, right? No, it's the other way around.",
  'Glacier ice melts mainly from the heat of the bedrock. Sounds obvious. No!',
  "Here's a common misconception. Glacier ice melts mainly from the heat of the bedrock.",
  "A lot of people think glacier ice melts mainly from the heat of the bedrock. It doesn't.",
])('a misconception is never quoted as a fact: %s', (said) => {
  const quotes = allText(amid(said)).filter((text) => text.includes('heat of the bedrock'))
  expect(quotes.filter((text) => !text.includes(said))).toEqual([])
})

test.each([
  [
    'The ice broke up in 1983, sorry, 1893, after a warm summer.',
    'The ice broke up in 1893, after a warm summer.',
  ],
  ['The glacier moves 50 metres a day. Sorry, 5.', 'The glacier moves 5 metres a day.'],
  ['The usual dose is 5 milligrams a day. Sorry, 50 micrograms.'],
  ['The usual dose is 125 milligrams a day. Micrograms!'],
  ['The sheet covers 5 million hectares. Sorry, 500,000.'],
  ['In 1921 the moraine was mapped by 12 surveyors. Sorry, 1912.'],
])(
  'a slip is mended where that is certain, and otherwise kept with its correction: %s',
  (said, noted = said) => {
    expect(textsOf(pointsOf(notesOf(said.split(/(?<=[.?!]) /))))).toEqual([noted])
  }
)

test.each([
  [
    'By a serac we mean a tower of ice between crevasses.',
    'Serac',
    'A tower of ice between crevasses.',
  ],
  [
    "So what is an esker? It's a winding ridge of river gravel.",
    'Esker',
    'A winding ridge of river gravel.',
  ],
  [
    'Drumlins are oval hills that the moving ice has shaped.',
    'Drumlins',
    'Oval hills that the moving ice has shaped.',
  ],
  [
    'The height at which snowfall equals melting is the equilibrium line.',
    'Equilibrium line',
    'The height at which snowfall equals melting.',
  ],
  [
    'Blocks break off the front into the sea, and geologists call this calving.',
    'Calving',
    'Blocks break off the front into the sea.',
  ],
])('a term is explained by: %s', (said, term, text) => {
  expect(amid(said).terms).toContainEqual(expect.objectContaining({ term, text }))
})

test.each([
  'I need your field sketches by Friday.',
  'Will fjords be on the exam? Yes.',
  'The quiz is on Tuesday. No, Thursday.',
  'For Wednesday, watch the film about Greenland.',
  'Your essay is due Wednesday. Actually no, make it Monday.',
])('work is set by: %s', (said) => {
  expect(textsOf(amid(said).hints)).toContain(said)
})

test('the title and headings are those that the speaker announced', () => {
  const notes = notesOf(
    CLASS.with(
      1,
      "What I'd like to do this morning is take you through the work of glaciers."
    ).with(16, 'All right, glacial erosion.')
  )
  expect(notes.title).toBe('The work of glaciers')
  expect(notes.sections.slice(1).map(({ heading }) => heading)).toEqual([
    'Glacial erosion',
    'Moraines',
  ])
})

test('a bookmark makes a point of what was just said', () => {
  const marks = [{ kind: 'bookmark', atMs: 7 * 30_000 + 25_000 }]
  expect(textsOf(pointsOf(notesOf(CLASS, { everyMs: 30_000, marks }))).join()).toContain(
    'field trip'
  )
})

test('no ten minutes of speech go without a point', () => {
  const chatter = Array.from(
    { length: 300 },
    (_, n) => `Yeah, I guess I'll maybe click on thing ${n} here.`
  )
  const indexes = pointsOf(notesOf([...CLASS, ...chatter])).map(({ sources }) => sources[0])
  const gaps = [...indexes, 340].map((index, n) => index - (indexes[n - 1] ?? 0))
  expect(Math.max(...gaps) * 6000).toBeLessThan(10 * 60_000)
})

test.each([
  [
    'es',
    'Glaciar',
    'Hoy vamos a hablar de los glaciares.',
    'Bueno, un glaciar es una masa de hielo que se mueve por su propio peso.',
    'Para la próxima clase, lean el capítulo siete.',
  ],
  [
    'fr',
    'Glacier',
    "Aujourd'hui on va parler des glaciers.",
    'Alors, un glacier est une masse de glace qui avance sous son propre poids.',
    'Pour la semaine prochaine, lisez le chapitre sept.',
  ],
  [
    'de',
    'Gletscher',
    'Heute sprechen wir über Gletscher.',
    'Also, ein Gletscher ist eine Eismasse, die sich durch ihr eigenes Gewicht bewegt.',
    'Lesen Sie bitte bis Montag Kapitel sieben.',
  ],
  [
    'ru',
    'Ледник',
    'Сегодня поговорим о ледниках.',
    'Ледник — это масса льда, которая движется под собственным весом.',
    'Прочитайте главу семь.',
  ],
  [
    'zh-Hans',
    '冰川',
    '我们今天来讲冰川。',
    '冰川是指在自身重力作用下缓慢移动的巨大冰体。',
    '作业是阅读第七章。',
  ],
  [
    'ja',
    '氷河',
    '今日は氷河の話をします。',
    '氷河とは、自分の重さでゆっくり動く巨大な氷の塊です。',
    '宿題は第七章です。',
  ],
])('in %s it finds the title, the term and the homework', (lang, term, ...texts) => {
  const notes = notesOf(texts, { lang })
  expect(notes.title.toLowerCase()).toContain(term.toLowerCase())
  expect(notes.terms).toMatchObject([{ term, sources: [1] }])
  expect(notes.hints).toMatchObject([{ sources: [2] }])
})

test('a general memo keeps every thing that was said', () => {
  const memo = [
    'Um, okay.',
    'So I need to renew the parking permit by Tuesday.',
    'And the boiler is not under warranty.',
  ]
  const { summary, points } = general.find(transcriptOf(memo)).body
  expect(summary).toHaveLength(1)
  expect(textsOf(points)).toEqual([
    'I need to renew the parking permit by Tuesday.',
    'The boiler is not under warranty.',
  ])
})

test('any speech gives a valid body with distinct ids', () => {
  const text = fc.oneof(
    fc.constantFrom(...CLASS),
    fc.string({ unit: 'grapheme' }),
    fc.constant('x'.repeat(3000))
  )
  const lang = fc.constantFrom('en', 'de', 'fr', 'th', 'ja', 'ar', 'yo')
  fc.assert(
    fc.property(
      fc.array(text, { size: 'medium' }),
      lang,
      fc.constantFrom(lecture, general),
      (texts, lang, type) => {
        const body = documentBodySchema.parse(type.find(transcriptOf(texts, { lang })).body)
        const ids = [...listsOf(body).values()].flat().map(({ id }) => id)
        expect(new Set(ids).size).toBe(ids.length)
      }
    ),
    { seed: 1, numRuns: 30 }
  )
})
