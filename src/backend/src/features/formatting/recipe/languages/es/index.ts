import { phrasePattern } from '../../../text/phrases'
import { COUNT } from '../lists'
import type { Cues, RecipeLanguage } from '../types'
import { grammar } from './grammar'
import { pantry } from './pantry'
import { conjugate, verbs } from './verbs'

const ABOUT = '(?:(?:unos|unas|como) )*'

const OPTIONS = [
  'también (?:se )?(?:puedes?|vale|sirve)',
  'puedes? (?:usar|sustituir|cambiar)',
  'si no (?:tienes|tengo|hay|encuentras)|puedo usar',
  'si (?:lo )?prefieres',
  'opcional',
  'hay (?:quien|gente que)',
]

const cues: Cues = {
  option: phrasePattern(OPTIONS),
  tip: phrasePattern([
    ...OPTIONS,
    'truco|secreto|consejo|lo importante|cuidado (?:con|de|que)',
    'se (?:conserva|puede congelar)|aguanta|dura \\S+ (?:días|semanas?)',
    '(?:mejor|más ric[oa]s?) al día siguiente',
  ]),
  disowning: phrasePattern(['yo no(?: le pongo| se lo pongo)?$|pero ya no$']),
  memory: phrasePattern(['teníamos|comíamos|vivíamos|éramos|había(?! que)|aquella época']),
  warning: phrasePattern(['pases|abras|dejes|toques|remuevas|tapes']),
  recall: phrasePattern(['dije|dicho']),
  restating: phrasePattern(['deberían? ser|en realidad|perdón']),
  lesson: phrasePattern([
    'experimentos?|matraz|probeta|tubos? de ensayo|moléculas?|ecuación|reacción',
  ]),
  chatter: phrasePattern([
    'suscr\\p{L}+|canal|v[ií]deos?|comentarios|receta|instrucciones',
    'próxima semana|semana (?:pasada|que viene)|año pasado',
  ]),
  naming: phrasePattern(
    [
      '(?:hacer|haces?|hacemos|hacía|preparar|preparamos|explicar|enseñar|receta de|llama)(?: \\S+){0,2}',
    ],
    'end'
  ),
  assembly: phrasePattern(['para (?:montar|armar|servir)']),
  total: phrasePattern(['en total']),
  prep: phrasePattern(['de preparación']),
  serves: phrasePattern([
    `(${COUNT}) (?:personas|raciones|porciones|comensales)`,
    `(?:da|alcanza|rinde|sale) para ${ABOUT}(${COUNT})`,
  ]),
  makes: phrasePattern([`(?:salen|rinde|saldrán) ${ABOUT}(${COUNT})`]),
}

function plural(word: string): string {
  if (/[aeiouáé]$/.test(word)) return `${word}s`
  return `${word.replace(/z$/, 'c').replace(/ón$/, 'on').replace(/ín$/, 'in')}es`
}

export const es: RecipeLanguage = {
  pantry,
  grammar,
  cues,
  verbs,
  laterNames: {
    caldo: 'agua',
    pasta: 'espagueti, macarrón, fideo',
    pescado: 'merluza, bacalao, salmón, rape',
    caramelo: 'azúcar',
  },
  nounish: `mezcla, cocina, tapa, tapas, pasas, paso, parte, partes, forma, baja, bajo, seco, seca, secas,
    limpio, limpia, limpias, caliente, frío, fría, relleno, guiso, adobo, aliño, remojo, reposo, baño,
    pinta, prueba, reserva, lámina, muela, saco, uso, sale, sala, horneo, adorno, espeso, espesa`,
  add: 'añadir',
  put: 'poner',
  take: 'tomar',
  letting: { eso: 'dejar', esto: 'dejar' },
  present: { estaba: 'esté', estaban: 'estén', quedaba: 'quede', quedaban: 'queden' },
  toServe: 'para servir',
  meant: {
    hechas: 'echas',
    hechamos: 'echamos',
    hechar: 'echar',
    coser: 'cocer',
    'pasas por': 'pasa por',
    'y que se': 'y se',
  },
  verbPlace: 'first',
  nounPlace: 'first',
  compounds: false,
  conjugate,
  inflect: (phrase, isAdjective) => {
    const genders = isAdjective ? [phrase, phrase.replace(/^(\S+)o$/, '$1a')] : [phrase]
    return genders.flatMap((form) => [form, form.replace(/^[^ -]+/, plural)])
  },
}
