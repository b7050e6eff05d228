import { en } from 'chrono-node'
import { anyOf, anywhere, type Deadlines, everywhere } from '../language'

export const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day'
export const MONTH =
  anyOf(`january; february; march; april; may; june; july; august; september; october
  november; december`)
const ORDINAL = anyOf(`\\d\\d?(?:st|nd|rd|th)
  (?:(?:twenty|thirty)[- ])?(?:first|second|third|(?:four|fif|six|seven|eigh|nin)th)
  tenth; eleventh; twelfth; \\p{L}+teenth; twentieth; thirtieth`)
const COUNT =
  '(?:\\d+|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\\p{L}+teen|thirty|twenty[- ]four|forty[- ]eight)'
const ENDS_PHRASE = '(?=[,.?!]|$| (?:and|so|at|please|then|if|to|for|or|as|because|when|i|we)\\b)'
const PART = '(?:morning|afternoon|arvo|evening|night|lunchtime)'
const PERIOD = '(?:day|week|month|quarter|year|term|sprint|shift|play|business)'
const CLOCK = `(?:noon|midday|midnight|(?:half (?:past )?)?${COUNT}(?::\\d\\d| thirty)?(?: ?[ap]\\.?m| o'clock|${ENDS_PHRASE}|(?= to(?:day|morrow|night)| on )))`
const DATE =
  anyOf(`(?:the )?(?:${ORDINAL}|\\d\\d?) (?:of )?${MONTH}; ${MONTH} (?:the )?(?:${ORDINAL}|\\d\\d?)
  the ${ORDINAL}(?: of (?:the|this|next) month|${ENDS_PHRASE})`)
const DAY =
  anyOf(`(?:this |next )?${WEEKDAY}(?!')(?:,? ${DATE}| ${PART}| next week)?(?: at ${CLOCK})?; ${DATE}
  (?:the day after )?tomorrow(?!')(?: ${PART})?(?: at ${CLOCK})?; to(?:day|night)(?!'); this ${PART}`)
const SPAN =
  anyOf(`(?:the )?(?:end|close|start|middle) of (?:the |this |next )?(?:${PERIOD}|${MONTH})(?: ${DAY})?
  (?:early |later )?(?:this|next) (?:weekend|${PERIOD})(?!'); (?:the |our )?next (?:meeting|time); (?:month|year)[- ]end`)

export const deadlines: Deadlines = {
  calendar: en.casual,
  dateParts: {
    weekday: everywhere(WEEKDAY),
    month: everywhere(`(?!may (?:be|not|have|need|want|as)\\b)${MONTH}`),
    ordinal: everywhere(`(?<=(?:the|${MONTH}) )${ORDINAL}(?:${ENDS_PHRASE}|(?= of ))`),
  },
  firm: anywhere(`(?:by|before|no later than|ahead of) (?:first thing )?(?:${CLOCK}(?: (?:on )?${DAY})?|${DAY}|${SPAN}|${MONTH}|the weekend|evening|lunch(?:time)?|christmas|easter|half term)
    within (?:the next |the |an? )?(?:${COUNT} )?(?:working )?(?:hour|day|week|month|fortnight)s?`),
  loose:
    anywhere(`(?<!\\b(?:last|since|every|about|from|of|to|the|for|not|this|next|than|until|till) )(?:first thing |later )?(?:on (?!to|this|next))?(?:${DAY}|${SPAN})
    (?<=ready |done )for ${DAY}; (?<=(?:ring|call|phone|going) (?:\\S+ ){1,3})at ${CLOCK}; for (?:the )?next (?:meeting|time); (?:over|at) the weekend; in the morning; first thing; (?:after|at) lunch; (?:straight|right) (?:away|after this(?: call| meeting)?); after th(?:is|e) (?:call|meeting)
    in (?:a|a couple of|${COUNT}) (?:day|week|fortnight)s?; before (?:(?:the )?(?:\\p{L}+ )?\\p{L}+(?<!then|that|ing)|(?:i|we|you) (?!ask|forget|know)\\p{L}+(?: home)?)(?=[,.?!]|$)`),
  sameDay: anywhere(`today; tonight; this ${PART}; (?:end|close) of (?:the )?(?:day|play|business)$
    (?:straight|right) (?:away|after this)`),
  monthEnd: anywhere('end of (?:the |this )?month; month[- ]end'),
  vague: anywhere(
    'next; week; weekend; month; end of(?! (?:the )?day); start of; middle of; within'
  ),
}
