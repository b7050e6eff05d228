import { sumOf } from '../text/ranking'
import { commonestForm, type KeyPhrase, type Mention, shortestForm } from './key-phrases'
import type { Span, Talk } from './talk'

/** A phrase, with its mentions in one span. */
export type Topic = { phrase: KeyPhrase; mentions: Mention[]; score: number }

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
