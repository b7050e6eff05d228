import type { Lexicon } from '../../text/lexicon'
import { type Clause, shared } from '../clauses'
import type { Features } from '../model/regression'
import { masked } from '../model/tokens'
import { MOVES, type PerMove } from './move'

const STRENGTH = { pair: 0.4, neighbour: 0.65, word: 0.6, faintest: 0.08 }
const NEIGHBOURS = [-3, -2, -1, 1, 2, 3]
const MEMORY = { near: 4, far: 30 }

/** Whether a clause says little more than another one did. */
function repeats(clause?: Clause, other?: Clause): boolean {
  if (!clause || !other || clause.subject.size === 0) return false
  return 2 * shared(clause.subject, other.subject).length >= clause.subject.size
}

function signsOf(clause: Clause, position: number, clauses: readonly Clause[]): string[] {
  const { cues, leadInCues, asks, addressed, doer, thanked, due, core, subject } = clause
  const echo = [1, 2].some((step) => repeats(clause, clauses[position - step]))
  const echoed = [1, 2].some((step) => repeats(clauses[position + step], clause))
  const forms = clause.tokens.map(({ mask }) => mask)
  const verbless = forms.includes('NOUN') && !forms.includes('VERB') && !forms.includes('AUX')
  const shown = { asks, addressed, doer, thanked, due, echo, echoed, verbless, empty: !core }
  return [
    ...cues,
    ...[...leadInCues].map((cue) => `^${cue}`),
    ...Object.entries(shown).flatMap(([sign, isShown]) => (isShown ? sign : [])),
    `length${Math.min(4, Math.floor(Math.log2(forms.length + 1)))}`,
    `subject${Math.min(4, Math.ceil(Math.log2(subject.size + 1)))}`,
  ]
}

/** Each stretch of `length` words in a row. */
const stretches = (row: string[], length: number): string[] =>
  row.slice(length - 1).map((_, start) => row.slice(start, start + length).join(' '))

function wordingOf(
  { text, core, tokens }: Clause,
  lexicon: Lexicon,
  vocabulary: ReadonlySet<string>
): string[] {
  const words = masked(tokens, vocabulary)
  const edged = ['^', ...words, '$']
  const frame = [
    '^^',
    ...tokens.map(({ word, mask }) => (lexicon.isStopword(word) ? word : mask)),
    '$',
  ]
  const leadIn = lexicon.words(text.slice(0, text.length - core.length))
  return [
    ...leadIn.map((word) => `${word} ^`),
    ...words,
    ...stretches(edged, 2),
    ...stretches(edged, 3),
    ...stretches(frame, 3),
    frame.slice(0, 2).join(' '),
  ].map((feature) => `${lexicon.lang}:${feature}`)
}

/** From 0 to 1: how much of the talk around a clause is "yeah" and "okay", which then mean little. */
function murmurAround(position: number, clauses: readonly Clause[]): number {
  const around = clauses.slice(Math.max(0, position - MEMORY.far), position + MEMORY.far)
  return Math.min(
    1,
    (4 * around.filter(({ core }) => !core).length) / Math.max(MEMORY.far, around.length)
  )
}

/** What the words of each clause, and of those beside it, show. Topic words are masked. */
export function wordFeatures(
  clauses: readonly Clause[],
  lexicon: Lexicon,
  vocabulary: ReadonlySet<string>
): Features[] {
  const signs = clauses.map(signsOf)
  return clauses.map((clause, position) => {
    const features: Features = new Map([['bias', 1]])
    features.set('murmur', murmurAround(position, clauses))
    if (clause.values.length > 0) features.set('value', 1)

    const wording = wordingOf(clause, lexicon, vocabulary)
    // A long clause would otherwise outvote its own cues.
    const strength = Math.min(STRENGTH.word, 2.8 / Math.sqrt(wording.length))
    for (const feature of wording) features.set(feature, strength)

    signs[position]?.forEach((sign, place, own) => {
      features.set(sign, 1)
      for (const other of own.slice(place + 1)) features.set(`${sign}+${other}`, STRENGTH.pair)
    })
    for (const step of [-1, 1]) {
      const [opener] = clauses[position + step]?.text.toLowerCase().split(/[ ,.?]/, 1) ?? []
      features.set(`${step} ${opener} ^`, STRENGTH.neighbour)
      for (const sign of signs[position + step] ?? [])
        features.set(`${step} ${sign}`, STRENGTH.neighbour)
    }
    return features
  })
}

/** What a first reading made of the clauses around one, and of those whose subject it takes up. */
export function exchangeFeatures(
  clauses: readonly Clause[],
  firstReading: readonly PerMove[],
  position: number
): Features {
  const features: Features = new Map()
  const note = (relation: string, other: number): void => {
    firstReading[other]?.forEach((chance, move) => {
      if (chance < STRENGTH.faintest || MOVES[move] === 'talk') return
      const feature = `${relation} ${MOVES[move]}!`
      features.set(feature, Math.max(chance, features.get(feature) ?? 0))
    })
  }
  const subjectAt = (place: number): Set<string> => clauses[place]?.subject ?? new Set()
  const echoes = (other: number): boolean =>
    shared(subjectAt(position), subjectAt(other)).length > 0

  for (const step of NEIGHBOURS) note(String(step), position + step)
  for (let distance = 1; distance <= MEMORY.far; distance++) {
    const isNear = distance <= MEMORY.near
    if (echoes(position - distance)) note(isNear ? 'echoes' : 'recalls', position - distance)
    if (isNear && echoes(position + distance)) note('echoed', position + distance)
  }
  return features
}
