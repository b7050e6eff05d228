import type { EngineContext } from '../engine-context'
import { createLanguageModel } from '../language-model/create-language-model'
import { WORDING_MODEL } from '../models/catalogue/wording'
import { promptFor, readAnswer } from './answer-form'
import type { WordingEngine, WordingRequest } from './wording-engine'

const KNOWN_REQUEST: WordingRequest = {
  instructions: 'Write down the fact that was stated.',
  speech: ['So, well, the train leaves from platform 12.'],
  lang: 'en',
  lists: { line: 1 },
}

export function createWordingEngine(context: EngineContext, contextTokens = 4096): WordingEngine {
  const { complete, ...engine } = createLanguageModel(context, {
    name: 'wording',
    model: WORDING_MODEL,
    contextTokens,
    async passes(ask) {
      const { text } = await ask(promptFor(KNOWN_REQUEST))
      return /line\W+.*platform (12|twelve)/i.test(text)
    },
  })
  return {
    ...engine,
    write: async (request, demand) =>
      readAnswer(await complete(promptFor(request), demand), request.lists),
  }
}
