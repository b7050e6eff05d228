import { bestOf } from '../../text/ranking'
import type { Name } from '../names'
import { type Quote, quoteOf, quotesOf } from '../quotes'
import type { Talk } from '../talk'
import { worthOf } from '../worth'

/** "Is called" always defines. "X is a" may only make a remark, and "X, a ..." mostly does. */
export const SURENESS = ['sure', 'likely', 'faint'] as const

/** The quote that explains a name. `meaning` is as much of it as should follow the name. */
export type Definition = Quote & {
  name: Name
  meaning: string
  sureness: (typeof SURENESS)[number]
  worth: number
}

/** The best quote of the name's own sentence that holds it. */
export function quoteAround({ sentence, start }: Name, talk: Talk): Quote {
  const holding = quotesOf(sentence, talk).filter(
    ({ sentences, words }) => sentences.length === 1 && words.some((word) => word.start === start)
  )
  return bestOf(holding, (quote) => worthOf(quote, talk)) ?? quoteOf(sentence, talk)
}
