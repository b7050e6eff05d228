import { fr } from 'chrono-node'
import { anyOf, anywhere, type Deadlines, everywhere } from '../language'

const WEEKDAY = '(?:lundi|mardi|mercredi|jeudi|vendredi|samedi|dimanche)'
const MONTH = anyOf(`janvier; février; mars; avril; mai; juin; juillet; août; septembre; octobre
  novembre; décembre`)
const PART = '(?:matin|midi|après[- ]midi|soir)'
const TIME = anyOf(`${WEEKDAY}(?! dernier)(?: prochain| ${PART})?; le [\\p{L}\\d-]+ ${MONTH}
  le (?:\\d\\d?|dix|douze|quinze|vingt[\\p{L}-]*|trente)(?=\\s?[,.?]|$); (?:après[- ])?demain(?: ${PART})?; aujourd'hui
  cet? (?:${PART}|week[- ]end); cette semaine; la (?:semaine prochaine|prochaine (?:réunion|fois))
  le mois prochain; (?:la )?fin (?:du mois|de (?:la )?(?:semaine|journée)|${MONTH})`)

export const deadlines: Deadlines = {
  calendar: fr.casual,
  dateParts: {
    weekday: everywhere(WEEKDAY),
    month: everywhere(MONTH),
    ordinal: everywhere(`[\\p{L}\\d-]+(?<!en|de|fin|pour)(?= ${MONTH})`),
  },
  firm: anywhere(`(?:pour|avant|d'ici(?: à)?|au plus tard|dès) (?:${TIME}|midi|${MONTH}|les vacances)
    (?:d'ici|sous) [\\p{L}\\d]+ (?:jours|semaines?)`),
  loose: anywhere(
    `(?<!\\b(?:depuis|de|du) )${TIME}; tout de suite; dans (?:la (?:journée|semaine)|[\\p{L}\\d]+ (?:jours|semaines))`
  ),
  sameDay: anywhere(`aujourd'hui; cet? ${PART}; tout de suite; journée`),
  monthEnd: anywhere('fin du mois'),
  vague: anywhere('prochaine?; semaine; week[- ]end; mois; fin; sous'),
}
