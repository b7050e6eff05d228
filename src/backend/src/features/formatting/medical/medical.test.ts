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

test('a question that got no question mark keeps its own answer', () => {
  const said = ['Any fever?', 'No.', 'Any chest pain.', 'Yes.', 'Swollen ankles.', 'No.']
  const { complaint, history } = draftOf(said)
  expect([...complaint, ...history].sort()).toEqual([
    'Any chest pain. Yes. Swollen ankles. No.',
    'Any fever? No.',
  ])
})

test('signs to look out for are part of the plan, and no history', () => {
  const { history, plan } = draftOf([
    ...VISIT.slice(2, 11),
    'So I call back in a week?',
    'Yes, exactly.',
    'The things to look out for are a high temperature and a stiff neck.',
  ])
  expect(history.join(' ')).not.toMatch(/stiff neck|call back/)
  expect(plan.join(' ')).toMatch(/call back in a week.*stiff neck/)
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
