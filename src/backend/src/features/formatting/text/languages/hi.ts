import { phrasePattern } from '../phrases'
import type { Vocabulary } from '../vocabulary'

export const hi: Vocabulary = {
  negation: phrasePattern(['नहीं|न|मत|बिना']),
}
