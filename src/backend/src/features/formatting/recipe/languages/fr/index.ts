import { phrasePattern } from '../../../text/phrases'
import { COUNT } from '../lists'
import type { Cues, RecipeLanguage } from '../types'
import { grammar } from './grammar'
import { pantry } from './pantry'
import { conjugate, verbs } from './verbs'

const OPTIONS = [
  '(?:peux|peut|pouvez) (?:aussi|remplacer|utiliser)',
  "si (?:tu n'as|t'as|vous n'avez) pas",
  'si (?:tu préfères|vous préférez)',
  'facultatif|à la place$',
  'marche aussi',
  'certains',
]

const cues: Cues = {
  option: phrasePattern(OPTIONS),
  tip: phrasePattern([
    ...OPTIONS,
    "secret|astuce|le truc|conseil|l'important|attention",
    'se (?:garde|conserve|congèle)',
    'meilleure?s? (?:le lendemain|réchauffée?s?|tiède)',
  ]),
  disowning: phrasePattern(['(?:mais pas|pas moi|moi,? (?:non|jamais)|plus maintenant)$']),
  memory: phrasePattern(["on (?:avait|était|mangeait|habitait)|il y avait|à l'époque"]),
  warning: phrasePattern(['ouvre\\p{L}*|touche\\p{L}*|trop']),
  recall: phrasePattern(['dit']),
  restating: phrasePattern(['devrait être|en fait|pardon']),
  lesson: phrasePattern(['bécher|éprouvette|tubes? à essai|molécules?|équation|réactions?']),
  chatter: phrasePattern([
    'abonne\\p{L}*|chaîne|vidéos?|commentaires|recette|instructions',
    '(?:semaine|année) (?:prochaine|dernière)',
  ]),
  naming: phrasePattern(
    [
      '(?:faire|fait|faisait|préparer|prépare|préparait|recette d[eu]s?|appelle|voici)(?: \\S+){0,2}',
    ],
    'end'
  ),
  assembly: phrasePattern(['montage|pour servir']),
  total: phrasePattern(['en tout|au total']),
  prep: phrasePattern(['de préparation']),
  serves: phrasePattern([`(${COUNT}) (?:personnes|portions|convives)`]),
  makes: phrasePattern([
    `(?:ça (?:te |vous )?(?:fait|donne)|obtient) (?:environ )?(${COUNT})`,
    `pour (${COUNT}) pièces`,
  ]),
}

const plural = (word: string): string => word + (/(au|eu|chou)$/.test(word) ? 'x' : 's')

export const fr: RecipeLanguage = {
  pantry,
  grammar,
  cues,
  verbs,
  laterNames: { bouillon: 'eau', poisson: 'cabillaud, saumon, colin, truite', caramel: 'sucre' },
  nounish: `tranche, tranches, forme, taille, coupe, place, porte, réserve, grille, filtre, sèche, pile,
    cuit, fait, fonds, poche, presse, poivrons`,
  add: 'ajouter',
  put: 'mettre',
  take: 'prendre',
  letting: { ça: 'laisser' },
  present: { était: 'est', étaient: 'sont' },
  toServe: 'pour servir',
  meant: {
    'la patte': 'la pâte',
    'du teint': 'du thym',
    'de celle': 'de sel',
    'après,': 'ensuite,',
    'après tu': 'ensuite tu',
    'après on': 'ensuite on',
    'après vous': 'ensuite vous',
  },
  verbPlace: 'first',
  nounPlace: 'first',
  compounds: false,
  conjugate,
  inflect: (phrase, isAdjective) => {
    const genders = isAdjective ? [phrase, `${phrase}e`] : [phrase]
    return genders.flatMap((form) => [form, plural(form), form.replace(/^[^ -]+/, plural)])
  },
}
