import { phrasePattern } from '../phrases'
import type { Vocabulary } from '../vocabulary'

export const it: Vocabulary = {
  negation: phrasePattern(['non|no|né|mai|niente|nulla|nessun[oa]?|senza']),
}
