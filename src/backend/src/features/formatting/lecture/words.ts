import { tagEnglish } from '../text/english-tagger'
import type { Lexicon } from '../text/lexicon'
import { countBy } from '../text/ranking'
import type { Sentence } from '../transcript'
import type { Cues } from './languages'

export type Word = {
  text: string
  start: number
  end: number
  stem: string
  /** `vague` words carry meaning, but belong to no subject. */
  kind: 'topical' | 'vague' | 'article' | 'link' | 'function'
  /** Known only as far as the language shows it. */
  role?: 'noun' | 'modifier' | 'verb'
}

export const isContent = (word?: Word): boolean =>
  word?.kind === 'topical' || word?.kind === 'vague'

const ROLE_OF_TAG: Record<string, Word['role']> = {
  NOUN: 'noun',
  PROPN: 'noun',
  ADJ: 'modifier',
  VERB: 'verb',
  AUX: 'verb',
}

function kindOf(word: string, lexicon: Lexicon, cues: Cues): Word['kind'] {
  if (cues.has('link', word, 'whole')) return 'link'
  if (cues.has('article', word, 'whole')) return 'article'
  if (lexicon.isStopword(word) || /^\p{sc=Hiragana}+$/u.test(word)) return 'function'
  const isSymbol = word.length < 2 || /^\d/.test(word) || lexicon.numbers(word).length > 0
  return isSymbol || cues.has('vague', word, 'whole') ? 'vague' : 'topical'
}

/** The tagger sees verbs in "content filtering", "a weighted sum" and "on to clouds". */
function roleOfVerb({ text }: Word, previous?: Word, next?: Word): Word['role'] {
  if (previous?.kind === 'article' && /(ing|ed|en)$/.test(text)) return 'modifier'
  if (previous?.text === 'to' && /[^su]s$/.test(text)) return 'noun'
  const endsName = !next || ['is', 'and', 'can'].includes(next.text)
  const followsName = !previous || (previous.kind === 'topical' && previous.role !== 'verb')
  return text.endsWith('ing') && endsName && followsName ? 'noun' : 'verb'
}

function tagSentence(words: Word[], text: string): void {
  const tagAt = new Map(tagEnglish(text).map(({ start, tag }) => [start, tag]))
  words.forEach((word, position) => {
    const isContraction = tagAt.get(word.start + word.text.lastIndexOf("'")) === 'AUX'
    word.role = isContraction ? 'verb' : ROLE_OF_TAG[tagAt.get(word.start) ?? '']
    if (word.role === 'verb') word.role = roleOfVerb(word, words[position - 1], words[position + 1])
    if (/^-\w/.test(text.slice(word.end))) {
      word.role = 'modifier'
      if (word.kind === 'function') word.kind = 'vague'
    }
  })
}

function castByTags(all: Word[][], sentences: Sentence[]): void {
  sentences.forEach(({ text }, position) => tagSentence(all[position] ?? [], text))
  // The tagger slips on rare words, so one that it mostly takes for a noun is a noun throughout.
  const topical = all.flat().filter((word) => word.kind === 'topical')
  const formOf = (word: Word): string => word.text.toLowerCase()
  const uses = countBy(topical, formOf)
  const asNoun = countBy(
    topical.filter((word) => word.role === 'noun'),
    formOf
  )
  for (const word of topical) {
    if ((asNoun.get(formOf(word)) ?? 0) > 0.6 * (uses.get(formOf(word)) ?? 0)) word.role = 'noun'
  }
}

function castByCapitals(all: Word[][]): void {
  const inside = all.flatMap((words) => words.slice(1).map((word) => word.text))
  const nouns = new Set(inside.filter((text) => /^\p{Lu}/u.test(text)))
  for (const words of all) {
    words.forEach((word, position) => {
      const previous = words[position - 1]
      const followsArticle = previous?.kind === 'article' || previous?.kind === 'link'
      if (nouns.has(word.text)) word.role = 'noun'
      else if (followsArticle && /e[mnrs]?$/.test(word.text)) word.role = 'modifier'
    })
  }
}

function castByArticles(all: Word[][]): void {
  const nouns = new Set<string>()
  for (const words of all) {
    words.forEach((word, position) => {
      if (words[position - 1]?.kind === 'article') nouns.add(word.text.toLowerCase())
    })
  }
  for (const word of all.flat()) {
    const isName = word.start > 1 && /^\p{Lu}/u.test(word.text)
    word.role = isName || nouns.has(word.text.toLowerCase()) ? 'noun' : 'modifier'
  }
}

/** The words of each sentence, with what each can do in the name of a topic. */
export function readWords(sentences: Sentence[], lexicon: Lexicon, cues: Cues): Word[][] {
  const kinds = new Map<string, Word['kind']>()
  const all = sentences.map((sentence) =>
    lexicon.spans(sentence.text).map(({ text, start }): Word => {
      const lower = text.toLowerCase()
      const kind = kinds.get(lower) ?? kindOf(lower, lexicon, cues)
      kinds.set(lower, kind)
      return { text, start, end: start + text.length, stem: lexicon.stem(lower), kind }
    })
  )

  const hasCapitals = sentences.some((sentence) => sentence.punctuated)
  if (cues.nouns === 'tagged') castByTags(all, sentences)
  else if (cues.nouns === 'capitalised' && hasCapitals) castByCapitals(all)
  else if (cues.nouns) castByArticles(all)
  else for (const word of all.flat()) word.role = 'noun'
  return all
}
