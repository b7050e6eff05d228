import { capitalise } from '@hearleaf/contracts'
import { sumOf } from '../text/ranking'
import { commonestForm, type KeyPhrase, type Mention, shortestForm } from './key-phrases'
import type { Span, Talk } from './talk'

/** A phrase, with its mentions in one span. */
export type Topic = { phrase: KeyPhrase; mentions: Mention[]; score: number }

/** How many letters may lie between "let's talk about" and the name of the topic. */
const ANNOUNCEMENT_REACH = 30
const MOST_WORDS = 5

/** The phrases of a span, ranked by how often it says them and how little the rest of the talk does. */
export function rankTopics(
  span: Span,
  talk: Talk,
  weightOf: (mention: Mention) => number = () => 1
): Topic[] {
  const byPhrase = new Map<KeyPhrase, Mention[]>()
  for (const mention of talk.mentions.slice(span.start, span.end).flat()) {
    const mentions = byPhrase.get(mention.phrase) ?? []
    byPhrase.set(mention.phrase, mentions)
    // Saying it twice in one breath makes it no more of a topic.
    if (mentions.at(-1)?.sentence !== mention.sentence) mentions.push(mention)
  }
  const topics = [...byPhrase].map(([phrase, mentions]) => {
    const share = mentions.length / new Set(phrase.mentions.map((mention) => mention.sentence)).size
    const presence = Math.log(0.3 + sumOf(mentions.map(weightOf)))
    return { phrase, mentions, score: phrase.strength * presence * share ** 0.4 }
  })
  return topics.filter(({ score }) => score > 0).sort((a, b) => b.score - a.score)
}

export const sharesWord = (a: Topic, b: Topic): boolean =>
  a.phrase.stems.some((stem) => b.phrase.stems.includes(stem))

/** "A, B and C", in the order in which they came up. */
export function listTopics(topics: Topic[], { lang, cues }: Talk): string {
  const named = topics.flatMap(({ phrase, mentions }) => {
    const name = cues.nouns ? commonestForm(mentions) : shortestForm(phrase.mentions)
    return mentions[0] ? { ...mentions[0], name } : []
  })
  named.sort((a, b) => a.sentence.position - b.sentence.position || a.start - b.start)
  return new Intl.ListFormat(lang).format(named.map((topic) => topic.name))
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
