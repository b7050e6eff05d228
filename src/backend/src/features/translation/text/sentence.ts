import {
  figuresIn,
  kitchenOf,
  mendAmounts,
  withPlainFractions,
  writeAmounts,
} from '@hearleaf/contracts'
import type { Demand } from '@/engines/engine'
import type {
  TranslationEngine,
  TranslationRequest,
} from '@/engines/translation/translation-engine'
import { Lexicon } from '@/features/formatting/text/lexicon'
import { CHECKS } from './checks'
import { withClockTimes } from './clock-times'

export type Sentence = Omit<TranslationRequest, 'accepts'>

const LINK = /(?<!\S)\S*?(?::\/\/|@)\S+/g
const TITLED_NAME =
  /(?<=\b(?:Mrs?|Ms|Dra?|Prof|Herrn?|(?<!(?:[Dd]ie|der|ine|iner) )Frau|Sra?|[Ss]eñora?|[Dd]octora?|Mme|[Mm]adame|[Mm]onsieur)\.? )(?!Dr\b|Prof)\p{Lu}\p{L}+/gu

function hasMeasure({ text, from }: Sentence): boolean {
  return figuresIn(writeAmounts(text, from), kitchenOf(from)).some(
    ({ noun, inDigits }) => inDigits && (noun?.kind === 'metric' || noun?.kind === 'exact')
  )
}

/** Null where the engine has no translation that keeps the sentence's facts. */
export async function translateSentence(
  engine: TranslationEngine,
  sentence: Sentence,
  demand: Demand
): Promise<string | null> {
  const { from, to, quality } = sentence
  const isWordless = !/\p{L}/u.test(sentence.text.replace(LINK, ''))
  if (isWordless || sentence.names.includes(sentence.text.replace(/\p{P}$/u, '')))
    return sentence.text

  const [source, target] = [new Lexicon(from), new Lexicon(to)]
  const isMeasured = hasMeasure(sentence)
  const timed = withClockTimes(sentence.text, source)
  const text = isMeasured ? writeAmounts(timed, from) : timed
  const names = [...sentence.names, ...(text.match(TITLED_NAME) ?? [])]
  const mend = (translation: string): string =>
    (isMeasured && mendAmounts(text, translation, sentence)) || translation

  function accepts(translation: string): boolean {
    const original = { text: withPlainFractions(text), lexicon: source }
    const mended = { text: withPlainFractions(mend(translation)), lexicon: target }
    const keepsNames = quality === 'full' || names.every((name) => translation.includes(name))
    return (
      translation !== '' && keepsNames && CHECKS[quality].every((check) => check(original, mended))
    )
  }

  const translation = await engine.translate({ ...sentence, text, names, accepts }, demand)
  return translation && mend(translation)
}
