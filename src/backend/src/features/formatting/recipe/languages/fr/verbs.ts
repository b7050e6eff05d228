import { formTable } from '../lists'
import type { RecipeLanguage, Verbs } from '../types'

export const verbs: Verbs = {
  adds: `ajouter, rajouter, incorporer, verser, saupoudrer, parsemer, arroser, mouiller, assaisonner, saler,
    poivrer, sucrer, mélanger, mettre, remettre, déposer, disposer, plonger, jeter`,
  mixes: 'mélanger, fouetter',
  heats: `cuire, bouillir, frémir, mijoter, frire, revenir, rissoler, sauter, saisir, dorer, griller, suer,
    braiser, pocher, blanchir, chauffer, réchauffer, fondre, réduire, épaissir, caraméliser, flamber,
    poêler, compoter, confire, torréfier, colorer, évaporer`,
  bakes: 'enfourner, rôtir, gratiner',
  rests:
    'reposer, lever, tremper, mariner, macérer, refroidir, tiédir, infuser, dégorger, réfrigérer',
  works: `préchauffer, couper, découper, tailler, trancher, hacher, émincer, ciseler, râper, éplucher, peler,
    épépiner, dénoyauter, presser, écraser, piler, mixer, battre, fouetter, monter, remuer, touiller,
    tamiser, filtrer, égoutter, laver, rincer, nettoyer, sécher, essuyer, pétrir, malaxer, étaler,
    abaisser, former, façonner, diviser, séparer, casser, piquer, beurrer, huiler, graisser, fariner, paner,
    badigeonner, frotter, foncer, garnir, farcir, remplir, rouler, plier, envelopper, filmer, couvrir,
    recouvrir, napper, retourner, retirer, enlever, réserver, délayer, diluer, déglacer, écumer,
    démouler, répartir, émietter, rectifier, désosser, effeuiller, équeuter,  concasser,
    détailler, aplatir, enrober, tartiner, transvaser, lier, lisser, souder, chemiser, essorer,
    décortiquer, vider`,
  serves: 'servir, décorer, dresser, accompagner',
  general: `mettre, remettre, jeter, faire, laisser, sortir, baisser, augmenter, éteindre, allumer, porter,
    passer, placer, poser, tourner, goûter, attendre, garder, travailler, prendre, utiliser,
    ranger`,
  fetches: 'prendre, utiliser',
  makes: 'préparer',
  washes: 'laver, rincer, égoutter',
  soaks: 'tremper',
}

/** The stem of "vous", then the singular forms. */
const IRREGULAR =
  formTable(`mettre mett mets met, remettre remett remets remet, battre batt bats bat,
  faire fais fais fait faites, cuire cuis cuis cuit, réduire réduis réduis réduit, frire fri fris,
  fondre fond fonds, attendre attend attends attend, prendre pren prends prend, servir serv sers sert,
  sortir sort sors sort, couvrir couvr couvre couvres, recouvrir recouvr recouvre recouvres,
  bouillir bouill bous, revenir reven, jeter jet jette jettes, peler pel pèle pèles,
  enlever enlev enlève enlèves, lever lev lève, sécher séch sèche sèches,
  nettoyer nettoy nettoie nettoies, essuyer essuy essuie essuies, délayer délay délaie délaies délayes`)

function stemAndSingulars(verb: string): string[] {
  const root = verb.slice(0, -2)
  const regular = verb.endsWith('ir')
    ? [`${root}iss`, `${root}is`, `${root}it`]
    : [root, `${root}e`, `${root}es`]
  return IRREGULAR.get(verb) ?? regular
}

export const conjugate: RecipeLanguage['conjugate'] = (verb) => {
  const [stem = '', ...singulars] = stemAndSingulars(verb)
  const soft = stem.replace(/g$/, 'ge').replace(/c$/, 'ç')
  return {
    command: [...singulars, `${stem}ez`, `${soft}ons`],
    infinitive: [verb],
    participle: [`${soft}ant`, ...['é', 'ée', 'és', 'ées'].map((ending) => stem + ending)],
    past: [`${soft}ais`, `${soft}ait`, `${soft}aient`],
  }
}
