import { bestOf, countBy } from '../text/ranking'
import type { Sentence } from '../transcript'
import type { Cues } from './languages'
import { isContent, type Word } from './words'

export type Mention = { phrase: KeyPhrase; sentence: Sentence; start: number; end: number }

/** A noun phrase that could name a topic. */
export type KeyPhrase = {
  /** Those of its words that are no link. */
  stems: string[]
  /** Whether it is made of nouns alone, as "dew point" is. */
  isCompound: boolean
  mentions: Mention[]
  /** How well it would name a topic, however often it is said. */
  strength: number
}

const MOST_WORDS = 4

const canName = (word: Word): boolean =>
  isContent(word) &&
  (word.role === 'noun' || word.role === 'modifier') &&
  !/^[a-z\d]$/i.test(word.text)

function isPhrase(words: Word[], cues: Cues): boolean {
  const first = words[0]
  const last = words.at(-1)
  if (!first || !last || !canName(first) || !canName(last) || /'s?$/.test(last.text)) return false
  const head = cues.nouns === 'afterArticle' ? first : last
  const link = words.findIndex((word) => word.kind === 'link')
  const linksNouns = link < 0 || (words[link - 1]?.role === 'noun' && first.kind === 'topical')
  return head.role === 'noun' && linksNouns && words.some((word) => word.kind === 'topical')
}

/** Every stretch of a sentence that has the form of a name. */
function* candidatesIn(words: Word[], text: string, cues: Cues): Generator<Word[]> {
  for (const [start, first] of words.entries()) {
    if (!canName(first) || text[first.start - 1] === '-') continue
    const stretch: Word[] = []
    for (const word of words.slice(start, start + MOST_WORDS)) {
      const previous = stretch.at(-1)
      const gap = previous ? text.slice(previous.end, word.start) : ''
      const isLink =
        word.kind === 'link' ||
        (cues.nouns === 'afterArticle' && word.kind === 'article' && previous?.kind === 'link')
      if (!/^[ -]?$/.test(gap) || !(canName(word) || isLink || gap === '-')) break
      stretch.push(word)
      if (text[word.end] !== '-' && isPhrase(stretch, cues)) yield [...stretch]
    }
  }
}

/** The mentions of key phrases in each sentence. */
export function findMentions(
  sentences: Sentence[],
  words: Word[][],
  keyness: Map<string, number>,
  cues: Cues
): Mention[][] {
  const phrases = new Map<string, KeyPhrase>()
  const mentions = sentences.map((sentence) => {
    const candidates = candidatesIn(words[sentence.position] ?? [], sentence.text, cues)
    return Array.from(candidates, (stretch) => {
      const stems = stretch.filter(isContent).map((word) => word.stem)
      const isCompound = stretch.every((word) => word.role === 'noun')
      const phrase = phrases.get(stems.join(' ')) ?? {
        stems,
        isCompound,
        mentions: [],
        strength: 0,
      }
      phrases.set(stems.join(' '), phrase)
      const mention = {
        phrase,
        sentence,
        start: stretch[0]?.start ?? 0,
        end: stretch.at(-1)?.end ?? 0,
      }
      phrase.mentions.push(mention)
      return mention
    })
  })

  const uses = countBy(words.flat(), (word) => word.stem)
  for (const phrase of phrases.values()) {
    phrase.strength = strengthOf(phrase, mentions, keyness, uses)
  }
  return mentions
}

function strengthOf(
  { stems, isCompound, mentions }: KeyPhrase,
  all: Mention[][],
  keyness: Map<string, number>,
  uses: Map<string, number>
): number {
  const weights = stems.map((stem) => keyness.get(stem) ?? 0)
  const weight = Math.min(3, (Math.max(...weights) + Math.min(...weights)) / 2)
  // "Descent" names nothing where it is only ever said as part of "gradient descent".
  const alone = mentions.filter(
    (mention) => !isInsideName(mention, all[mention.sentence.position] ?? [])
  )
  const independence = (alone.length + 0.1) / mentions.length
  if (stems.length === 1) {
    // A word that is mostly a verb was taken for a noun by mistake.
    const asNoun = mentions.length / (uses.get(stems[0] ?? '') ?? 1)
    return weight * independence * Math.min(1, 2 * asNoun)
  }
  // "Second law" is a name because its words keep coming together. "Huge amount" is none.
  const rarest = Math.min(...stems.map((stem) => uses.get(stem) ?? 1))
  const isSetPhrase = mentions.length >= 3 && mentions.length >= rarest / 2
  if (weights.includes(0) && !isSetPhrase && !isCompound) return 0
  return weight * independence * (isSetPhrase ? 1.9 : mentions.length > 1 ? 1.3 : 0.6)
}

const isInsideName = (mention: Mention, others: Mention[]): boolean =>
  others.some(
    ({ phrase, start, end }) =>
      phrase !== mention.phrase &&
      phrase.mentions.length > 1 &&
      start <= mention.start &&
      end >= mention.end
  )

const formOf = ({ sentence, start, end }: Mention): string => sentence.text.slice(start, end)

/** The form in which a phrase was said most often, without the capital of a sentence's start. */
export function commonestForm(mentions: Mention[]): string {
  const inside = mentions.filter((mention) => mention.start > 0)
  const forms = countBy(inside.length > 0 ? inside : mentions, formOf)
  return bestOf(forms, ([, count]) => count)?.[0] ?? ''
}

/** In a language with cases, the shortest form is the likeliest to be the plain one. */
export function shortestForm(mentions: Mention[]): string {
  const shortest = bestOf(mentions, ({ start, end }) => start - end + (start > 0 ? 0.5 : 0))
  return shortest ? formOf(shortest) : ''
}
