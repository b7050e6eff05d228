import { capitalise } from '@hearleaf/contracts'
import type { Mention } from './key-phrases'
import type { Name } from './names'
import type { Part } from './outline'
import { within } from './points'
import { quoteOf } from './quotes'
import { countEchoes, leadingQuestionIn, signpostIn } from './signposts'
import type { Talk } from './talk'
import type { Term } from './terms'
import { isAnnounced, leading, listNames, namesOf, rankTopics, type Topic } from './topics'

/** `names` are those of the topics that the part announces or dwells on. */
export type HeadedPart = Part & { heading: string; names: Name[] }

const FALLBACK_WORDS = 5
const OPENING_SENTENCES = 3
const CLOSING_SHARE = 0.85
/** A signpost is believed if one in so many of the sentences after it takes it up. */
const SENTENCES_PER_ECHO = 18

const keyOf = ({ stems }: { stems: string[] }): string => stems.join(' ')

/** The topics that a part announces, explains or keeps to, best first. */
function rankFor(part: Part, terms: Term[], talk: Talk): Topic[] {
  const quoted = part.points.flatMap((point) => point.sentences)
  const isExplained = ({ sentence, phrase }: Mention): boolean =>
    terms.some(({ name }) => name.sentence === sentence && keyOf(name) === keyOf(phrase))
  const topics = rankTopics(part, talk, (mention) => {
    const isOpening = mention.sentence.position < part.start + OPENING_SENTENCES
    if (isOpening && isAnnounced(mention, 'transition', talk)) return 6
    if (isExplained(mention)) return 6
    return quoted.includes(mention.sentence) ? 2 : 1
  })
  // A heading should not promise what none of its points speaks of.
  const isQuoted = ({ phrase }: Topic): boolean =>
    part.points.some(({ stems }) => phrase.stems.every((stem) => stems.has(stem)))
  return topics
    .map((topic) => (isQuoted(topic) ? topic : { ...topic, score: 0.4 * topic.score }))
    .sort((a, b) => b.score - a.score)
}

function openingWords({ points: [first] }: Part, { lexicon }: Talk): string {
  const text = first?.text ?? ''
  return text.slice(0, lexicon.spans(text)[FALLBACK_WORDS]?.start).trim()
}

/** Heads each part as the speaker did, or else by its topics. None heads two parts while there is another. */
export function withHeadings(outline: Part[], terms: Term[], talk: Talk): HeadedPart[] {
  const { cues, lang, sentences } = talk
  const used = new Set<string>()

  function spokenHeading(part: Part, find: typeof signpostIn): Name | undefined {
    const fewestEchoes = Math.floor((part.end - part.start) / SENTENCES_PER_ECHO)
    return sentences
      .slice(part.start, Math.min(part.end, part.start + OPENING_SENTENCES))
      .flatMap((sentence) => find(sentence, talk) ?? [])
      .find((name) => !used.has(keyOf(name)) && countEchoes(name, part, talk) >= fewestEchoes)
  }

  function mainTopics(part: Part): Name[] {
    const ranked = rankFor(part, terms, talk)
    const fresh = ranked.filter(({ phrase }) => !used.has(keyOf(phrase)))
    return namesOf(leading(fresh.length > 0 ? fresh : ranked), within(terms, part), talk)
  }

  const signposts = outline.map((part) => {
    const name = cues.inflects ? undefined : spokenHeading(part, signpostIn)
    if (name) used.add(keyOf(name))
    return name
  })

  return outline.map((part, place) => {
    const sumsUp =
      part.start > CLOSING_SHARE * sentences.length &&
      part === outline.at(-1) &&
      cues.has('conclusion', sentences[part.start]?.text ?? '')
    if (sumsUp && cues.closingHeading) return { ...part, names: [], heading: cues.closingHeading }

    const signpost = signposts[place]
    const question = signpost ? undefined : spokenHeading(part, leadingQuestionIn)
    const names = signpost ? [signpost] : mainTopics(part)
    for (const name of names) used.add(keyOf(name))
    const heading = question ? quoteOf(question.sentence, talk).text : listNames(names, talk)
    const lasting = names.filter((name) => name === signpost || countEchoes(name, part, talk) > 1)
    return {
      ...part,
      names: lasting,
      heading: capitalise(heading, lang) || openingWords(part, talk),
    }
  })
}
