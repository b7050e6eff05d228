import type { RecipeFact } from '@hearleaf/contracts'
import { sourcesOf } from '../transcript'
import { heatsIn, type Quantity, settingsIn, timesIn, valueOf } from './speech/quantities'
import { has, is, sentencesOf, skip, type Term, textOf } from './speech/term'
import type { Step } from './steps/steps'
import type { Telling } from './telling'

const SHORTEST_WAIT_IN_MINUTES = 15

type Finding = { text: string; terms: Term[] } | undefined

function counted({ heard }: Telling, cue: RegExp, withNoun = false): Finding {
  const utterances = new Set(
    heard.filter(({ isQuestion }) => !isQuestion).map(({ utterance }) => utterance)
  )
  for (const terms of utterances) {
    const text = cue.exec(textOf(terms))?.slice(1).find(Boolean)
    const numberAt = terms.findIndex((term) => term.text === text)
    const nounAt = skip(terms, numberAt + 1, 'size')
    const unit = terms[nounAt]?.unit?.kind
    const thing = terms[skip(terms, nounAt, 'measure', 'of', 'sort', 'state')]
    // "You get a pound of beef."
    const isIngredient =
      is(thing, 'food') && !is(thing, 'dish') && has(terms.slice(0, numberAt), 'fetches')
    if (numberAt < 0 || unit === 'time' || unit === 'heat' || isIngredient) continue
    const hasNoun = withNoun && is(terms[nounAt], 'dish', 'shape', 'measure', 'food')
    const said = terms.slice(numberAt, (hasNoun ? nounAt : numberAt) + 1)
    return { text: textOf(said), terms: said }
  }
  return undefined
}

const asFinding = (quantity?: Quantity): Finding =>
  quantity && { text: textOf(quantity.terms), terms: quantity.terms }

function timed({ heard }: Telling, cue: RegExp): Finding {
  const clauses = heard.filter(({ text, isQuestion }) => !isQuestion && cue.test(text))
  return asFinding(clauses.flatMap(({ terms }) => timesIn(terms))[0])
}

const isLong = (time: Quantity): boolean =>
  time.unit?.unit === 'minute'
    ? (valueOf(time) ?? 0) >= SHORTEST_WAIT_IN_MINUTES
    : time.unit?.unit !== 'second'

/** The one long time in these steps. Several are not added up, since they may overlap. */
function onlyLongWait(steps: readonly Step[]): Finding {
  const times = steps
    .flatMap(({ words }) => settingsIn(words))
    .filter((setting) => setting.kind === 'time' && isLong(setting))
  return times.length === 1 && !is(times[0]?.terms[0], 'beforehand')
    ? asFinding(times[0])
    : undefined
}

function cooks({ words, instructions }: Step): boolean {
  if (instructions.every(({ verb }) => is(verb, 'rests'))) return false
  return has(words, 'heats', 'bakes', 'oven') || heatsIn(words).length > 0
}

function rests(step: Step): boolean {
  const isVerb = (term: Term, index: number): boolean =>
    is(term, 'rests') &&
    !(
      is(term, 'remaining') &&
      is(step.words[index - 1], 'determiner') &&
      !is(step.words[index - 1], 'pronoun')
    )
  return step.words.some(isVerb) && !cooks(step)
}

/** A time that may be more cooking ("give it another 20 minutes") leaves the whole unknown. */
function cookingTime(steps: readonly Step[]): Finding {
  const fromFirst = steps.slice(Math.max(0, steps.findIndex(cooks)))
  return onlyLongWait(fromFirst.filter((step) => !rests(step))) && onlyLongWait(steps.filter(cooks))
}

function ovenHeat(steps: readonly Step[]): Finding {
  const inOven = steps.filter(({ words }) => has(words, 'oven', 'bakes'))
  return asFinding(
    inOven.flatMap(({ words }) => heatsIn(words)).find((heat) => (valueOf(heat) ?? 0) > 10)
  )
}

export function findFacts(telling: Telling, steps: readonly Step[]): RecipeFact[] {
  const { cues } = telling.language
  const serves = counted(telling, cues.serves)
  const findings: [RecipeFact['kind'], Finding][] = [
    ['serves', serves],
    ['makes', serves ? undefined : counted(telling, cues.makes, true)],
    ['prep', timed(telling, cues.prep)],
    ['rest', onlyLongWait(steps.filter(rests))],
    ['cook', cookingTime(steps)],
    ['total', timed(telling, cues.total)],
    ['oven', ovenHeat(steps)],
  ]
  return findings.flatMap(([kind, found]) =>
    found
      ? { id: `fact-${kind}`, kind, text: found.text, sources: sourcesOf(sentencesOf(found.terms)) }
      : []
  )
}
