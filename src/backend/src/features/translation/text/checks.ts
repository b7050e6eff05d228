import { figuresIn, kitchenOf, type TranslationQuality, type UnitName } from '@hearleaf/contracts'
import { cuePattern, cueSource } from '@/features/formatting/text/phrases'
import { addsNoMonth, keepsWeekdays, swapsNoDay } from './date-checks'
import { addsNoNumber, keepsFractions, keepsNumbers } from './number-checks'
import type { Check, Wording } from './wording'

const SPOONS: UnitName[] = ['teaspoon', 'tablespoon']

const keepsSpoons: Check = (original, translation) => {
  const has = ({ text, lexicon }: Wording, spoon: UnitName): boolean =>
    figuresIn(text, kitchenOf(lexicon.lang)).some(({ noun }) => noun?.unit === spoon)
  const { nouns } = kitchenOf(translation.lexicon.lang)
  const known = SPOONS.filter((spoon) => nouns.some(({ unit }) => unit === spoon))
  return known.every((spoon) => !has(original, spoon) || has(translation, spoon))
}

const UNITS = [
  '% | percent | per cent | prozent | pour cent | por ciento | p[eo]r cento',
  'm | m[eè]t(er[ns]?|res?|ros?|ri)',
  'km | (k|ch|qu)il[oóô]m[eè]t\\p{L}+',
  'cm | [cz]ent[ií]m[eè]t\\p{L}+',
  'g | gr | gram\\p{L}{0,3}',
  'kg | (k|ch|qu)il([oi]s?|ogram\\p{L}*)',
  '€ | eur(os?)?',
].map(cueSource)

/** The models turn "20 feet" into "20 metros". */
const addsNoUnit: Check = (original, translation) =>
  UNITS.every((unit) => {
    const isCounted = new RegExp(`\\d ?(?:${unit})(?!\\p{L})`, 'iu').test(translation.text)
    return !isCounted || new RegExp(`(?<!\\p{L})(?:${unit})(?!\\p{L})`, 'iu').test(original.text)
  })

/** A microgram is no milligram. */
const keepsMicro: Check = (original, translation) =>
  !/\d ?[µμ][a-z]/i.test(original.text) || /[µμ]|mi[ck]ro/i.test(translation.text)

/** Words that may stand for a "not": "no es posible" is "impossible". */
const HIDDEN_NEGATION = cuePattern(`(un|in|im)\\p{L}+(bles?|bil[ei]|vel|bar\\p{L}*|lich\\p{L}*) |
  un(able|aware|clear|known|less|likely|til|happy|sure|\\p{L}+ed) | \\p{L}+(less|los\\p{L}{0,2}|-free|frei) |
  non | fail\\p{L}* | lack\\p{L}* | refus\\p{L}+ | only | hardly | yet | kaum | ne | n'\\p{L}+ | deny | denie[ds]`)

const keepsNegation: Check = (original, translation) => {
  const plain = [original, translation].filter(({ text, lexicon }) => !lexicon.isNegated(text))
  return plain.length !== 1 || HIDDEN_NEGATION.test(plain[0]!.text)
}

/** A dropped clause or a made-up one shows in the length, between languages of one script. */
const keepsLength: Check = (original, translation) => {
  const ratio = (translation.text.length + 15) / (original.text.length + 15)
  return ratio > 0.58 && ratio < 1.75
}

const LONGEST_NAME_WORDS = 4

/** Names and technical terms may stay as they are, but the words between them may not. */
const isNoCopy: Check = (original, translation) => {
  const said = new Set(original.lexicon.words(original.text))
  const words = original.lexicon.words(translation.text)
  const copied = words.filter((word) => said.has(word))
  const isForeign = (word: string): boolean =>
    original.lexicon.isStopword(word) && !translation.lexicon.isStopword(word)
  if (copied.length === words.length && words.length > LONGEST_NAME_WORDS) return false
  return copied.length < 0.7 * words.length || !copied.some(isForeign)
}

/** The models copy a foreign word that they do not know. An English one may be a name or a loan. */
const differs: Check = ({ text, lexicon }, translation) => {
  const words = lexicon.words(text)
  const mayStay = lexicon.lang === 'en' && words.length === 1
  const written = lexicon.words(translation.text).join()
  return mayStay || written.localeCompare(words.join(), 'en', { sensitivity: 'base' }) !== 0
}

const FOR_EVERY_ENGINE = [keepsNumbers, keepsSpoons, isNoCopy]

/** The further checks would refuse good translations that are free, or in another script. */
export const CHECKS: Record<TranslationQuality, Check[]> = {
  full: FOR_EVERY_ENGINE,
  basic: [
    ...FOR_EVERY_ENGINE,
    addsNoNumber,
    addsNoUnit,
    keepsFractions,
    keepsMicro,
    keepsNegation,
    keepsWeekdays,
    swapsNoDay,
    addsNoMonth,
    keepsLength,
    differs,
  ],
}
