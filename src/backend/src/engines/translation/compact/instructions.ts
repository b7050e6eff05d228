import { capitalise, type Lang } from '@hearleaf/contracts'
import type { Glossary } from './glossary/glossary'

/*
 * The models know few of a cook's verbs: "parboil" became "purée". A step is a row of simple
 * instructions, so the glossary can translate each verb, and the model only what it acts on.
 */

/** One stretch of a step. Only `rest` is still to be translated. */
export type Instruction = { verb?: string; rest: string }

type Grammar = {
  /** What may stand between two instructions. */
  joint: RegExp
  /** Begins a clause that says when or why. */
  condition: RegExp
  /** Words that only lead into an instruction. */
  opener: RegExp
}

const GRAMMARS: Partial<Record<Lang, Grammar>> = {
  en: {
    joint: /(,? and then |,? and |,? then |, )/,
    condition: /,? (?=(?:until|till|while|so that|if|when|before \w+ing) )/,
    opener: /^(?:(?:and|then|now|next|first|finally|just),? )+/i,
  },
  es: {
    joint: /(,? y luego |,? y |, )/,
    condition: /,? (?=(?:hasta que|mientras|para que|cuando|si) )/,
    opener: /^(?:(?:y|luego|ahora|después|primero),? )+/i,
  },
  fr: {
    joint: /(,? et |,? puis |, )/,
    condition: /,? (?=jusqu['’]à ce|pendant qu|pour qu|quand |si )/,
    opener: /^(?:(?:et|puis|ensuite|enfin),? )+/i,
  },
  de: {
    joint: /(,? und |, )/,
    condition: /, (?=(?:bis|während|damit|wenn|sodass) )/,
    opener: /^(?:(?:und|dann|jetzt|danach|zuerst) )+/i,
  },
}

/** A clause that has any of these is left to the model whole. */
const NO_INSTRUCTION = [
  // A statement: "Heat is the secret".
  /\b(?:is|are|was|will|should|wir|ich|man|muss|müssen|kann|können|soll\w*)\b/i,
  // A warning, which a misplaced word would turn around.
  /\b(?:not|never|nicht|kein\w*)\b|n['’]t\b/i,
  // A verb in two parts: "Take the lid off".
  /\bthe \w+ (?:off|out|in|up|down)$/,
  // An ingredient that looks like a verb: "brown sugar", "cream".
  /^(?:brown|warm|cool|dry|roast|cream|toast|mince|purée) (?!(?:the|it|them|for|in|on|an?)\b|\d)/,
  /^(?:cream|toast|mince|purée)$|^\w+ of /,
]
/** Without it, "let it rest" and "stir that in" are one verb each. */
const OBJECT_PRONOUN = /(?<=^\w+) (?:(?:it|them)(?: all)?|that(?= (?:in|up|into|for)\b))\b/
const UNLISTED_VERB = /^(?!(?:in|on|with|for|over|all|half|plus|of|to)\b)\w+ (?:it|them|that|the)\b/
const LONGEST_VERB = 4

function readInstruction(clause: string, lang: Lang, glossary: Glossary): Instruction | undefined {
  if (NO_INSTRUCTION.some((sign) => sign.test(clause))) return undefined
  const words = clause
    .replace(GRAMMARS[lang]!.opener, '')
    .replace(/^\p{Lu}(?=\p{Ll})/u, (first) => first.toLowerCase())
    .replace(OBJECT_PRONOUN, '')
    .split(' ')
  for (let length = Math.min(LONGEST_VERB, words.length); length > 0; length--) {
    const rest = [...words]
    const verb = glossary.verb(rest.splice(lang === 'de' ? -length : 0, length).join(' '))
    if (verb) return { verb, rest: rest.join(' ') }
  }
  return undefined
}

/** The instructions of a step, then any clause on when they end. Empty for any other sentence. */
export function readStep(sentence: string, lang: Lang, glossary: Glossary): Instruction[] {
  const grammar = GRAMMARS[lang]
  if (!grammar || !sentence.endsWith('.')) return []
  const [main = '', ...conditions] = sentence.slice(0, -1).split(grammar.condition)
  const [first = '', ...jointsAndClauses] = main.split(grammar.joint)

  const clauses = [first]
  while (jointsAndClauses.length > 0) {
    const [joint = '', next = ''] = jointsAndClauses.splice(0, 2)
    // German ends an instruction with its verb, and the others begin one with it.
    const hasVerb = readInstruction(lang === 'de' ? clauses.at(-1)! : next, lang, glossary)
    clauses.push(hasVerb || UNLISTED_VERB.test(next) ? next : clauses.pop() + joint + next)
  }
  const instructions = clauses.flatMap((clause) => readInstruction(clause, lang, glossary) ?? [])
  if (instructions.length < clauses.length) return []
  return conditions.length > 0 ? [...instructions, { rest: conditions.join(' ') }] : instructions
}

/** Takes the instructions with their `rest` translated. */
export function writeStep(instructions: Instruction[], lang: Lang): string {
  const orders = instructions
    .filter(({ verb }) => verb)
    .map(({ verb, rest }) => (lang === 'de' ? `${rest} ${verb}` : `${verb} ${rest}`).trim())
  const conditions = instructions.filter(({ verb }) => !verb).map(({ rest }) => rest)
  return `${capitalise([new Intl.ListFormat(lang).format(orders), ...conditions].join(', '), lang)}.`
}
