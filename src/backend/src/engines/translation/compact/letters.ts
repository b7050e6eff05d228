import { capitalise, type Lang } from '@hearleaf/contracts'

/* T5's vocabulary holds the letters of English, German, French and Romanian, and not all of those. */

const UNKNOWN = /[^ -;=-[\]_a-z|£«®°»ÉÎÜßàáâäçèéêîóôöùûüăşţșț–—‘’“”„•€]/gu

// prettier-ignore
const RESPELLINGS: Record<string, string> = {
  Ä: 'ä', Ö: 'ö', œ: 'oe', Œ: 'Oe', æ: 'ae', Æ: 'Ae', ø: 'o', Ø: 'O', ł: 'l', Ł: 'L', đ: 'd', Đ: 'D',
  ı: 'i', '¿': '', '¡': '',
}
const MICRO = /[µμ](?=[a-zA-Z]{1,3}\b)/g

/** The text in letters that T5 knows, as far as they have look-alikes. */
export function respell(text: string): string {
  return text.replace(MICRO, 'mc').replace(UNKNOWN, (letter) => {
    if (/\p{N}/u.test(letter)) return letter
    return RESPELLINGS[letter] ?? letter.normalize('NFKD').replace(/\p{M}/gu, '')
  })
}

/** The model learnt Portuguese with those letters missing. It knows "n_o", and takes "nao" for no "not". */
export const spellForModel = (text: string, lang: Lang): string =>
  lang === 'pt' ? text.replace(/(?!Não)[\p{Lu}µμ]\p{L}*/gu, respell) : respell(text)

/** T5 reads a sentence in capitals letter by letter, and understands little of it. */
export function withoutShouting(sentence: string, lang: Lang): string {
  const isShouted = !/\p{Ll}/u.test(sentence) && /\p{Lu}{5}|\p{Lu} \p{Lu}/u.test(sentence)
  return isShouted ? capitalise(sentence.toLowerCase(), lang) : sentence
}

export const canRespell = (word: string): boolean => respell(word).search(UNKNOWN) < 0

/**
 * Gives copied words back their spelling. In English every such word is a loan or a hint. Elsewhere
 * only names and units are, or "menu" would turn back into "menú".
 */
export function restoreSpelling(translation: string, original: string, from: Lang): string {
  const spellings = new Map<string, string>()
  const copied = from === 'en' ? /\p{L}{3,}|[µμ]\p{L}/gu : /\p{Lu}\p{L}{2,}|[µμ]\p{L}+/gu
  for (const [word] of original.matchAll(copied)) {
    if (respell(word) !== word) spellings.set(respell(word).toLowerCase(), word)
  }
  return translation.replace(/\p{L}+/gu, (word) => spellings.get(word.toLowerCase()) ?? word)
}

/** Which letter the model meant where it wrote none (`_`), by its neighbours. The first rule wins. */
const MISSING_LETTERS: Partial<Record<Lang, [RegExp, string][]>> = {
  de: [
    [/(?<!\p{L})_(?=l(?!te)|st(?:er|lich)|ff|ko|rt|fen|fter|de)/gu, 'Ö'],
    [/(?<!\p{L})_(?=[ghlmnpqrstu]\p{Ll})/gu, 'Ä'],
  ],
  fr: [
    [/_(?=u[fvrdx]|il)/gu, 'œ'],
    [/(?<=No|Isra)_(?=l)/gu, 'ë'],
    [/(?<=[ao])_(?=[cdfnqsv])/gu, 'ï'],
    [/(?<!\p{L})_(?=a\b)/gu, 'Ç'],
    [/(?<!\p{L})_(?=t(?:re|es))/gu, 'Ê'],
    [/^_(?= )/gu, 'À'],
  ],
  es: [
    [/(?<![\p{L}_])_(?!nic|til|ltim|ndice)(?=.*\?)/gu, '¿'],
    [/(?<![\p{L}_])_(?=\p{Lu}.*!)/gu, '¡'],
    [/(?<!\p{L})_(?=nic|til|ltim)|(?<=p)_(?=blic)|(?<=n)_(?=mer|cle)|(?<=az)_(?=car)/giu, 'ú'],
    [
      /(?<=m)_(?=sic|ltip|scul)|(?<=b)_(?=squ)|(?<=h)_(?=med)|(?<=\bact|contin|eval|sit)_(?=[ae])/giu,
      'ú',
    ],
    [/(?<=seg|alg|ning|com|\ba|\bat)_(?=n)|(?<=\bt|\bmen|\bPer)_(?!\p{L})|(?<=autob)_/giu, 'ú'],
    [/(?<=\b(?:cre|le|ve|ca|tra|o))_(?=[ad])/giu, 'í'],
    [/(?<=[aeiou])(?<![qg]u)_(?=[aeiouáéó_])/giu, 'ñ'],
    [/(?<=\p{L})_|_(?=\p{Ll})/gu, 'í'],
  ],
}

/** Undefined where a letter cannot be told. Words with underscores of their own never get here. */
export function fillInLetters(written: string, lang: Lang): string | undefined {
  let text = written.replaceAll('<unk>', '_')
  for (const [gap, letter] of MISSING_LETTERS[lang] ?? []) text = text.replace(gap, letter)
  return text.includes('_') ? undefined : text
}
