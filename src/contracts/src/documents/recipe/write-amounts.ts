import Fraction from 'fraction.js'
import type { Lang } from '../../languages'
import { commaList, kitchenOf, type Kitchen } from './kitchen'
import { writeWholeNumbers } from './number-words'
import { decimalMark, readNumeral, writeDecimal, writeFraction } from './numerals'

/** A pattern for `Kitchen.pattern`, and what replaces it. A function that gives nothing leaves it. */
type Rule = [string, string | ((groups: string[], kitchen: Kitchen) => string | undefined)]

function fractionOf(count: string | undefined, part: string, kitchen: Kitchen): Fraction {
  const [denominator] = Object.entries(kitchen.words.parts).find(([, words]) =>
    commaList(words).includes(part.toLowerCase())
  ) ?? [1]
  return new Fraction(Number(count) || 1, Number(denominator))
}

const asFraction = ([count, part = '']: string[], kitchen: Kitchen): string =>
  writeFraction(fractionOf(count, part, kitchen))

function rangeOf(low: string, high: string, widest: number): string | undefined {
  const [from, to] = [readNumeral(low), readNumeral(high)]
  return to.gt(from) && to.lte(from.mul(widest)) ? `${low}–${high}` : undefined
}

/** How recognisers and typists write digits: "1.000 g", "400g", "14-ounce", "1-1/2". */
const DIGITS: Rule[] = [
  [
    '(?<![\\d.,])([1-9]\\d?)([.,\\u00a0\\u202f]| (?=000))(\\d{3})(?!\\d)',
    ([thousands, mark, rest], { lang }) =>
      mark === decimalMark(lang) ? undefined : `${thousands}${rest}`,
  ],
  ['(?<=^| )\\.(?=\\d+ ?<measure>)', '0.'],
  ['(\\d)-(\\d/\\d)', '$1 $2'],
  ['(\\d) ?x ?(?=\\d)', '$1 × '],
  ['(\\d)-?(<measure>|<time>(?!\\d)|(?!%)<size>)', '$1 $2'],
  [
    '(?<!\\d)(\\d?[¼-¾]|\\d) ([a-z])\\.?(?= <word>)',
    ([count = '', letter = ''], kitchen) => {
      const unit = kitchen.words.initials?.[letter]
      return unit && `${count} ${kitchen.agree(unit, readNumeral(count))}`
    },
  ],
]

const FRACTIONS: Rule[] = [
  [
    '(?:<articles> )??(<fractions>)',
    ([word = ''], { words }) => words.fractions[word.toLowerCase()],
  ],
  // point five litres, but not "at this point five eggs"
  ['(?<!(?:\\d|<the>|<articles>|<zero>) )(?=<point> (?:[27] ?)?5 (?:<metric>|lit[re]))', '0 '],
  // zero point five, one point two five
  [
    '(?:(\\d+)|(<articles>)|<zero>) <point> (\\d+(?: \\d)*)(?= <unit>)',
    ([whole, one, decimals = ''], { lang }) =>
      `${whole ?? (one ? 1 : 0)}${decimalMark(lang)}${decimals.replaceAll(' ', '')}`,
  ],
  // one and a half
  [
    '(?:(?<![\\d/])(\\d\\d?)|<articles>)[ -]<and>[ -](?:(\\d|<articles>)[ -])?(<parts>)(?! <articles>)(?: <of> <articles>(?= <unit>))?',
    ([whole = '1', count, part = ''], kitchen) =>
      writeFraction(fractionOf(count, part, kitchen).add(whole)),
  ],
  ['(?<![\\d/])(\\d\\d?) <and> (\\d/\\d)', '$1 $2'],
  // a cup and a half, but not "a cup and a half teaspoon of salt"
  [
    '(?:(\\d+) |<articles> )?(<unit>) <and> (?:(\\d|<articles>) )?(<parts>)(?![ -](?:<of> )?(?:<articles> )?<measure>|[ -](?:<articles> )?<food>|(?<!<articles> <parts>) <the>)',
    ([whole = '1', unit = '', count, part = ''], kitchen) => {
      const value = fractionOf(count, part, kitchen).add(whole)
      return `${writeFraction(value)} ${kitchen.agree(unit, value)}`
    },
  ],
  // half a napa cabbage
  [
    '(?<!<into> |\\d )(?:<articles> )?(<parts>) (?:<of> )?<articles> (?!<noun>)',
    ([part = ''], kitchen) => `${writeFraction(fractionOf('1', part, kitchen))} `,
  ],
  // three quarters of a cup, half an onion
  [
    '(?<!<into> |<the> (?=<parts> <food>))(?:(\\d|<articles>)[ -])?(<parts>)[ -](<of> ?)?(<articles> )?(?=(?:<sizes> ){0,2}(<noun>))',
    ([count, part = '', of, article, noun = ''], kitchen) => {
      const value = fractionOf(count, part, kitchen)
      const isExact = kitchen.pattern('^(?:<metric>|<exact>)$').test(noun)
      const isOrdinal = kitchen.pattern('^<ordinals>$').test(part) && !of && !article && !isExact
      return isOrdinal || value.gte(1) ? undefined : `${writeFraction(value)} `
    },
  ],
  [
    '(?<![\\d/])((?:\\d\\d? )?[1-7]/[2-8])(?:th|rd)?s?(?![\\d/])',
    ([n = '']) => writeFraction(readNumeral(n)),
  ],
  ['([¼-¾⅓-⅞]) (?:<of> )?<articles> (?=<noun>)', '$1 '],
  // a quarter to half a cup
  [
    '(?<!<into> )(?:(\\d|<articles>) )?(<parts>)(?= <to> (?:[¼-¾⅓-⅞1]|<ones>) <measure>)',
    asFraction,
  ],
  // no, a half
  ['(?<=^|, )(\\d|<articles>) (<parts>)(?=[,.]|$)', asFraction],
  // a scant half cup
  ['<articles> (<sizes>) ([¼-¾⅓-⅞]) (?=<exact>)', '$2 $1 '],
]

/** An article is written as 1 only where it surely counts. "A handful" stays as the cook said it. */
const ARTICLES: Rule[] = [
  ['<articles> (?=[¼-¾⅓-⅞] <measure>)', ''],
  ['<articles>(?= (?:<sizes> ){0,2}(?:<metric>|<exact>)(?! <equipment>))', '1'],
  ['(?:<ones>)(?= (?:<sizes> ){0,2}<noun>)', '1'],
  ['<articles>(?= <to> <n> (?:<sizes> )?<noun>)', '1'],
  [
    '<another> (<metric>|<exact>|<food>|<time>)',
    ([noun = ''], kitchen) =>
      kitchen.noun(noun)?.unit === 'day' ? undefined : kitchen.words.another[1].replace('#', noun),
  ],
]

const PACKS: Rule[] = [
  [
    '(?:(<n>)|<articles>),? \\(?(<n>) (<metric>|<exact>)[.,]?\\)?[ -](?=<pack>)',
    ([count = '1', size, unit]) => `${count} × ${size} ${unit} `,
  ],
  // two 6 ounce fillets, but not "two three pounds potatoes" or "two fifty gram potatoes"
  [
    '(?:(?<!<settings> )(<n>)|<articles>) \\(?(\\d+) (<metric>|<exact>)\\)? (?=(?:(?!<of>)<word> )?<food>)',
    ([count = '1', size, unit = ''], kitchen) => {
      const noun = kitchen.noun(unit)
      const weighsEach = noun?.kind === 'metric' ? Number(size) >= 100 : unit !== noun?.plural
      return weighsEach ? `${count} × ${size} ${unit} ` : undefined
    },
  ],
]

/** "Three fifty" is 350, where it is a heat or a weight. */
const HUNDREDS: Rule[] = [
  [
    '(?:(?<![\\d.,/])([1-5])|<ones>)[ -]([1-9][05])(?![\\d/¼-¾]| (?:<time>|<size>|<exact>))',
    ([hundreds = '1', rest]) => `${hundreds}${rest}`,
  ],
]

const RANGES: Rule[] = [
  ['<between> (<n>) (?:<and>|<to>) (<n>)', ([low = '', high = '']) => rangeOf(low, high, 10)],
  ['(<n>)(?: <to> | ?[-–] ?)(<n>)', ([low = '', high = '']) => rangeOf(low, high, 6)],
  // fifteen, twenty minutes, but not "not two, four cups"
  [
    '(?<!<settings> |<not> |–)(<n>),? (<n>)(?= <noun>)',
    ([low = '', high = '']) => rangeOf(low, high, 2),
  ],
  // a minute or two
  [
    '(?:(?<![\\d.,/–])1|<articles>) (<noun>) <to> 2(?![\\d¼-¾–]| (?:<sizes> )?<noun>)',
    ([noun = ''], kitchen) => `1–2 ${kitchen.agree(noun, 2)}`,
  ],
]

const SYMBOLS: Rule[] = [
  ['(<n>) (<metric>)', ([n, unit = ''], kitchen) => `${n} ${kitchen.noun(unit)?.unit}`],
  // un kilo cinq, ein Kilo zweihundert
  [
    '(?<![\\d.,])(\\d) kg ([1-9][05]0(?! (?:<unit>|×))|[1-9](?= <of>))(?!\\d)',
    ([whole, rest], { lang }) => `${writeDecimal(readNumeral(`${whole}.${rest}`), lang)} kg`,
  ],
  ["(?<= d)['’](?=[\\d¼-¾⅓-⅞])", 'e '],
]

/** In this order: each group reads what the ones before it wrote. */
const SPOKEN = [...FRACTIONS, ...PACKS, ...HUNDREDS, ...ARTICLES, ...RANGES, ...SYMBOLS]

function applyRules(rules: Rule[], text: string, kitchen: Kitchen): string {
  return rules.reduce((written, [template, replacement]) => {
    const pattern = kitchen.pattern(template, 'g')
    if (typeof replacement === 'string') return written.replace(pattern, replacement)
    return written.replace(
      pattern,
      (match, ...rest) => replacement(rest.slice(0, -2), kitchen) ?? match
    )
  }, text)
}

/** Writes amounts as a recipe card does, however they were spoken or typed: 1½ cups, 2–3, 2 × 400 g. */
export function writeAmounts(text: string, lang: Lang): string {
  const kitchen = kitchenOf(lang)
  const inDigits = writeWholeNumbers(applyRules(DIGITS, text, kitchen), kitchen)
  return applyRules(SPOKEN, inDigits, kitchen)
}
