import { capitalise } from '@hearleaf/contracts'
import { bestOf } from '../text/ranking'
import { isQuestion, type Sentence } from '../transcript'
import { type Name, nounPhrasesIn, termOf } from './names'
import { type Quote, quoteOf } from './quotes'
import { announcedIn, countEchoes, signpostIn, topicsIn } from './signposts'
import type { Talk } from './talk'
import type { Term } from './terms'
import { isAnnounced, labelOf, leading, listNames, namesOf, rankTopics, type Topic } from './topics'

/** What a talk is about. `aim` is where the speaker says so: "Today we look at ...". */
export type Subject = { title: string; aim?: Quote }

const LONGEST_AIM_WORDS = 45
const SPOILERS = ['stumble', 'hedge', 'greeting'] as const
/** How much of the strongest topic's weight an announced one needs, to count as borne out. */
const LEAST_SHARE = 0.2
/** Greetings and notices can take this many sentences before the subject comes up. */
const PREAMBLE_SENTENCES = 20
const FIRST_SENTENCES = 8
const SENTENCES_PER_ECHO = 50

/** Topics of the whole talk. One that runs through all of it beats one that fills a section. */
function rankThemes(talk: Talk): Topic[] {
  const { length } = talk.sentences
  const themes = rankTopics({ start: 0, end: length }, talk).map((topic) => {
    const positions = topic.mentions.map(({ sentence }) => sentence.position)
    const tenths = new Set(positions.map((position) => Math.floor((10 * position) / length)))
    const [first = length] = positions
    const earliness = 1 + 0.4 * Number(first < 3) + 0.3 * Number(first < length / 8)
    const fullness = topic.phrase.stems.length > 1 ? 1.4 : 1
    return { ...topic, score: topic.score * earliness * fullness * Math.sqrt(tenths.size) }
  })
  return themes.sort((a, b) => b.score - a.score)
}

type Announcement = { sentence: Sentence; title: string; weight: number }

/** The subject in the speaker's words. "Today we look at X" is believed; anything less must be borne out. */
function spokenSubject(sentence: Sentence, share: number, talk: Talk): Name | undefined {
  const { cues, sentences } = talk
  const { text, position } = sentence
  const whole = { start: 0, end: sentences.length }
  const isTakenUp = (name: Name): boolean =>
    countEchoes(name, whole, talk) > sentences.length / SENTENCES_PER_ECHO

  const announced = announcedIn(sentence, 'aim', talk)
  if (cues.has('today', text)) {
    const mentioned = position < PREAMBLE_SENTENCES ? topicsIn(sentence, talk) : []
    return announced ?? bestOf(mentioned.filter(isTakenUp), (name) => name.text.length)
  }
  if (!announced) return
  const isBorneOut = share >= LEAST_SHARE || (position < FIRST_SENTENCES && isTakenUp(announced))
  return isBorneOut ? announced : undefined
}

function announcementIn(sentence: Sentence, themes: Topic[], talk: Talk): Announcement | undefined {
  const { cues, sentences, lang } = talk
  const { text, position } = sentence
  const isForToday = cues.has('today', text)
  const isEarly = position < Math.max(5, sentences.length / 8)
  if (!isForToday && (!isEarly || !cues.has('aim', text) || cues.has('anotherDay', text))) return

  const named = themes.filter(({ mentions }) =>
    mentions.some((mention) => mention.sentence === sentence && isAnnounced(mention, 'aim', talk))
  )
  const share = (named[0]?.score ?? 0) / (themes[0]?.score ?? 1)
  const name = cues.inflects ? undefined : spokenSubject(sentence, share, talk)
  if (name)
    return { sentence, title: capitalise(name.text, lang), weight: share + Number(isForToday) }

  const isOpening = isForToday && position < PREAMBLE_SENTENCES
  const isBorneOut = share >= LEAST_SHARE || (isOpening && named.length > 0)
  if (isBorneOut) return { sentence, title: labelOf(leading(named), talk), weight: share }
}

/** "Roman Empire", where the first thing said of any substance is "The Roman Empire fell in 476." */
function firstSubject(talk: Talk): Name | undefined {
  const { sentences, cues } = talk
  const sentence = sentences.find(({ text, size }) => size > 1 && !cues.has('greeting', text))
  if (!sentence || cues.nouns !== 'tagged') return
  const { words } = quoteOf(sentence, talk)
  const subject = nounPhrasesIn(sentence, talk).find(([first]) => first === words[0])
  return termOf(words.length <= 2 ? words : (subject ?? []), sentence)
}

/** A talk that announces nothing may open with its subject: "So, eigenvalues." */
function openingName(terms: Term[], talk: Talk): Name | undefined {
  const { sentences } = talk
  const whole = { start: 0, end: sentences.length }
  const signposts = sentences
    .slice(0, FIRST_SENTENCES)
    .flatMap((sentence) => signpostIn(sentence, talk) ?? [])
  const borneOut = signposts.find((name) => countEchoes(name, whole, talk) > sentences.length / 8)
  if (borneOut || sentences.length > PREAMBLE_SENTENCES) return borneOut
  // A short talk repeats nothing, so its opening words are the best sign.
  const opening = [...signposts, ...terms.map(({ name }) => name)].filter(
    ({ sentence }) => sentence.position < 3
  )
  return opening[0] ?? firstSubject(talk)
}

function aimOf(sentence: Sentence, talk: Talk): Quote | undefined {
  const quote = quoteOf(sentence, talk)
  const isClear =
    quote.words.length <= LONGEST_AIM_WORDS &&
    !isQuestion(quote.text) &&
    !SPOILERS.some((cue) => talk.cues.has(cue, quote.text))
  return isClear ? quote : undefined
}

/** What the speaker announced at the start. Otherwise what the talk opens with, or dwells on. */
export function findSubject(terms: Term[], talk: Talk): Subject {
  const { sentences, lang } = talk
  const themes = rankThemes(talk)
  const announcements = sentences
    .slice(0, Math.max(PREAMBLE_SENTENCES, sentences.length / 8))
    .flatMap((sentence) => announcementIn(sentence, themes, talk) ?? [])
  const best = bestOf(announcements, ({ sentence, weight }) => weight / (sentence.position + 8))
  if (best) return { title: best.title, aim: aimOf(best.sentence, talk) }

  const name = talk.cues.inflects ? undefined : openingName(terms, talk)
  const names = name ? [name] : namesOf(leading(themes), terms, talk)
  return { title: capitalise(listNames(names, talk), lang) }
}
