import { es } from 'chrono-node'
import { anyOf, anywhere, type Deadlines, everywhere } from '../language'

const WEEKDAY = '(?:lunes|martes|miércoles|jueves|viernes|sábado|domingo)'
const MONTH = anyOf(`enero; febrero; marzo; abril; mayo; junio; julio; agosto; septiembre; octubre
  noviembre; diciembre`)
const PART = '(?: por la (?:mañana|tarde|noche)| a primera hora| a mediodía)?'
const NAMED =
  anyOf(`(?:próximo )?${WEEKDAY}(?: que viene)?${PART}; (?:día )?[\\p{L}\\d]+ de ${MONTH}
  día (?!de)[\\p{L}\\d]+; fin de semana; mes que viene; (?:\\d\\d?|diez|quince|veint\\p{L}+|treinta)(?=[,.?]|$)`)
const RELATIVE = anyOf(`(?<!la |esta )(?:pasado )?mañana(?: mismo)?${PART}; hoy(?: mismo)?
  esta (?:misma )?(?:mañana|tarde|noche|semana); este (?:mes|fin de semana|${WEEKDAY})
  la (?:semana que viene|próxima (?:semana|reunión)); fin(?:al|ales)? del? (?:mes|${MONTH})`)

export const deadlines: Deadlines = {
  calendar: es.casual,
  dateParts: {
    weekday: everywhere(WEEKDAY),
    month: everywhere(MONTH),
    ordinal: everywhere('(?<=día )[\\p{L}\\d]+(?<!de|del)'),
  },
  firm: anywhere(`(?:para el|antes del|a más tardar el) ${NAMED}; (?:para|antes de) ${RELATIVE}
    antes del? (?:mediodía|comer|${MONTH}|las [\\p{L}\\d]+)`),
  loose:
    anywhere(`(?<!\\b(?:desde|de) )(?:el ${NAMED}(?! pasado)|${RELATIVE}); a primera hora; ahora mismo
    en [\\p{L}\\d]+ (?:días|semanas)`),
  sameDay: anywhere('hoy; esta (?:misma )?(?:mañana|tarde|noche); ahora mismo'),
  monthEnd: anywhere('fin(?:al)? del? mes'),
  vague: anywhere('próxim[oa]; que viene; semana; mes; fin(?:al|ales)? de'),
}
