import type { Vocabulary } from '../vocabulary'

export const ja: Vocabulary = { negation: /ない|なかっ|なく|ません|いいえ|ずに/u }
