import { clockTime } from '@hearleaf/contracts'
import type { Passage } from '@/features/reading/utils/passage'

export type Manuscript = {
  title: string
  /** The type, date and length. */
  byline: string
  /** Warnings that must go wherever the text goes. */
  notices: readonly string[]
  passages: readonly Passage[]
}

/** How a format writes each kind of passage, and any words at all. */
type Markup = Record<
  Passage['role'] | 'title' | 'notice',
  (text: string, of?: Passage) => string
> & {
  words(text: string): string
}

const LISTED: Passage['role'][] = ['bullet', 'step', 'task']

export const onOneLine = (text: string): string =>
  text.replace(/\s*[\r\n\u2028\u2029]\s*/g, ' ').trim()

const asItIs = (text: string): string => text

const PLAIN: Markup = {
  words: onOneLine,
  title: asItIs,
  notice: asItIs,
  heading: asItIs,
  subheading: asItIs,
  prose: asItIs,
  remark: asItIs,
  speech: (text, of) => `[${clockTime(of?.startMs ?? 0)}] ${text}`,
  bullet: (text) => `• ${text}`,
  step: (text, of) => `${of?.number}. ${text}`,
  task: (text, of) => `${of?.done ? '☑' : '☐'} ${text}`,
}

const escapeMarkdown = (text: string): string =>
  onOneLine(text)
    .replace(/[\\`*_[\]<>&#|~$]/g, '\\$&')
    .replace(/^[-+=]|(?<=^\d+)[.)]/, '\\$&')

const MARKDOWN: Markup = {
  ...PLAIN,
  words: escapeMarkdown,
  title: (text) => `# ${text}`,
  notice: (text) => `> **${text}**`,
  heading: (text) => `## ${text.replace(/^(\d+)\\/, '$1')}`,
  subheading: (text) => `### ${text}`,
  speech: (text, of) => `**${clockTime(of?.startMs ?? 0)}** ${text}`,
  bullet: (text) => `- ${text}`,
  task: (text, of) => `- [${of?.done ? 'x' : ' '}] ${text}`,
}

/** A heading stays with what follows it, and a list's items with each other. */
const staysWith = (before: Passage, next: Passage): boolean =>
  before.role === next.role
    ? LISTED.includes(next.role)
    : before.role === 'heading' || before.role === 'subheading'

function write({ title, byline, notices, passages }: Manuscript, markup: Markup): string {
  const { words } = markup
  const blocks = [
    [markup.title(words(title)), words(byline)],
    ...notices.map((notice) => [markup.notice(words(notice))]),
  ]
  const written = passages.filter(({ isAside }) => !isAside)
  for (const [place, passage] of written.entries()) {
    const before = written[place - 1]
    const line = markup[passage.role](words(passage.text), passage)
    if (before && staysWith(before, passage)) blocks.at(-1)!.push(line)
    else blocks.push([line])
  }
  return blocks.map((lines) => lines.join('\n')).join('\n\n')
}

/** Reads well as it is, in mail and chat. */
export const toPlainText = (manuscript: Manuscript): string => write(manuscript, PLAIN)

export const toMarkdown = (manuscript: Manuscript): string => `${write(manuscript, MARKDOWN)}\n`
