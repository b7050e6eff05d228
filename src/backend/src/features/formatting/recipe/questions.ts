import type { CookQuestion, Ingredient, UnitName } from '@hearleaf/contracts'
import type { Listed } from './ingredients/ingredient-list'
import { heatsIn, timesIn, valueOf } from './speech/quantities'
import { has, is } from './speech/term'
import { heatsOven } from './steps/afterthoughts'
import type { Step } from './steps/steps'

type Limits = Partial<Record<UnitName | 'count', number>>

/** More than a home recipe takes. */
const MOST: Limits = {
  count: 48,
  teaspoon: 12,
  tablespoon: 16,
  cup: 20,
  g: 5000,
  kg: 10,
  ml: 5000,
  litre: 12,
  pound: 25,
  ounce: 80,
  can: 8,
  pinch: 6,
  clove: 40,
  stick: 8,
}
const MOST_IF_POTENT: Limits = {
  ...MOST,
  tablespoon: 5,
  cup: 0.3,
  g: 100,
  kg: 0,
  pound: 0,
  ounce: 3,
}
const LARGEST_PACK = 1500
const HOTTEST_OVEN = 550

function looksMisheard({ named, measured }: Listed): boolean {
  if (!measured?.amount) return false
  const { unit, terms } = measured.amount
  const value = valueOf(measured.amount) ?? 0
  // "Two 400 gram tins" is often written as "2400 gram tins".
  if (terms.at(-1)?.unit?.kind === 'pack' && value > LARGEST_PACK) return true
  const limits = has(named.terms, 'potent') ? MOST_IF_POTENT : MOST
  return value > (limits[unit?.unit ?? 'count'] ?? Infinity)
}

function lacksAmount(
  { named, measured, noted, isSide }: Listed,
  staples: readonly string[]
): boolean {
  return !measured && !isSide && !has(noted?.note ?? [], 'toTaste') && !staples.includes(named.head)
}

function ask(
  kind: CookQuestion['kind'],
  { id, sources }: Pick<Ingredient, 'id' | 'sources'>
): CookQuestion {
  return { id: `ask-${kind}-${id}`, kind, lineId: id, sources }
}

export function questionsOnIngredient(
  listed: Listed,
  line: Ingredient,
  staples: readonly string[]
): CookQuestion[] {
  if (looksMisheard(listed)) return [ask('misheard_amount', line)]
  return lacksAmount(listed, staples) ? [ask('amount', line)] : []
}

export function questionsOnSteps(steps: readonly Step[]): CookQuestion[] {
  const questions: CookQuestion[] = []
  const inOven = steps.filter(
    ({ words, instructions }) =>
      has(words, 'oven') || instructions.some(({ verb }) => is(verb, 'bakes'))
  )
  const [firstInOven] = inOven
  if (firstInOven && steps.every(({ words }) => heatsIn(words).length === 0)) {
    questions.push(ask('oven_heat', firstInOven.line))
  }
  for (const { words, line } of inOven) {
    const heats = heatsIn(words)
      .filter(({ unit }) => unit)
      .map((heat) => valueOf(heat) ?? 0)
    if (heats.some((heat) => heat > HOTTEST_OVEN || heat < 30))
      questions.push(ask('misheard_heat', line))
  }

  const cooking = steps.filter(({ instructions }) =>
    instructions.some(
      (each) =>
        !heatsOven(each) &&
        !has(each.words, 'negation') &&
        (is(each.verb, 'heats', 'bakes') || has(each.words, 'oven'))
    )
  )
  const baking = cooking.filter((step) => inOven.includes(step))
  const candidates = baking.length > 0 ? baking : cooking
  const main = candidates.at(-1)
  const fromMain = main ? steps.slice(steps.indexOf(main)) : []
  const isTimed = [...candidates, ...fromMain].some(({ words }) => timesIn(words).length > 0)
  if (main && !isTimed && !fromMain.some(({ words }) => has(words, 'until')))
    questions.push(ask('time', main.line))
  return questions
}
