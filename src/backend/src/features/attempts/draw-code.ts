import { randomInt } from 'node:crypto'
import { CODE_ALPHABET } from '@hearleaf/contracts'

/** A secret short enough to type, which is safe only where wrong guesses are limited. */
export const drawCode = (length: number): string =>
  Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('')
