import { phrasePattern } from '../phrases'
import type { Vocabulary } from '../vocabulary'

export const ru: Vocabulary = {
  negation: phrasePattern(['не|нет|ни|никогда|ничего|никто|нельзя|без']),
}
