import type { Demand } from '../../engine'
import type { Direction, TranslationRequest } from '../translation-engine'
import {
  bestFirst,
  type Candidate,
  certain,
  type CompactModels,
  madeOf,
  propose,
} from './candidates'
import { splitClauses, withEdgesOf } from './clauses'
import type { Glossary } from './glossary/glossary'
import { type Instruction, readStep, writeStep } from './instructions'
import { withoutShouting } from './letters'
import { inPlainEnglish } from './plain-english'
import { mask } from './stand-ins'

export type Manner = { beams: number; clauseWords: number; hidesNames: boolean }

export type Tools = {
  models: CompactModels
  glossaryFor(direction: Direction): Glossary
}

const MOST_WORDS = 48

/** One way of going at a sentence. */
export class Attempt {
  constructor(
    private readonly request: TranslationRequest,
    private readonly manner: Manner,
    private readonly tools: Tools,
    private readonly demand: Demand
  ) {}

  async candidates(): Promise<Candidate[]> {
    const { text, from, names, isRecipe } = this.request
    const masked = mask(withoutShouting(text, from), this.manner.hidesNames ? names : [])
    const step = isRecipe ? readStep(masked.text, from, this.tools.glossaryFor(this.request)) : []
    const candidates = await (step.length > 0 ? this.ofStep(step) : this.ofSentence(masked.text))
    return candidates.flatMap((candidate) => {
      const unmasked = masked.unmask(candidate.text)
      return unmasked ? { ...candidate, text: unmasked } : []
    })
  }

  private ofSentence(sentence: string): Promise<Candidate[]> {
    const clauses = this.tools
      .glossaryFor(this.request)
      .splitOffPhrases(sentence)
      .flatMap((part) => splitClauses(part, this.manner.clauseWords, MOST_WORDS))
      // With its capital, a later clause would be written as a new sentence.
      .map((clause, place) => (place > 0 ? clause.replace(/^I\b/, 'i') : clause))
    return this.ofParts(clauses, (texts) => texts.join(' '))
  }

  private ofStep(step: Instruction[]): Promise<Candidate[]> {
    // Only a French recipe needs its first article, and the models often get it wrong.
    const rests = step.map(({ rest }) =>
      this.request.to === 'fr' ? rest : rest.replace(/^the /, '')
    )
    return this.ofParts(rests, (texts) => {
      const translated = step.map(({ verb }, place) => ({ verb, rest: texts[place]! }))
      return writeStep(translated, this.request.to)
    })
  }

  private async ofParts(parts: string[], join: (texts: string[]) => string): Promise<Candidate[]> {
    const worthOf = (row: Candidate[]): number => madeOf(row, '').worth
    let rows: Candidate[][] = [[]]
    for (const part of parts) {
      const choices = await this.ofPart(part, this.request)
      const longer = rows.flatMap((row) => choices.map((choice) => [...row, choice]))
      rows = longer.sort((a, b) => worthOf(b) - worthOf(a)).slice(0, 2 * this.manner.beams)
      if (rows.length === 0) break
    }
    return rows.map((row) => madeOf(row, join(row.map(({ text }) => text))))
  }

  /** Every pair goes through English. */
  private async ofPart(part: string, { from, to }: Direction): Promise<Candidate[]> {
    const listed = /\p{L}{2}/u.test(part) ? this.tools.glossaryFor({ from, to }).lookUp(part) : part
    if (listed !== undefined) return [certain(listed)]
    if (from === 'en' || to === 'en') return this.byModel(part, { from, to })

    const [english] = await this.byModel(part, { from, to: 'en' })
    if (!english) return []
    const candidates = await this.ofPart(english.text, { from: 'en', to })
    return candidates.map((candidate) => madeOf([english, candidate], candidate.text))
  }

  private async byModel(original: string, { from, to }: Direction): Promise<Candidate[]> {
    const { names, isRecipe } = this.request
    const glossary = this.tools.glossaryFor({ from, to })
    const plain = from === 'en' ? inPlainEnglish(original) : original
    const ask = async (hinted: string): Promise<Candidate[]> => {
      const call = { from, to, original, hinted, beams: this.manner.beams }
      const candidates = bestFirst(await propose(this.tools.models, call, this.demand))
      return candidates.map((one) => ({ ...one, text: withEdgesOf(original, one.text, to) }))
    }
    if (to === 'en' || to === 'es') return ask(glossary.withHints(plain, names))

    // The writer of German and French knows most words, and often gives a hint the wrong article.
    const unaided = await ask(plain)
    const hinted = isRecipe ? glossary.withHints(plain, names, unaided[0]?.text) : plain
    return hinted === plain ? unaided : ask(hinted)
  }
}
