import { memo, type ReactNode } from 'react'
import { Span } from '@/components/Text'
import { splitByMatches } from '../utils/matches'
import type { Term } from '../utils/terms'

type Props = { text: string; terms: readonly Term[] }

/** Goes inside a `Text`, and marks what was searched for. */
export const Matches = memo(function Matches({ text, terms }: Props): ReactNode {
  if (terms.length === 0) return text
  return splitByMatches(text, terms).map((stretch, place) =>
    stretch.isMatch ? (
      <Span key={place} highlight="waiting" tone="waiting" weight="bold">
        {stretch.text}
      </Span>
    ) : (
      stretch.text
    )
  )
})
