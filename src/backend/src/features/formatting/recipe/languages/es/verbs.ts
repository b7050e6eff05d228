import { formTable } from '../lists'
import type { RecipeLanguage, Verbs } from '../types'

export const verbs: Verbs = {
  adds: `añadir, agregar, echar, incorporar, verter, espolvorear, rociar, regar, sazonar, salar,
    salpimentar, condimentar, aliñar, mezclar, integrar, poner, meter, colocar, vaciar, volcar,
    esparcir, sumergir`,
  mixes: 'mezclar, batir, licuar',
  heats: `asar, cocer, cocinar, hervir, freír, sofreír, rehogar, pochar, saltear, dorar, sellar, tostar, guisar,
    estofar, calentar, derretir, fundir, reducir, cuajar, escaldar, espesar, caramelizar, acitronar,
    sancochar, blanquear, evaporar, recalentar, confitar, brasear`,
  bakes: 'hornear, gratinar',
  rests: `reposar, remojar, marinar, macerar, adobar, enfriar, refrigerar, congelar, levar, fermentar,
    descansar, leudar`,
  works: `precalentar, picar, cortar, trocear, laminar, rebanar, partir, rallar, pelar, exprimir, machacar,
    majar, aplastar, moler, triturar, licuar, batir, montar, remover, revolver, tamizar, cernir, colar,
    escurrir, lavar, enjuagar, limpiar, secar, amasar, estirar, extender, formar, dividir, separar,
    cascar, pinchar, untar, engrasar, enharinar, rebozar, empanar, pintar, forrar, rellenar, enrollar,
    doblar, envolver, cubrir, tapar, destapar, voltear, retirar, reservar, apartar, disolver, desmenuzar,
    deshebrar, desmoldar, repartir, rectificar, bañar, desalar, desgranar, deshuesar, filetear,
    despepitar, espumar, aplanar, moldear, apretar, frotar, embadurnar, barnizar, pincelar,
    desmigar, pisar, procesar`,
  serves: 'servir, decorar, adornar, acompañar, emplatar',
  general: `poner, meter, colocar, dejar, sacar, quitar, dar, bajar, subir, apagar, encender, llevar, pasar,
    mover, probar, esperar, guardar, cerrar, seguir, coger, tomar, agarrar, usar`,
  fetches: 'coger, tomar, agarrar, usar',
  makes: 'hacer, preparar',
  washes: 'lavar, enjuagar, escurrir',
  soaks: 'remojar',
}

/** The stem where it is stressed, then any forms that no rule gives. */
const IRREGULAR = formTable(`cocer cuec cuezo cueza, hervir hierv, freír frí freímos, verter viert,
  sofreír sofrí sofreímos, calentar calient, precalentar precalient, derretir derrit, tostar tuest,
  moler muel, remover remuev, mover muev, revolver revuelv, envolver envuelv, disolver disuelv,
  colar cuel, extender extiend, encender enciend, probar prueb, cerrar cierr, servir sirv, regar rieg,
  seguir sigu sigo, licuar licú, cernir ciern, poner pon pon pongo ponga, hacer hac haz hago haga,
  dar d doy, coger cog cojo, agregar agreg agregue, picar pic pique, colocar coloc coloque`)

const CLITICS = ['', 'lo', 'la', 'los', 'las', 'le', 'les', 'selo', 'sela']

const withClitics = (forms: string[]): string[] =>
  forms.flatMap((form) => CLITICS.map((clitic) => form + clitic))

export const conjugate: RecipeLanguage['conjugate'] = (verb) => {
  const stem = verb.slice(0, -2)
  const [stressed = stem, ...others] = IRREGULAR.get(verb) ?? []
  const isAr = verb.endsWith('ar')
  const [vowel, formal, past] = isAr ? ['a', 'e', 'aba'] : ['e', 'a', 'ía']
  const present = [
    `${vowel}s`,
    `${vowel}n`,
    ...(stem.length > 1 ? ['o', formal, `${formal}s`] : []),
  ]
  return {
    command: [
      ...withClitics([stressed + vowel, ...others]),
      ...present.map((ending) => stressed + ending),
      `${verb.slice(0, -1)}mos`,
    ],
    infinitive: withClitics([verb]),
    past: ['', 's', 'n', 'mos'].map((ending) => stem + past + ending),
    ongoing: withClitics([stem + (isAr ? 'ando' : 'iendo')]),
  }
}
