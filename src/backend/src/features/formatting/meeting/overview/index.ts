import { capitalise, type Line, type MeetingBody } from '@hearleaf/contracts'
import { sourcesOf } from '../../transcript'
import type { Discussion } from '../discussion'
import type { Findings } from '../items/findings'
import { asSentence, trimmed } from '../lines/line'
import type { Turn } from '../moves/turn'
import type { Thing } from '../speech/things'
import { backgroundOf } from './background'
import { subjectsOf } from './subjects'

const SUMMARY_LINES = 3
const SUBJECTS_IN_TITLE = 2
const OPENING_TURNS = 40
const MOST_TITLE_WORDS = 7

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
function listed(subjects: Thing[], write: typeof nameOf, discussion: Discussion): string {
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

const spokenTitle = ({ titling, phrasing }: Discussion): string | undefined =>
  titling && phrasing.title.exec(titling.core)?.groups?.title

function lineOf({ id, core, sentence }: Turn, discussion: Discussion): Line {
  const text = asSentence(trimmed(core, discussion), false, discussion)
  return { id: `summary-${id}`, text, sources: sentence.sources }
}

function subjectsLine(subjects: Thing[], discussion: Discussion): Line {
  const names = listed(subjects, withArticle, discussion)
  const text = discussion.phrasing.covered.replace('%', () => names)
  return {
    id: 'summary-topics',
    text,
    sources: sourcesOf(subjects.map(({ sentence }) => sentence)),
  }
}

/** What the meeting was for, where someone said so, the subjects that it took up, and why. */
export function overviewOf(
  findings: Findings,
  discussion: Discussion
): Pick<MeetingBody, 'title' | 'summary'> {
  const purpose = purposeOf(discussion)
  const subjects = subjectsOf(findings, discussion)
  const further = subjects.filter(({ stems }) => !stems.every((stem) => purpose?.subject.has(stem)))

  const summary = purpose ? [lineOf(purpose, discussion)] : []
  if (further.length > 0) summary.push(subjectsLine(further, discussion))
  for (const report of backgroundOf(findings, SUMMARY_LINES - summary.length, discussion)) {
    if (report !== purpose) summary.push(lineOf(report, discussion))
  }
  const title =
    (purpose && objectOf(purpose, discussion)) ??
    spokenTitle(discussion) ??
    listed(subjects.slice(0, SUBJECTS_IN_TITLE), nameOf, discussion)
  return { title: capitalise(title, discussion.lexicon.lang) || undefined, summary }
}
