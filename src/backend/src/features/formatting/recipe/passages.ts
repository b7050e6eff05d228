import { NUMERAL, type RecipeBody } from '@hearleaf/contracts'
import type { Reading, Rewording, WrittenLine } from '../document-type'
import { type Sentence, type Transcript, windowsOf } from '../transcript'
import { is, type Term } from './speech/term'
import { toUtterances } from './speech/utterances'
import type { Step } from './steps/steps'
import type { Telling } from './telling'

const REWORD_STEP = `Rewrite this step of a recipe as a cookbook would print it: plain commands, in the \
same order, without small talk. Keep every ingredient, amount, time, temperature, tool and sign of \
doneness, and copy each number and unit exactly. Add nothing that the step does not say.`

const READ_RECIPE = `A cook tells a recipe. Under ingredients, write each food that is used, with its \
amount in the cook's own measure where one is said. Under steps, write what to do as short commands in \
cooking order, with every time and temperature. Write numbers in digits. If this is no recipe, leave both empty.`

const WINDOW_WORDS = 250

/** The foods, numbers and units of a line, in their order. */
function essentialsOf(terms: readonly Term[]): string {
  const essentials = terms.flatMap((term, index) => {
    if (is(term, 'number')) return term.text
    if (term.unit && is(terms[index - 1], 'number')) return term.unit.unit
    return is(term, 'food') ? term.name : []
  })
  return essentials.join()
}

/** A worded step must give the same amount of the same food, so that it cooks and scales alike. */
export function rewordStep({ line, sentences }: Step, { lang, language }: Telling): Rewording {
  const read = (text: string): string =>
    essentialsOf(toUtterances([{ ...(sentences[0] as Sentence), text }], lang, language).flat())
  return {
    kind: 'reword',
    lineId: line.id,
    quote: line.text,
    sentences,
    instructions: REWORD_STEP,
    accepts: (text) => read(text) === read(line.text),
  }
}

/** In a language whose units we do not know, only a leading number can be told from the food. */
function splitAmount(text: string): { qty?: string; item: string } {
  const [, qty, item] = new RegExp(`^(${NUMERAL}(?:[–-]${NUMERAL})?) (.+)`).exec(text) ?? []
  return qty && item ? { qty, item } : { item: text }
}

/** For a language without data, where only a model can find the recipe. */
export function readRecipe({ sentences }: Transcript): Reading<RecipeBody>[] {
  return windowsOf(sentences, WINDOW_WORDS).map((window, windowPlace) => ({
    kind: 'read',
    sentences: window,
    instructions: READ_RECIPE,
    lists: { ingredients: 15, steps: 10 },
    apply(body, { ingredients = [], steps = [] }) {
      const placed = (list: string, { sources }: WrittenLine, place: number) => ({
        id: `${list}-${windowPlace}-${place}`,
        sources,
      })
      const found = ingredients
        .map((line, place) => ({ ...placed('ingredient', line, place), ...splitAmount(line.text) }))
        .filter(
          ({ qty, item }) => !body.ingredients.some((had) => had.item === item && had.qty === qty)
        )
      const told = steps.map((line, place) => ({ ...placed('step', line, place), text: line.text }))
      return {
        ...body,
        ingredients: [...body.ingredients, ...found],
        steps: [...body.steps, ...told],
      }
    },
  }))
}
