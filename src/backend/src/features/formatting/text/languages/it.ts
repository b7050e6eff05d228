import { phrasePattern } from '../phrases'
import { counting, type Vocabulary } from '../vocabulary'

export const it: Vocabulary = {
  negation: phrasePattern(['non|no|né|mai|niente|nulla|nessun[oa]?|senza']),
  // "Sei" is left out: it is "you are" far more often than six.
  numberWords: {
    ...counting('due tre quattro cinque', 2),
    ...counting(
      `sette otto nove dieci undici dodici tredici quattordici quindici sedici diciassette diciotto
      diciannove`,
      7
    ),
    ...counting('venti trenta quaranta cinquanta sessanta settanta ottanta novanta cento', 20, 10),
    mille: 1e3,
    mila: 1e3,
    milione: 1e6,
    milioni: 1e6,
  },
  numberJoiner: 'e',
  compoundsNumbers: true,
}
