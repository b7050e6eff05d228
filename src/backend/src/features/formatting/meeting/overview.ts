import { capitalise, type Line, type MeetingBody } from '@hearleaf/contracts'
import { bestOf } from '../text/ranking'
import { sourcesOf } from '../transcript'
import type { Discussion } from './discussion'
import type { Item } from './items/item'
import { quoteOf, subjectOpenedBy } from './lines/context'
import { trimmed } from './lines/line'
import type { Turn } from './moves/turn'
import type { Thing } from './speech/things'

type Subject = Thing & { weight: number }

const SUBJECTS = { title: 2, summary: 5, leastWeight: 1.1 }
const WEIGHT = { heading: 3, decisions: 0.8, followUps: 0.4, actions: 0 }
const OPENING_TURNS = 40
const MOST_TITLE_WORDS = 7

/** A thing weighs more when it is named in full, in rare words, and again and again. */
function weighed(thing: Thing, bonus: number, discussion: Discussion): Subject {
  const { stems, article } = thing
  const uses = Math.min(...stems.map((stem) => discussion.usesOf(stem)))
  const rarity = Math.max(...stems.map((stem) => discussion.keynessOf(stem)))
  const fullness = 0.9 * Number(stems.length > 1) + 0.7 * Number(Boolean(article))
  return { ...thing, weight: bonus + fullness + 0.5 * Math.log2(uses) + 0.6 * rarity }
}

/** What was announced as a subject, and the chief thing that each item names, the weightiest first. */
function subjectsOf(items: Item[], discussion: Discussion): Subject[] {
  const announced = discussion.turns
    .flatMap((turn) => subjectOpenedBy(turn, discussion) ?? [])
    .map((thing) => weighed(thing, WEIGHT.heading, discussion))
  const minuted = items.flatMap(({ anchor, context, text, list }) => {
    const said = discussion.subjectOf(`${text} ${context?.core ?? ''}`)
    const named = [anchor, context ?? anchor]
      .flatMap((turn) => discussion.thingsIn(turn))
      .filter(({ stems }) => stems.some((stem) => said.has(stem)))
      .map((thing) => weighed(thing, WEIGHT[list], discussion))
    return bestOf(named, ({ weight }) => weight) ?? []
  })

  const subjects: Subject[] = []
  for (const subject of [...announced, ...minuted].sort((a, b) => b.weight - a.weight)) {
    const isNew = !subjects.some(({ stems }) => stems.some((stem) => subject.stems.includes(stem)))
    if (isNew && subject.weight >= SUBJECTS.leastWeight) subjects.push(subject)
  }
  return subjects.slice(0, SUBJECTS.summary)
}

/** Without the capital that it had only for opening its sentence. German nouns keep theirs. */
function nameOf({ name, sentence }: Thing, { lexicon: { lang } }: Discussion): string {
  if (lang === 'de') return capitalise(name, lang)
  const opensSentence = sentence.text.startsWith(name) && !/^.+\p{Lu}/u.test(name)
  return opensSentence ? name.toLowerCase() : name
}

function withArticle(thing: Thing, discussion: Discussion): string {
  const { article = '' } = thing
  const name = nameOf(thing, discussion)
  if (!discussion.phrasing.definite?.test(article)) return name
  return article.endsWith("'") ? article + name : `${article} ${name}`
}

/** "A, B and C", in the order in which they came up. */
function listed(subjects: Subject[], write: typeof nameOf, discussion: Discussion): string {
  const inOrder = [...subjects].sort((a, b) => a.sentence.position - b.sentence.position)
  const names = inOrder.map((subject) => write(subject, discussion))
  return new Intl.ListFormat(discussion.lexicon.lang).format(names)
}

function purposeOf({ turns, phrasing }: Discussion): Turn | undefined {
  const opening = turns.slice(0, OPENING_TURNS)
  return opening.find(
    ({ core, subject, isCutOff }) => subject.size >= 2 && !isCutOff && phrasing.purpose.test(core)
  )
}

/** "The spring launch", from "Today we're going to plan the spring launch." */
function objectOf({ core }: Turn, discussion: Discussion): string | undefined {
  const [rest = ''] = core.split(discussion.phrasing.purpose)[1]?.split(', ') ?? []
  const object = trimmed(rest, discussion)
  const fits =
    discussion.lexicon.words(object).length <= MOST_TITLE_WORDS &&
    discussion.nounsIn(object).length > 0
  return fits ? object : undefined
}

/** What the meeting was for, where someone said so, and the subjects that it took up. */
export function overviewOf(
  items: Item[],
  discussion: Discussion
): Pick<MeetingBody, 'title' | 'summary'> {
  const purpose = purposeOf(discussion)
  const subjects = subjectsOf(items, discussion)
  const summary: Line[] = []
  if (purpose) {
    const text = quoteOf(purpose, discussion)
    summary.push({ id: 'summary-purpose', text, sources: purpose.sentence.sources })
  }
  const further = subjects.filter(({ stems }) => !stems.every((stem) => purpose?.subject.has(stem)))
  if (further.length > 0) {
    const text = discussion.phrasing.covered.replace('%', () =>
      listed(further, withArticle, discussion)
    )
    const sources = sourcesOf(further.map(({ sentence }) => sentence))
    summary.push({ id: 'summary-topics', text, sources })
  }
  const title =
    (purpose && objectOf(purpose, discussion)) ??
    listed(subjects.slice(0, SUBJECTS.title), nameOf, discussion)
  return { title: capitalise(title, discussion.lexicon.lang) || undefined, summary }
}
