import type { Vocabulary } from '../vocabulary'

export const zh: Vocabulary = {
  negation: /[不没沒无無未勿]/u,
  falseNegation: /不[同过過仅僅断斷错錯]|未[来來]|[无無][论論]|差不多/u,
}
