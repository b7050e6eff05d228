import { expect, test } from 'vitest'
import { toTranscript } from '../transcript'
import { medical } from '.'

function draftOf(texts, lang = 'en') {
  const segments = texts.map((text, index) => ({
    index,
    text,
    startMs: index * 3000,
    endMs: index * 3000 + 2500,
  }))
  const { kind, ...lists } = medical.find(toTranscript({ lang, segments })).body
  return Object.fromEntries(
    Object.entries(lists).map(([name, lines]) => [name, lines.map(({ text }) => text)])
  )
}

const VISIT = [
  'Good morning. Can you confirm your date of birth?',
  'The third of June.',
  'What brings you in today?',
  "I've had a sore throat for, um, four days.",
  'Okay. Any fever?',
  'No.',
  'Do you take any medication?',
  'Yeah.',
  'Only an inhaler.',
  "Right. You don't need antibiotics.",
  'Take 500 mg of paracetamol up to four times a day, okay?',
  'Okay.',
  'Can I still go to work?',
  'Not until Monday.',
  'Thank you, bye.',
]

test('sorts what was said, and keeps each question with its answer', () => {
  expect(draftOf(VISIT)).toEqual({
    complaint: ["What brings you in today? I've had a sore throat for four days."],
    history: ['Any fever? No.', 'Do you take any medication? Yeah. Only an inhaler.'],
    plan: ["You don't need antibiotics. Take 500 mg of paracetamol up to four times a day, okay?"],
    questions: ['Can I still go to work? Not until Monday.'],
  })
})

test('without punctuation, a denial still stays with what it denies', () => {
  const draft = draftOf(VISIT.map((text) => text.toLowerCase().replace(/[.,?]/g, '')))
  expect(draft.history).toContainEqual(expect.stringMatching(/any fever\W+No\./i))
  expect(draft.plan.join()).toContain("don't need antibiotics")
})

test('a correction that differs by one small word is kept', () => {
  const said = [
    'Does that make sense?',
    'Yes.',
    'Take two before meals.',
    'Sorry, take one after meals.',
  ]
  expect(draftOf(said).plan).toEqual([said.slice(2).join(' ')])
})

test.each([
  [
    'es',
    '¿Qué le trae por aquí?',
    'Me duele la garganta.',
    '¿Tiene fiebre?',
    'No.',
    'Le recomiendo reposo.',
  ],
  [
    'fr',
    "Qu'est-ce qui vous amène ?",
    "J'ai mal à la gorge.",
    'Avez-vous de la fièvre ?',
    'Non.',
    'Je vous conseille du repos.',
  ],
  [
    'de',
    'Was führt Sie zu mir?',
    'Ich habe Halsschmerzen.',
    'Haben Sie Fieber?',
    'Nein.',
    'Ich empfehle Ruhe.',
  ],
])('works in %s', (lang, ...said) => {
  expect(draftOf(said, lang)).toEqual({
    complaint: [said.slice(0, 2).join(' ')],
    history: [said.slice(2, 4).join(' ')],
    plan: [said[4]],
    questions: [],
  })
})
