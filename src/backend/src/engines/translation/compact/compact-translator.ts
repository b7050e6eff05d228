import type { Demand, Urgency } from '../../engine'
import type { Direction, TranslationRequest } from '../translation-engine'
import { Attempt, type Manner, type Tools } from './attempt'
import { bestFirst, type Candidate, type CompactModels } from './candidates'
import { Glossary } from './glossary/glossary'

const MANNERS: Manner[] = [
  { beams: 3, clauseWords: 36, hidesNames: false },
  { beams: 5, clauseWords: 12, hidesNames: true },
]
const CLOSENESS = { least: 0.6, sure: 0.8 }
/** Someone is waiting, so only a translation that would fail is tried again. */
const HURRIED: readonly Urgency[] = ['turn', 'liveTranslation']

/** Gets the most out of small models: several candidates for a sentence, checked and ranked by meaning. */
export class CompactTranslator {
  private readonly glossaries = new Map<string, Glossary>()

  constructor(private readonly models: CompactModels) {}

  async translate(request: TranslationRequest, demand: Demand): Promise<string | null> {
    const tools: Tools = {
      models: this.models,
      glossaryFor: (direction) => this.glossaryFor(direction, request.isRecipe),
    }
    const enough = HURRIED.includes(demand.urgency) ? CLOSENESS.least : CLOSENESS.sure
    const isTrusted = ({ text, closeness }: Candidate): boolean =>
      closeness >= CLOSENESS.least && request.accepts(text)

    const trusted: Candidate[] = []
    for (const manner of MANNERS) {
      const candidates = await new Attempt(request, manner, tools, demand).candidates()
      trusted.push(...candidates.filter(isTrusted))
      if (trusted.some(({ closeness }) => closeness >= enough)) break
    }
    // A listed word may rightly be the same in both languages, which the checks take for a copy.
    return bestFirst(trusted)[0]?.text ?? tools.glossaryFor(request).lookUp(request.text) ?? null
  }

  private glossaryFor({ from, to }: Direction, isRecipe = false): Glossary {
    const key = [from, to, isRecipe].join()
    const glossary = this.glossaries.get(key) ?? new Glossary({ from, to }, isRecipe)
    this.glossaries.set(key, glossary)
    return glossary
  }
}
