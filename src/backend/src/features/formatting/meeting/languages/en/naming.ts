import { wordList } from '@hearleaf/contracts'
import { anyOf, anywhere, NAME, type Naming, pattern } from '../language'
import { ERRANDS } from './cues'

export const WILL = `(?:'ll| ${anyOf(`will; is(?: directed| instructed)? to; said (?:s?he|they)(?:'d|'ll| would| will)`)}|(?: is|'s| are) going to|(?: has| have|'s)?(?: kindly)? (?:agreed|offered|volunteered|promised) to)`
const WILL_DO = `${WILL} (?!you\\b|be \\p{L}+(?:ed|t)\\b)`
const CAN_YOU = '(?:can|could|would|will) you'
const ASKS =
  anyOf(`${CAN_YOU}; (?:do|are) you; please; i(?:'d| would)? (?:need|want|like) you; any chance; mind
  you(?:'ll|'re|'ve| okay| will| can| could| take| do)`)
const JOB =
  anyOf(`\\p{L}+(?:ist|ant|ian|eer|ger|ner|per|rer|tor); secretary; person; team; expert; executive; head
  chair; lead; clerk; committee; department`)
const ROLE = `(?<role>${anyOf(`(?:the|our|their) (?:\\p{L}+ ){0,2}${JOB}s?; every(?:one|body); marketing; finance; legal
  engineering; purchasing; operations; facilities; hr; qa`)})`
const DOES = anyOf(`takes; does; owns; handles; has the
  (?:write|send|call|book|order|check|update|draft|set|get|bring|email|sort|ring|chase|prepare|tell)s`)
const AT_START = '(?:^|, |\\b(?:so|and) )'
const NO_ORDER = '(?!will |mark |bill )'

export const naming: Naming = {
  addressed: [
    // "Ana and Ben, can you", "Ana Ruiz, please"
    `^${NAME} and (?<partner>\\p{L}+),? ${ASKS}\\b`,
    `${AT_START}(?!will you)${NAME}(?: (?:love|mate|dear|(?<surname>\\p{L}+)))??,? ${ASKS}\\b`,
    // Between commas.
    `(?:^|, (?:so |and )?)${NAME}(?=, )`,
    `(?:, |^(?=\\S+(?: then)?\\?))${NAME}(?: then)?[.?!]*$`,
    // Where the commas are missing.
    `(?<!\\b(?:to|with|for|from|at|in|the|of|on) )\\b${NAME} ${CAN_YOU}\\b`,
    `(?:^|\\bso )${NO_ORDER}${NAME} (?=(?:${ERRANDS}|you|the|that|where|what|how|is that|i need|i want)\\b(?! (?:is|was) ))`,
    `\\b(?:please|you|mind|it|them|(?:for|to) (?:us|me)|there|that|one|\\p{L}+day|tomorrow|tonight|week) ${NAME}(?=[.?!]*$|, | please| and let)`,
    `^${NO_ORDER}${NAME} (?!\\p{L}+(?:s|ed) |will |can |and |said |had )(?=.*\\b(?:please|your?)\\b)`,
  ].map(pattern),
  doer: [
    // Work that changes hands.
    `^\\p{L}+${WILL} (?=.*, (?:i mean|or rather) ${NAME}(?: will)?\\.$)`,
    `(?:^|, )(?:can|could) ${NAME}(?= (?:take|do|handle|cover) (?:it|that|this)\\b)`,
    `^(?:give|hand|pass|leave) (?:\\S+ ){1,3}(?:to|with) ${NAME}(?=,? (?:then|instead)[.!]$)`,
    `^i(?:'d| would) rather ${NAME}(?= (?:did|took) )`,
    // "Ana is", "that's Ana's job"
    `^(?:not \\p{L}+, )?${NAME}(?= (?:is|will|can)\\.$)`,
    `^that(?:'s| is) (?:one for )?${NAME}(?='s (?:job|department|area)\\b|(?<=for \\S+)[.,])`,
    // "Action for Ana", "I've asked Ana to", "Ana to"
    `^action(?: item)? (?:for|on) ${NAME}(?:[:,]| is to| to)? `,
    `^(?:i(?:'ve| have) asked|i(?:'d| would) like|let's get) ${NAME} to `,
    `(?:^|^action.{0,16}?[:,] |^action(?: item)? )${NAME}(?: and (?<partner>\\p{L}+))? (?:to(?= (?:${ERRANDS}|do) )|can|should|needs to|takes the action to) (?!you |be |the )`,
    // "Our agent, Ana, will", "the treasurer will", "Ana's team will", "Ana from sales will"
    `^(?:our|the|my) (?:\\p{L}+ ){0,2}\\p{L}+, ${NAME},${WILL_DO}`,
    `^${ROLE} (?:(?:needs?|has|have) to|should(?= ${ERRANDS} )) `,
    `(?:^|, )${ROLE}(?: \\p{L}+){0,2}?${WILL_DO}`,
    `^${NAME}(?:'s (?:team|group|people|office)| madam| sir| aunt(?:y|ie)| uncle| ji)${WILL_DO}`,
    `(?<=^|, |\\b(?:so|and|that|then|sorry|good|great|lovely|fine|thanks|steps) )(?!and |so )${NAME}(?: and (?<partner>\\p{L}+)| from(?: \\p{L}+){1,3}| (?<surname>\\p{L}+))??${WILL_DO}`,
    // "Ana knows a printer, so she'll"
    `^${NAME}(?:'s (?:already|got)| knows| has| is| lives| works) [^,]+(?:,|,? so|,? and) s?he(?:'ll| will| can|'s going to) `,
    // "Ana's booking", "Ana books"
    `${AT_START}${NAME}(?: and (?<partner>\\p{L}+))?(?=(?:'s| is| are) (?:(?!retir|leav|hav|com|be|say|feel)\\p{L}+ing|on|in charge|responsible)\\b| ${DOES} )`,
  ].map(pattern),
  thanked: pattern(
    `\\b${anyOf(`thanks; thank you; cheers; ta; good on you; good (?:man|lad|woman); brave man; nice one; bless you; a star
      well volunteered; all yours; that's`)},? ${NAME}(?=[,.!]|$| on )`
  ),
  notNames: wordList(`love mate man guys folks boss chair dear darling darlings lads team people god
    second third finally meanwhile listen wait cheers fortunately unfortunately hopefully ideally
    apparently personally otherwise plus true correct excellent right action item hi hello hey van
    welcome bye congrats oops wow ooh aha ha whoa gosh shh damn nah congratulations christ jesus sir
    madam chef sister`),
  alsoName:
    anywhere(`(?:april|may|june|chase|hope|cat|kit|guy|miles|summer|autumn|skip|chuck)(?=,? ${CAN_YOU})(?<=^\\p{L}+)
    ${anyOf(`amber; art; ash; chip; cliff; daisy; dawn; dean; den; di; don; dot; drew; faith; fi; frank; hazel; iris; ivy; joy; olive
      pearl; penny; ray; rich; rob; rod; ruby; sandy; will; blessing; precious; comfort; patience; mercy; prince; sunny; wren; hunter
      gene; herb; reed; sage; willow; poppy; violet; jade; crystal; ginger; melody; destiny; misty`)}(?=,|[.?!]*$| ${CAN_YOU}| please|${WILL}|(?:'s| is) \\p{L}+ing)`),
}
