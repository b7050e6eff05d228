import { phrasePattern } from '../phrases'
import type { Vocabulary } from '../vocabulary'

export const pt: Vocabulary = {
  negation: phrasePattern(['não|nem|nunca|jamais|nada|ninguém|nenhuma?|sem']),
}
