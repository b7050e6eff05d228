import { phrasePattern } from '../phrases'
import type { Vocabulary } from '../vocabulary'

export const nl: Vocabulary = {
  negation: phrasePattern(['niets?|geen|nee|nooit|niemand|zonder']),
}
