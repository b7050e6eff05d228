import { phrasePattern } from '../phrases'
import type { Vocabulary } from '../vocabulary'

export const ar: Vocabulary = {
  negation: phrasePattern(['و?(?:لا|لم|لن|ليست?)|بدون|دون|غير']),
}
