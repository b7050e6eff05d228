import { phrasePattern } from '../phrases'
import type { Vocabulary } from '../vocabulary'

export const uk: Vocabulary = {
  negation: phrasePattern(['не|ні|немає|ніколи|нічого|ніхто|без']),
}
