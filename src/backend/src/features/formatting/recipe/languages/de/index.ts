import { phrasePattern } from '../../../text/phrases'
import { COUNT } from '../lists'
import type { Cues, RecipeLanguage } from '../types'
import { grammar } from './grammar'
import { pantry } from './pantry'
import { conjugate, verbs } from './verbs'

const ABOUT = '(?:(?:etwa|ungefähr|circa|so) )*'

const OPTIONS = [
  '(?:kann|kannst|könnt)(?: \\S+){0,2} auch',
  'geht auch',
  'wenn (?:du|man) kein\\p{L}*',
  'wer (?:mag|will)',
  'stattdessen|ersatzweise|manche',
]

const cues: Cues = {
  option: phrasePattern(OPTIONS),
  tip: phrasePattern([
    ...OPTIONS,
    'Trick|Geheimnis|Tipp|wichtig ist|Vorsicht|pass auf',
    'hält sich|einfrieren|am besten schmeck\\p{L}+|aufgewärmt',
  ]),
  disowning: phrasePattern(['(?:ich (?:aber )?nicht|heute nicht mehr)$']),
  memory: phrasePattern(['wir (?:hatten|waren)|hatten wir|damals|früher']),
  warning: phrasePattern(['zu (?:lange|viel|heiß)|öffnen']),
  recall: phrasePattern(['gesagt|sagte']),
  restating: phrasePattern(['sollten?|eigentlich|Entschuldigung']),
  lesson: phrasePattern([
    'Vorlesung|Experiment|Becherglas|Reagenzglas|Moleküle?|Gleichung|Reaktion',
  ]),
  chatter: phrasePattern([
    'abonn\\p{L}+|Kanal|Videos?|Kommentare?n?|Rezept|Anweisungen',
    'Abo|(?:nächste|letzte)s? (?:Woche|Jahr)',
  ]),
  naming: phrasePattern(
    ['(?:machen|mache|kochen|backen|Rezept für|das ist|zeige)(?: \\S+){0,3}', 'Omas|Mamas'],
    'end'
  ),
  assembly: phrasePattern(['zusammensetzen|zum Servieren']),
  total: phrasePattern(['insgesamt|alles in allem']),
  prep: phrasePattern(['Vorbereitung\\p{L}*']),
  serves: phrasePattern([
    `(${COUNT}) (?:Personen|Portionen|Leute)`,
    `reicht für ${ABOUT}(${COUNT})(?! Tage)`,
  ]),
  makes: phrasePattern([`(?:ergibt|das gibt) ${ABOUT}(${COUNT})`]),
}

export const de: RecipeLanguage = {
  pantry,
  grammar,
  cues,
  verbs,
  laterNames: { brühe: 'wasser', fisch: 'lachs, forelle, kabeljau, zander', karamell: 'zucker' },
  nounish: 'weich, weiche, kühl, kühle, teil, rolle, stelle, decke, koch, gar, mix',
  add: 'dazugeben',
  put: 'geben',
  take: 'nehmen',
  letting: {},
  present: { war: 'ist', waren: 'sind' },
  toServe: 'zum Servieren',
  undecline: (text) =>
    text
      .replace(/(eier|äpfel|löffel|liter|nüsse|blätter|würste)n\b/gi, '$1')
      .replace(/em (?=Öl|Wasser|Fett)/, 'es '),
  meant: { Teich: 'Teig', 'dazu gibt es': 'wir servieren mit' },
  verbPlace: 'last',
  nounPlace: 'last',
  compounds: true,
  conjugate,
  inflect: (word, isAdjective) => {
    const nounEndings = /(e|el|er)$/.test(word) ? ['n', 's'] : ['e', 'en', 's']
    const endings = isAdjective ? ['e', 'en', 'er', 'es', 'em'] : nounEndings
    return isAdjective || word.length > 3 ? endings.map((ending) => word + ending) : []
  },
}
