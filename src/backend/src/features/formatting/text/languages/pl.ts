import { phrasePattern } from '../phrases'
import type { Vocabulary } from '../vocabulary'

export const pl: Vocabulary = {
  negation: phrasePattern(['nie|nigdy|nic|nikt|ani|bez']),
}
