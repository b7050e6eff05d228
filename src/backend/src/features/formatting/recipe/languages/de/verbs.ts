import { commaList } from '@hearleaf/contracts'
import { formTable } from '../lists'
import type { Conjugated, RecipeLanguage, Verbs } from '../types'

/** Without their particles: "anbraten" and "brätst … an" are both "braten". */
export const verbs: Verbs = {
  adds: `geben, fügen, gießen, schütten, streuen, bestreuen, träufeln, beträufeln, würzen, salzen, pfeffern,
    rühren, verrühren, mischen, vermischen, vermengen, heben, löschen, tun, kommen`,
  mixes: 'mischen, vermischen, verrühren, verkneten, vermengen',
  heats: `kochen, köcheln, braten, dünsten, schmoren, schwitzen, rösten, frittieren, garen, dämpfen, grillen,
    blanchieren, erhitzen, erwärmen, schmelzen, zerlassen, reduzieren, karamellisieren, bräunen,
    wärmen, brühen, pochieren`,
  bakes: 'backen, überbacken',
  rests: 'ruhen, quellen, weichen, marinieren, kühlen, ziehen, gehen',
  works: `heizen, schneiden, würfeln, hacken, hobeln, reiben, raspeln, schälen, pellen, putzen, entkernen,
    halbieren, vierteln, pressen, drücken, zerdrücken, stampfen, mahlen, pürieren, mixen, schlagen,
    verquirlen, sieben, seihen, tropfen, waschen, spülen, tupfen, kneten, verkneten, rollen, formen, teilen,
    trennen, stechen, fetten, panieren, wälzen, streichen, bestreichen, bestäuben, füllen, belegen,
    schichten, verteilen, wickeln, decken, bedecken, wenden, klopfen, lösen, binden, schmecken, schrecken,
    stürzen, übergießen, bröckeln, schaben, schöpfen, zupfen, zerkleinern, zerteilen, entsteinen,
    häuten, bepinseln, pinseln, ritzen, klappen, spritzen, schwenken, passieren, mehlen`,
  serves: 'servieren, garnieren, verzieren, richten',
  general: `geben, tun, kommen, lassen, legen, stellen, setzen, schieben, holen, drehen, schalten, bringen,
    ziehen, gehen, teilen, lösen, schmecken, richten, nehmen`,
  fetches: 'nehmen, holen',
  makes: 'machen',
  washes: 'waschen, spülen, schrecken',
  soaks: 'weichen',
}

export const PARTICLES = `an, ab, auf, aus, ein, um, unter, vor, zu, durch, mit, dazu, hinzu, hinein, rein,
  heraus, raus, darauf, drauf, darüber, drüber, darunter, drunter, dran, runter, herunter, beiseite,
  zusammen, weiter, zurück`

/** The participle, the past, then present forms that change their vowel. */
const STRONG = formTable(`geben gegeben gab gib gibst gibt, nehmen genommen nahm nimm nimmst nimmt,
  braten gebraten briet brätst brät, lassen gelassen ließ lässt, zerlassen zerlassen zerließ zerlässt,
  schneiden geschnitten schnitt, gießen gegossen goss, übergießen übergossen übergoss,
  backen gebacken backte bäckst bäckt, überbacken überbacken überbackte, reiben gerieben rieb,
  schlagen geschlagen schlug schlägst schlägt, waschen gewaschen wusch wäschst wäscht,
  schmelzen geschmolzen schmolz schmilzt, stechen gestochen stach stich stichst sticht,
  streichen gestrichen strich, bestreichen bestrichen bestrich, heben gehoben hob, ziehen gezogen zog,
  schieben geschoben schob, binden gebunden band, bringen gebracht brachte, kommen gekommen kam,
  gehen gegangen ging, mahlen gemahlen mahlte, tun getan tat`)

export const conjugate: RecipeLanguage['conjugate'] = (verb) => {
  const stem = verb.replace(/e?n$/, '')
  const padded = /[dt]$/.test(stem) ? `${stem}e` : stem
  const prefix = /^(be|ver|zer|er|ent|über)|ieren$/.test(verb) ? '' : 'ge'
  const [participle = `${prefix}${padded}t`, past = `${padded}te`, ...changed] =
    STRONG.get(verb) ?? []
  const withParticles = (form: string): Conjugated[] =>
    ['', ...commaList(PARTICLES)].map((particle) => [particle + form, particle + verb])
  return {
    command: [stem, `${stem}e`, `${padded}st`, `${padded}t`, verb, ...changed],
    past: [past],
    infinitive: withParticles(verb),
    participle: withParticles(participle),
  }
}
