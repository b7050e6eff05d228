import { englishNameOf } from '@hearleaf/contracts'
import type { Demand } from '../../engine'
import type { Direction } from '../translation-engine'
import { fillInLetters, respell, restoreSpelling, spellForModel } from './letters'
import type { T5Answer, T5Call } from './t5/t5'

export type CompactModels = {
  write(direction: Direction, call: T5Call, demand: Demand): Promise<T5Answer[]>
  meaningsOf(texts: string[], demand: Demand): Promise<Float32Array[]>
}

/** `closeness` is that of its meaning to the original's, up to 1. `worth` ranks it among its rivals. */
export type Candidate = { text: string; closeness: number; worth: number }

const MEANING_WEIGHT = 2
/** Or the comparison would prefer a word that was left untranslated. */
const COPIED_WORD_COST = 0.1

export const certain = (text: string): Candidate => ({ text, closeness: 1, worth: MEANING_WEIGHT })

/** A text that is put together from parts is as doubtful as the worst of them. */
export const madeOf = (parts: Candidate[], text: string): Candidate => ({
  text,
  closeness: Math.min(...parts.map(({ closeness }) => closeness)),
  worth: parts.reduce((sum, { worth }) => sum + worth, 0) / parts.length,
})

export const bestFirst = (candidates: Candidate[]): Candidate[] =>
  candidates.toSorted((a, b) => b.worth - a.worth)

/** A capital inside a sentence may mark a name, which is right to copy. */
const commonWordsOf = (text: string): string[] =>
  (text.match(/^\p{L}{4,}|(?<!\p{L})\p{Ll}{4,}/gu) ?? []).map((word) => word.toLowerCase())

const cosine = (a: Float32Array, b: Float32Array): number =>
  a.reduce((sum, value, at) => sum + value * b[at]!, 0)

/** One call of a model. `hinted` is the original with some of its words translated already. */
export async function propose(
  models: CompactModels,
  request: Direction & { original: string; hinted: string; beams: number },
  demand: Demand
): Promise<Candidate[]> {
  const { from, to, original, hinted, beams } = request
  const prompt = `translate ${englishNameOf(from)} to ${englishNameOf(to)}: ${spellForModel(hinted, from)}`
  const [written, wanted] = await Promise.all([
    models.write(request, { prompt, beams }, demand),
    models.meaningsOf([...new Set([original, hinted])], demand),
  ])
  const answers = written.flatMap(({ text, confidence }) => {
    const spelt = fillInLetters(text, to)
    return spelt ? { text: restoreSpelling(spelt, hinted, from), confidence } : []
  })

  const meanings = await models.meaningsOf(
    answers.map(({ text }) => text),
    demand
  )
  const ownWords = new Set(commonWordsOf(respell(original).toLowerCase()))
  return answers.map(({ text, confidence }, place) => {
    const closeness = Math.max(...wanted.map((meaning) => cosine(meaning, meanings[place]!)))
    const copied = commonWordsOf(text).filter((word) => ownWords.has(word)).length
    const worth = confidence + MEANING_WEIGHT * closeness - COPIED_WORD_COST * copied
    return { text, closeness, worth }
  })
}
