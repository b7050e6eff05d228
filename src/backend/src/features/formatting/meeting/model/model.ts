import type { Regression } from './regression'
import stored from './weights.json' with { type: 'json' }

/** What puts the marks back into text that has none. */
export type Punctuation = {
  /** The words that are not masked. */
  vocabulary: ReadonlySet<string>
  stops: Regression
  commas: Regression
  questions: Regression
}

export type Readings = {
  /** The move that a clause makes. */
  first: Regression
  /** The same again, in the light of what the first made of the clauses around it. */
  second: Regression
}

/** Each feature has its weights in tenths, after the number of their outcome: "0:-3 9:12". */
export type StoredRegression = { outcomes: number; weights: Record<string, string> }

function unpack({ outcomes, weights }: StoredRegression): Regression {
  const rows = Object.entries(weights).map(([feature, packed]): [string, Float64Array] => {
    const row = new Float64Array(outcomes)
    for (const entry of packed.split(' ')) {
      const [outcome, tenths] = entry.split(':')
      row[Number(outcome)] = Number(tenths) / 10
    }
    return [feature, row]
  })
  return { outcomes, weights: new Map(rows) }
}

let model: (Punctuation & Readings) | undefined

/** `npm run train:meetings` writes its file. Run it after any change to the cues or the features. */
export const meetingModel = (): Punctuation & Readings =>
  (model ??= {
    vocabulary: new Set(stored.vocabulary.split(' ')),
    stops: unpack(stored.stops),
    commas: unpack(stored.commas),
    questions: unpack(stored.questions),
    first: unpack(stored.first),
    second: unpack(stored.second),
  })
