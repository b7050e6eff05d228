import { expect, test } from 'vitest'
import { Glossary } from './glossary/glossary'
import { readStep, writeStep } from './instructions'

/** The step with its verbs translated, and in brackets what is left to the model. */
function outline(pair, sentence) {
  const [from, to] = pair.split(' ')
  const step = readStep(sentence, from, new Glossary({ from, to }, true))
  const marked = step.map(({ verb, rest }) => ({ verb, rest: rest && `[${rest}]` }))
  return step.length > 0 ? writeStep(marked, to) : null
}

test.each([
  [
    'en de',
    'Parboil the potatoes, then let them cool.',
    '[the potatoes] vorkochen und abkühlen lassen.',
  ],
  ['en fr', 'Add milk, brown sugar and cream.', 'Ajouter [milk, brown sugar and cream].'],
  ['en es', 'Now simmer it until it is thick.', 'Cocer a fuego lento, [until it is thick].'],
  [
    'de en',
    'Butter und Zucker verrühren und 1 Stunde kalt stellen.',
    'Mix [butter und Zucker] and chill [1 Stunde].',
  ],
  ['en de', 'Heat is the secret.', null],
  ['en de', "Add the salt but don't stir.", null],
  ['en de', 'Take the lid off.', null],
  ['en de', 'Cut a lemon and shove that inside.', null],
])('%s: %s', (pair, sentence, expected) => {
  expect(outline(pair, sentence)).toBe(expected)
})
