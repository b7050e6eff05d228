import { bestOf } from '../text/ranking'
import { isQuestion } from '../transcript'
import { type Quote, quoteOf } from './quotes'
import type { Talk } from './talk'
import { isAnnounced, labelOf, leading, rankTopics, sharesWord, type Topic } from './topics'

/** What a talk is about. `aim` is where the speaker says so: "Today we look at ...". */
export type Subject = { title: string; aim?: Quote }

const LONGEST_AIM_WORDS = 45
const SPOILERS = ['stumble', 'hedge', 'greeting'] as const
/** How much of the strongest topic's weight an announced one needs, to count as borne out. */
const LEAST_SHARE = 0.2

/** Topics of the whole talk. One that runs through all of it beats one that fills a section. */
function rankThemes(talk: Talk): Topic[] {
  const { length } = talk.sentences
  const themes = rankTopics({ start: 0, end: length }, talk).map((topic) => {
    const positions = topic.mentions.map(({ sentence }) => sentence.position)
    const tenths = new Set(positions.map((position) => Math.floor((10 * position) / length)))
    const [first = length] = positions
    const earliness = 1 + 0.4 * Number(first < 3) + 0.3 * Number(first < length / 8)
    return { ...topic, score: topic.score * earliness * Math.sqrt(tenths.size) }
  })
  return themes.sort((a, b) => b.score - a.score)
}

/** What the speaker announced at the start, as far as the talk bears it out. Otherwise what it dwells on. */
export function findSubject(talk: Talk): Subject {
  const { cues, sentences } = talk
  const themes = rankThemes(talk)
  const least = LEAST_SHARE * (themes[0]?.score ?? 0)

  const announcements = sentences
    .slice(0, Math.max(5, sentences.length / 8))
    .flatMap((sentence) => {
      if (!cues.has('aim', sentence.text) || cues.has('anotherDay', sentence.text)) return []
      const named = themes.filter(({ mentions }) =>
        mentions.some(
          (mention) => mention.sentence === sentence && isAnnounced(mention, 'aim', talk)
        )
      )
      const [main] = named
      if (!main || main.score < least) return []
      const recurring = named.filter(({ mentions }) => mentions.length > 2)
      const second = recurring.find((topic) => !sharesWord(topic, main))
      const fullName = (topic: Topic): Topic =>
        bestOf(
          named.filter((other) => sharesWord(other, topic)),
          ({ phrase }) => phrase.stems.length
        ) ?? topic
      return { sentence, main, topics: (second ? [main, second] : [main]).map(fullName) }
    })
  const best = bestOf(announcements, ({ sentence, main }) => main.score / (sentence.position + 2))
  if (!best) return { title: labelOf(leading(themes), talk) }

  const aim = announcements
    .filter(({ main }) => main === best.main)
    .map(({ sentence }) => quoteOf(sentence, talk))
    .find(
      ({ text, words }) =>
        words.length <= LONGEST_AIM_WORDS &&
        !isQuestion(text) &&
        !SPOILERS.some((cue) => cues.has(cue, text))
    )
  return { title: labelOf(best.topics, talk), aim }
}
