import { de } from 'chrono-node'
import { anyOf, anywhere, type Deadlines, everywhere } from '../language'

const WEEKDAY = '(?:montag|dienstag|mittwoch|donnerstag|freitag|samstag|sonntag)'
const MONTH = anyOf(`januar; februar; märz; april; mai; juni; juli; august; september; oktober
  november; dezember`)
const PART = '(?:früh|morgen|vormittag|mittag|nachmittag|abend)'
const ORDINAL =
  '(?:\\d\\d?\\.|(?:ers|zwei|drit|vier|fünf|sechs|sieb|ach|neun|elf|zwölf|\\p{L}*zehn|\\p{L}+igs)ten)'
const TIME = anyOf(`(?:nächsten |kommenden |diesen )?${WEEKDAY}(?: ?${PART})?; ${ORDINAL} ${MONTH}
  heute(?: ${PART})?(?: noch)?; (?<!guten )(?:über)?morgen(?: ${PART})?; (?:diese|nächste)[rn]? (?:woche|monat|sitzung)
  ende (?:der woche|des monats|nächster woche|${MONTH}); monatsende; wochenende`)

export const deadlines: Deadlines = {
  calendar: de.casual,
  dateParts: {
    weekday: everywhere(WEEKDAY),
    month: everywhere(MONTH),
    ordinal: everywhere(`(?<=(?:am|den|zum) )${ORDINAL}`),
  },
  firm: anywhere(`(?:bis|vor|spätestens)(?: spätestens)?(?: zum| zur| dem| am)? (?:${TIME}|${ORDINAL}|mittag|${MONTH})
    innerhalb von [\\p{L}\\d]+ (?:tagen|wochen)`),
  loose: anywhere(
    `(?<!seit |letzten |vom )(?:am |gleich |noch )?${TIME}; sofort; in [\\p{L}\\d]+ (?:tagen|wochen)`
  ),
  sameDay: anywhere('heute; sofort'),
  monthEnd: anywhere('ende des monats; monatsende'),
  vague: anywhere('nächste[rn]?; woche; wochenende; monat; ende; innerhalb'),
}
