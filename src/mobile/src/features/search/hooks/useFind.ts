import { useMemo, useState } from 'react'
import { bestLines, foldLines } from '../utils/matches'
import { type Term, termsOf } from '../utils/terms'

export type Find = {
  /** Null while the search box is closed. */
  query: string | null
  terms: readonly Term[]
  /** The keys of the lines that match, and of the one that the reader is at. */
  hits: readonly string[]
  hit: string | undefined
  setQuery(query: string | null): void
  step(by: 1 | -1): void
}

type Start = { query?: string; key?: string }

/** Search within the lines that are on screen. */
export function useFind(lines: readonly { key: string; text: string }[], start?: Start): Find {
  const [query, setQuery] = useState(start?.query ?? null)
  const [chosen, setChosen] = useState(start?.key)
  const isOpen = query !== null

  const folded = useMemo(
    () => (isOpen ? foldLines(lines.map(({ text }) => text)) : []),
    [isOpen, lines]
  )
  const terms = useMemo(() => termsOf(query ?? '', 'anywhere'), [query])
  const hits = useMemo(
    () => bestLines(folded, terms).map((place) => lines[place]!.key),
    [folded, lines, terms]
  )
  const place = Math.max(0, hits.indexOf(chosen ?? ''))

  return {
    query,
    terms,
    hits,
    hit: hits[place],
    setQuery(typed) {
      setQuery(typed)
      setChosen(undefined)
    },
    step: (by) => setChosen(hits.at((place + by) % hits.length)),
  }
}
