import type { Lang, Segment } from '@hearleaf/contracts'
import { segmentsOf } from '@/features/reading/utils/moments'
import type { Passage, Wording } from '@/features/reading/utils/passage'
import type { LineLook, Outline, OutlineLine, OutlineSection } from './outline'

/** A section on a card is still a row for each line, and each row draws its part of the card. */
export type CardPart = { isFirst: boolean; isLast: boolean }

type InSection = Passage & { section: OutlineSection; card?: CardPart }
export type LinePassage = InSection & { kind: 'line'; line: OutlineLine }
export type SectionPassage = InSection & {
  kind: 'heading' | 'subheading' | 'remark' | 'facts' | 'addLine' | 'addSection' | 'closing'
}
export type DocumentPassage = LinePassage | SectionPassage

type Setting = { lang: Lang; wording: Wording; isEditing: boolean; segments: readonly Segment[] }

const ROLES: Partial<Record<LineLook, Passage['role']>> = {
  summary: 'prose',
  action: 'task',
  step: 'step',
}
const ON_A_CARD: LineLook[] = ['summary', 'ingredient']
const MADE_BY_THE_APP: LineLook[] = ['suggestion', 'question']

/** Something that the app adds to a section. Without text, it is a control. */
function fixture(
  kind: SectionPassage['kind'],
  section: OutlineSection,
  { wording }: Setting,
  text = ''
): SectionPassage {
  const role = kind === 'heading' || kind === 'subheading' ? kind : 'remark'
  const key = `${kind} ${section.list}`
  const isAside = section.isAside || !text
  return { kind, key, role, text, lang: wording.lang, sources: [], section, isAside }
}

function headingOf(section: OutlineSection, setting: Setting): SectionPassage {
  const heading = fixture('heading', section, setting, section.heading)
  if (section.startIndex === undefined) return heading
  const [first] = segmentsOf(setting.segments, [section.startIndex])
  return { ...heading, key: section.list, lang: setting.lang, startMs: first?.startMs }
}

function linesOf(section: OutlineSection, setting: Setting): DocumentPassage[] {
  const { look, lines, isAside } = section
  const { lang, wording, segments } = setting
  return lines.flatMap((line, place) => {
    const passage: LinePassage = {
      kind: 'line',
      key: line.id,
      role: ROLES[look] ?? 'bullet',
      text: line.text,
      lang: look === 'question' ? wording.lang : lang,
      sources: line.sources,
      startMs: segmentsOf(segments, line.sources)[0]?.startMs,
      number: place + 1,
      done: line.done,
      isAside,
      section,
      line,
    }
    if (!line.group || line.group === lines[place - 1]?.group) return [passage]
    const subheading = {
      ...fixture('subheading', section, setting, line.group),
      key: `subheading ${line.id}`,
      lang: look === 'suggestion' ? wording.lang : lang,
    }
    return [subheading, passage]
  })
}

function forReading(section: OutlineSection, setting: Setting): DocumentPassage[] {
  const { look, lines, whenEmpty, closing } = section
  if (lines.length === 0 && !whenEmpty) return []
  if (look === 'title') return linesOf(section, setting)
  if (look === 'fact') {
    const text = setting.wording.format.facts(...lines.map((line) => line.text))
    return [fixture('facts', section, setting, text)]
  }
  return [
    headingOf(section, setting),
    ...(lines.length > 0
      ? linesOf(section, setting)
      : [fixture('remark', section, setting, whenEmpty)]),
    ...(closing ? [fixture('closing', section, setting)] : []),
  ]
}

function forEditing(section: OutlineSection, setting: Setting): DocumentPassage[] {
  if (MADE_BY_THE_APP.includes(section.look)) return forReading(section, setting)
  const isFull = section.look === 'title' && section.lines.length > 0
  return [
    headingOf(section, setting),
    ...linesOf(section, setting),
    ...(isFull ? [] : [fixture('addLine', section, setting)]),
  ]
}

export function toPassages(outline: Outline, setting: Setting): DocumentPassage[] {
  const passages = outline.sections.flatMap((section) => {
    const rows = setting.isEditing ? forEditing(section, setting) : forReading(section, setting)
    if (!ON_A_CARD.includes(section.look)) return rows
    return rows.map((row, place) => ({
      ...row,
      card: { isFirst: place === 0, isLast: place === rows.length - 1 },
    }))
  })
  if (!setting.isEditing || !outline.takesSections) return passages
  return [...passages, fixture('addSection', outline.sections[0]!, setting)]
}
