import type { Demand } from '@/engines/engine'
import type {
  TranslationEngine,
  TranslationRequest,
} from '@/engines/translation/translation-engine'

export type Sentence = Omit<TranslationRequest, 'accepts'>

export async function translateSentence(
  engine: TranslationEngine,
  sentence: Sentence,
  demand: Demand
): Promise<string | null> {
  if (!/\p{L}/u.test(sentence.text)) return sentence.text
  return engine.translate({ ...sentence, accepts: (translation) => translation !== '' }, demand)
}
