import { capitalise } from '@hearleaf/contracts'
import { bestOf, sumOf } from '../text/ranking'
import { commonestForm, type KeyPhrase, type Mention, shortestForm } from './key-phrases'
import { type Name, nameOf, wordsBetween } from './names'
import type { Span, Talk } from './talk'
import type { Term } from './terms'

/** A phrase, with its mentions in one span. */
export type Topic = { phrase: KeyPhrase; mentions: Mention[]; score: number }

/** How many letters may lie between "let's talk about" and the name of the topic. */
const ANNOUNCEMENT_REACH = 30
const MOST_WORDS = 5

/** In "the German army" the word "German" names nothing, and neither does a month or a lone "data". */
function canHead({ sentence, start, end }: Mention, { words, lexicon, cues }: Talk): boolean {
  const next = words[sentence.position]?.find((word) => word.start === end + 1)
  const isModifier = cues.nouns === 'tagged' && next?.role === 'noun' && next.kind === 'topical'
  const form = sentence.text.slice(start, end)
  const isDate = /^\p{Lu}/u.test(form) && lexicon.calendarWords(form).length > 0
  return !isModifier && !isDate && !cues.has('generic', form, 'whole')
}

/** Without a tagger, two words that came together once may well be a noun and its verb. */
const isDoubtful = ({ stems, mentions, isCompound }: KeyPhrase, { cues }: Talk): boolean =>
  cues.nouns === 'afterArticle' && stems.length > 1 && mentions.length === 1 && !isCompound

/** The phrases of a span, ranked by how often it says them and how little the rest of the talk does. */
export function rankTopics(
  span: Span,
  talk: Talk,
  weightOf: (mention: Mention) => number = () => 1
): Topic[] {
  const byPhrase = new Map<KeyPhrase, Mention[]>()
  for (const mention of talk.mentions.slice(span.start, span.end).flat()) {
    if (isDoubtful(mention.phrase, talk)) continue
    const mentions = byPhrase.get(mention.phrase) ?? []
    byPhrase.set(mention.phrase, mentions)
    // Saying it twice in one breath makes it no more of a topic.
    if (mentions.at(-1)?.sentence !== mention.sentence) mentions.push(mention)
  }
  const topics = [...byPhrase].map(([phrase, mentions]) => {
    const share = mentions.length / new Set(phrase.mentions.map((mention) => mention.sentence)).size
    const presence = Math.log(0.3 + sumOf(mentions.map(weightOf)))
    const standing = mentions.filter((mention) => canHead(mention, talk)).length / mentions.length
    return { phrase, mentions, score: phrase.strength * presence * share ** 0.7 * (0.2 + standing) }
  })
  return topics.filter(({ score }) => score > 0).sort((a, b) => b.score - a.score)
}

export const sharesWord = (a: Topic, b: Topic): boolean =>
  a.phrase.stems.some((stem) => b.phrase.stems.includes(stem))

/** A topic under its usual name, where it first came up. */
function nameOfTopic({ phrase, mentions }: Topic, talk: Talk): Name {
  const text = talk.cues.nouns ? commonestForm(mentions) : shortestForm(phrase.mentions)
  const { sentence, start, end } = mentions[0]!
  return { ...nameOf(wordsBetween(sentence, start, end, talk), sentence), text }
}

/** A word that only opened a sentence loses its capital, if the talk shows it to be no proper name. */
function withoutOpeningCapital(name: Name, { words, cues, lang }: Talk): Name {
  const [first] = name.words
  if (name.start > 0 || cues.nouns === 'capitalised' || !/^\p{Lu}\p{Ll}/u.test(name.text))
    return name
  const isCommon =
    cues.has('abstract', first?.text ?? '', 'whole') ||
    words.some((said) =>
      said.some(({ stem, text }) => stem === first?.stem && /^\p{Ll}/u.test(text))
    )
  return isCommon
    ? { ...name, text: name.text.replace(/^./, (letter) => letter.toLocaleLowerCase(lang)) }
    : name
}

/** The names of topics. A lone word gives way to the term that it is mostly part of. */
export function namesOf(topics: Topic[], terms: Term[], talk: Talk): Name[] {
  const names = topics.map((topic) => {
    const [stem = '', ...others] = topic.phrase.stems
    const holding = terms.filter(({ name }) => name.stems.includes(stem))
    const term = bestOf(holding, ({ name }) => -name.stems.length)
    const isMostlyTerm = (name: Name): boolean => {
      const within = topic.mentions.filter(({ sentence }) =>
        name.stems.every((part) =>
          talk.words[sentence.position]?.some((word) => word.stem === part)
        )
      )
      return 3 * within.length >= topic.mentions.length
    }
    return others.length === 0 && term && isMostlyTerm(term.name)
      ? term.name
      : nameOfTopic(topic, talk)
  })
  return [...new Set(names)].map((name) => withoutOpeningCapital(name, talk))
}

/** "A, B and C", in the order in which they came up. */
export function listNames(names: Name[], { lang }: Talk): string {
  const ordered = names.toSorted(
    (a, b) => a.sentence.position - b.sentence.position || a.start - b.start
  )
  return new Intl.ListFormat(lang).format(ordered.map(({ text }) => text))
}

export function listTopics(topics: Topic[], talk: Talk): string {
  const names = topics.map((topic) => nameOfTopic(topic, talk))
  return listNames(names, talk)
}

export function isAnnounced(
  { sentence, start }: Mention,
  cue: 'aim' | 'transition',
  { cues }: Talk
): boolean {
  const end = cues.endOf(cue, sentence.text)
  return end >= 0 && start >= end && start - end <= ANNOUNCEMENT_REACH
}

/** The best topic, with a second where that is nearly as strong and no part of the first. */
export function leading(ranked: Topic[]): Topic[] {
  const [first] = ranked
  if (!first) return []
  const second = ranked.find((topic) => !sharesWord(topic, first))
  const fits = second && first.phrase.stems.length + second.phrase.stems.length <= MOST_WORDS
  // One word alone seldom says enough.
  const least = first.score * (first.phrase.stems.length === 1 ? 0.4 : 0.7)
  return fits && second.score >= least ? [first, second] : [first]
}

export const labelOf = (topics: Topic[], talk: Talk): string =>
  capitalise(listTopics(topics, talk), talk.lang)
