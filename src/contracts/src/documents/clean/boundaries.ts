import type { Habits } from './habits'
import { COMMA, FINAL_MARK, phraseAt, sizeOf, startsLower, startsUpper, type Token } from './tokens'

/** A sentence whose ends are only guessed is kept shorter, since it may well be two. */
const MOST_WORDS = { known: 70, guessed: 32 }
const MOST_SEGMENTS = 5
/** The score from which a break in text without punctuation ends a sentence of any length. */
const SURE_BREAK = 3
/** Fewer marks than one in this many words means that the recogniser stopped punctuating. */
const WORDS_PER_MARK = 45

export type Run = { tokens: Token[]; punctuated: boolean }

function cutWhere(tokens: Token[], startsRun: (position: number) => boolean): Token[][] {
  const runs: Token[][] = []
  tokens.forEach((token, position) => {
    if (position === 0 || startsRun(position)) runs.push([])
    runs[runs.length - 1]?.push(token)
  })
  return runs
}

/** Recognisers close a segment with a full stop even where the sentence goes on. */
function withoutFalseStops(tokens: Token[], habits: Habits): Token[] {
  return tokens.map((token, position) => {
    const next = tokens[position + 1]
    if (!next || !/[^.\d]\.$/.test(token.text) || habits.abbreviations.has(token.word)) return token
    const runsOn = habits.danglers.has(token.word) || habits.continuers.has(next.word)
    const isFalse =
      runsOn && startsLower(next.text) && !phraseAt(tokens, position + 1, habits.questionOpeners)
    return isFalse ? { ...token, text: token.text.slice(0, -1) } : token
  })
}

function followsFinalMark(tokens: Token[], position: number, habits: Habits): boolean {
  const last = tokens[position - 1]
  const next = tokens[position]
  if (!last || !next || !FINAL_MARK.test(last.text)) return false
  if (/(\.\.|…)$/.test(last.text)) return !startsLower(next.text) && !habits.danglers.has(last.word)
  if (!last.text.endsWith('.')) return true

  const sameSegment = last.segmentIndex === next.segmentIndex
  const lead = tokens[position - 2]?.word ?? ''
  const isOrdinal = /^\d\d?$/.test(last.word) && habits.ordinalLeads.has(lead)
  const isInitial = sameSegment && /^[a-zа-я]$/.test(last.word)
  if (!isOrdinal && !isInitial && !habits.abbreviations.has(last.word)) return true
  const isCommonWord = habits.clauseOpeners.has(next.word) || habits.danglers.has(next.word)
  // Unlike "Dr.", "p.m." awaits no name.
  const mayEndSegment = !sameSegment && last.word.includes('.')
  return startsUpper(next.text) && (mayEndSegment || (isCommonWord && !next.text.endsWith('.')))
}

/** How likely it is that a sentence starts at `position`, where no mark says so. */
function breakScore(tokens: Token[], position: number, habits: Habits, segmentEnd: number): number {
  const last = tokens[position - 1]
  const next = tokens[position]
  if (!last || !next) return 0
  let score = 0
  if (last.segmentIndex !== next.segmentIndex) {
    score += segmentEnd + Math.min(3, Math.max(0, next.startMs - last.endMs) / 400)
  }
  if (COMMA.test(last.text)) score += habits.danglers.has(next.word) ? 3 : 2
  if (/[;；]$/.test(last.text)) score += 5
  if (phraseAt(tokens, position, habits.openers)) score += SURE_BREAK
  else if (phraseAt(tokens, position, habits.questionOpeners)) score += 1.5
  else if (habits.clauseOpeners.has(next.word)) score += 1.5
  else if (habits.continuers.has(next.word)) score -= 2
  if (habits.danglers.has(last.word)) score -= 7
  else if (habits.smallWords.has(last.word) || habits.clauseOpeners.has(last.word)) score -= 1
  return score
}

function shorten(run: Run, habits: Habits, segmentEnd: number): Run[] {
  const { tokens, punctuated } = run
  const hasTrueEnds = punctuated || segmentEnd > SURE_BREAK
  const fits =
    sizeOf(tokens) <= (hasTrueEnds ? MOST_WORDS.known : MOST_WORDS.guessed) &&
    new Set(tokens.map((token) => token.segmentIndex)).size <= MOST_SEGMENTS
  if (fits || tokens.length < 2) return [run]

  const margin = Math.ceil(tokens.length / 6)
  let best = { position: margin, score: -Infinity }
  for (let position = margin; position <= tokens.length - margin; position++) {
    const offCentre = Math.abs(position / tokens.length - 0.5)
    const score = breakScore(tokens, position, habits, segmentEnd) - offCentre
    if (score > best.score) best = { position, score }
  }
  const isAtClause = best.score > 2.5 && /[,;，、；]$/.test(tokens[best.position - 1]?.text ?? '')
  return [tokens.slice(0, best.position), tokens.slice(best.position)].flatMap((half) =>
    shorten({ tokens: half, punctuated: punctuated && isAtClause }, habits, segmentEnd)
  )
}

const countMarks = (tokens: Token[]): number =>
  tokens.filter(({ text }) => FINAL_MARK.test(text) || COMMA.test(text)).length

/** A recogniser ends its segments where sentences end. Captions end wherever the line is full. */
function segmentEndScore(tokens: Token[], habits: Habits): number {
  const ends = tokens.filter((token, at) => token.segmentIndex !== tokens[at + 1]?.segmentIndex)
  const dangling = ends.filter((token) => habits.danglers.has(token.word)).length
  return dangling > 2 && dangling > 0.15 * ends.length ? 0 : SURE_BREAK + 1
}

/** Groups tokens into sentences: by their punctuation, and without it by pauses and wording. */
export function splitIntoRuns(spoken: Token[], habits: Habits): Run[] {
  const tokens = withoutFalseStops(spoken, habits)
  const segmentEnd = segmentEndScore(tokens, habits)
  const hasPunctuation = countMarks(tokens) * WORDS_PER_MARK >= sizeOf(tokens)

  return cutWhere(tokens, (at) => followsFinalMark(tokens, at, habits)).flatMap((run) => {
    const size = sizeOf(run)
    if (hasPunctuation && (size <= WORDS_PER_MARK || countMarks(run) * WORDS_PER_MARK >= size)) {
      return shorten({ tokens: run, punctuated: true }, habits, 0.5)
    }
    return cutWhere(run, (at) => breakScore(run, at, habits, segmentEnd) >= SURE_BREAK).flatMap(
      (part) => shorten({ tokens: part, punctuated: false }, habits, segmentEnd)
    )
  })
}
