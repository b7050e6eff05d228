import { MEETING_LISTS, type MeetingBody, type MeetingList } from '@hearleaf/contracts'
import type { Passage, Reading, Rewording } from '../document-type'
import type { Lexicon } from '../text/lexicon'
import { type Sentence, type Transcript, windowsOf } from '../transcript'
import type { Findings } from './items/findings'
import type { Item } from './items/item'
import { idOf, sentencesOf } from './minutes'

const STAND_ALONE = `A reader sees only your line. Replace each word such as "it", "that", "them" or "one" with the thing that it means in the speech.`
const REWORD: Record<MeetingList, string> = {
  decisions: `${STAND_ALONE} The line is a decision from a meeting. Rewrite it as one short, formal statement, without the reasons.`,
  actions: `${STAND_ALONE} The line is a task from a meeting. Rewrite it as a short to-do entry that begins with a verb, without who does it or when.`,
  followUps: `${STAND_ALONE} The line is a matter that a meeting left open. Rewrite it as one short question, and do not answer it.`,
}

const READ = `This is part of a meeting. List what the group decided, the tasks that someone took on, and the questions left open.
Keep close to the speakers' words. Leave out small talk, reports, and ideas that nobody agreed to. A list is often empty.`
const MOST_LINES: Record<MeetingList, number> = { decisions: 3, actions: 3, followUps: 2 }
const WINDOW_WORDS = 450

function rewording(item: Item, dropped: ReadonlySet<Sentence>, lexicon: Lexicon): Rewording {
  const quoted = new Set(lexicon.contentStems(item.text))
  const assignment = lexicon.contentStems([item.owner, item.dueIn?.due].join(' '))
  const repeatsAssignment = (text: string): boolean =>
    lexicon.contentStems(text).some((stem) => assignment.includes(stem) && !quoted.has(stem))
  // The context is quoted beside the line, so a rewording must bring in what it named.
  const keepsContext = (text: string): boolean =>
    !item.context ||
    lexicon.contentStems(text).some((stem) => item.context?.subject.has(stem) && !quoted.has(stem))
  return {
    kind: 'reword',
    lineId: idOf(item),
    quote: item.text,
    sentences: sentencesOf(item)
      .filter((sentence) => sentence === item.anchor.sentence || !dropped.has(sentence))
      .sort((a, b) => a.position - b.position),
    instructions: REWORD[item.list],
    // An open question that became a statement would read as its own answer.
    accepts: (text) =>
      text.includes('?') === (item.list === 'followUps') &&
      !repeatsAssignment(text) &&
      keepsContext(text),
  }
}

/** What only the model finds is a suggestion, and never one that the finder has ruled on. */
function reading(
  sentences: Sentence[],
  ruledOn: ReadonlySet<Sentence>,
  idle: ReadonlySet<Sentence>
): Reading<MeetingBody> {
  return {
    kind: 'read',
    sentences,
    instructions: READ,
    lists: MOST_LINES,
    apply(body, written) {
      const taken = new Set(ruledOn)
      const suggestions = [...body.suggestions]
      for (const list of MEETING_LISTS) {
        for (const { text, sources, sentences: said } of written[list] ?? []) {
          if (said.some((sentence) => taken.has(sentence))) continue
          if (said.every((sentence) => idle.has(sentence))) continue
          for (const sentence of said) taken.add(sentence)
          suggestions.push({ id: `heard-${said[0]?.id}`, list, text, sources })
        }
      }
      return { ...body, suggestions }
    },
  }
}

export function passagesFor(
  { sure, doubtful, dropped, idle }: Findings,
  { sentences, lexicon }: Transcript
): Passage<MeetingBody>[] {
  const droppedSentences = new Set(dropped.map((turn) => turn.sentence))
  const ruledOn = new Set([...droppedSentences, ...[...sure, ...doubtful].flatMap(sentencesOf)])
  const idleSentences = new Set(idle.map((turn) => turn.sentence))
  const byList = MEETING_LISTS.flatMap((list) => sure.filter((item) => item.list === list))
  return [
    ...byList.map((item) => rewording(item, droppedSentences, lexicon)),
    ...windowsOf(sentences, WINDOW_WORDS).map((window) => reading(window, ruledOn, idleSentences)),
  ]
}
