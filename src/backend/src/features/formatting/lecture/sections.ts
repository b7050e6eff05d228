import { sizeOf } from '@hearleaf/contracts'
import { isQuestion, type Sentence } from '../transcript'
import { leadingQuestionIn, signpostIn } from './signposts'
import type { Span, Talk } from './talk'

const WORDS_PER_MINUTE = 160
const LONGEST_MEAN_MINUTES = 6
/** A section's length, in mean lengths. */
const LENGTH = { least: 0.28, most: 2.4 }
const SMOOTHING = 0.25
/** A change of topic as plain as this gets its section, however many there are already. */
const DEAREST_CUT = 18

/** How much the way a sentence begins speaks for a new topic there. */
function cutReward(sentence: Sentence, talk: Talk, usualPauseMs: number): number {
  const { cues, sentences } = talk
  const { text, pauseMs, position } = sentence
  const answers = isQuestion(sentences[position - 1]?.text ?? '')
  const opening = text.slice(cues.afterLeadIns(text))
  const isTransition = cues.has('transition', text)
  const leans = cues.has('leaning', opening, 'start') || cues.has('illustration', opening, 'start')
  return (
    10 * Number(isTransition) +
    6 * Number(signpostIn(sentence, talk) !== undefined) +
    4 * Number(leadingQuestionIn(sentence, talk) !== undefined) +
    3 * Number(cues.has('opener', text, 'start')) +
    2 * Number(cues.has('stagecraft', text)) +
    5 * Math.min(3, Math.log1p(pauseMs / usualPauseMs)) -
    6 * Number((leans && !isTransition) || answers)
  )
}

/**
 * For each start, the score of a section up to each later sentence: how well its words predict one
 * another. A stretch that keeps to one vocabulary scores highest.
 */
function cohesionTable(talk: Talk, meanWords: number): number[][] {
  const ids = new Map([...talk.keyness.keys()].map((stem, id) => [stem, id]))
  const stems = talk.words.map((words) => [
    ...new Set(
      words.flatMap((word) => (word.kind === 'topical' ? (ids.get(word.stem) ?? []) : []))
    ),
  ])
  const counts = new Uint16Array(ids.size)

  return talk.sentences.map((_, start) => {
    const scores: number[] = []
    let cohesion = 0
    let seen = 0
    let words = 0
    counts.fill(0)
    for (let end = start; end < stems.length && words < LENGTH.most * meanWords; end++) {
      for (const id of stems[end] ?? []) {
        const count = counts[id] ?? 0
        cohesion += Math.log((count + SMOOTHING) / (seen++ + SMOOTHING * ids.size))
        counts[id] = count + 1
      }
      words += talk.sentences[end]?.size ?? 0
      scores.push(words < LENGTH.least * meanWords ? -Infinity : cohesion)
    }
    return scores
  })
}

/** The best way to cut, given what each cut costs. */
function bestCuts(cohesion: number[][], rewards: number[], cost: number): Span[] {
  const best = new Float64Array(cohesion.length + 1).fill(-Infinity, 1)
  const starts = new Uint32Array(cohesion.length + 1)
  cohesion.forEach((scores, start) => {
    const before = (best[start] ?? 0) + (rewards[start] ?? 0) - cost
    for (let length = 1; length <= scores.length; length++) {
      const total = before + (scores[length - 1] ?? 0)
      if (total <= (best[start + length] ?? 0)) continue
      best[start + length] = total
      starts[start + length] = start
    }
  })
  const spans: Span[] = []
  for (let end = cohesion.length; end > 0; end = starts[end] ?? 0) {
    spans.unshift({ start: starts[end] ?? 0, end })
  }
  return spans
}

function sectionCount(words: number): number {
  const minutes = words / WORDS_PER_MINUTE
  const byLength = Math.max(1.6 * Math.sqrt(minutes), minutes / LONGEST_MEAN_MINUTES)
  return Math.round(Math.min(byLength, minutes))
}

/** Cuts a talk where its vocabulary changes, helped by announcements and pauses. */
export function findSections(talk: Talk): Span[] {
  const { sentences } = talk
  const words = sizeOf(sentences)
  const wanted = sectionCount(words)
  if (words < WORDS_PER_MINUTE) return [{ start: 0, end: sentences.length }]

  const pauses = sentences.map((sentence) => sentence.pauseMs).sort((a, b) => a - b)
  const usualPauseMs = Math.max(700, pauses[Math.floor(pauses.length / 2)] ?? 0)
  const rewards = sentences.map((sentence) => cutReward(sentence, talk, usualPauseMs))
  const cohesion = cohesionTable(talk, words / wanted)

  // The dearer a cut, the fewer sections: look for the lowest cost that gives no more than wanted.
  let [cheap, dear] = [-100, DEAREST_CUT]
  while (dear - cheap > 0.5) {
    const cost = (cheap + dear) / 2
    if (bestCuts(cohesion, rewards, cost).length > wanted) cheap = cost
    else dear = cost
  }
  return bestCuts(cohesion, rewards, dear)
}
