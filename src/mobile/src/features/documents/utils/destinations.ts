import type { LineLook, Outline, OutlineSection } from './outline'

const HOLD_ANY_WORDS: LineLook[] = ['point', 'decision', 'action', 'followUp', 'ingredient', 'step']

/** Where words from a segment can go. Of a lecture's sections, that is the one they were said in. */
export function destinationsFor({ sections }: Outline, segmentIndex = 0): OutlineSection[] {
  const topics = sections.filter(({ startIndex }) => startIndex !== undefined)
  const begun = topics.filter(({ startIndex = 0 }) => startIndex <= segmentIndex)
  const [topic = topics[0]] = begun.sort((a, b) => b.startIndex! - a.startIndex!)
  return sections.filter((section) =>
    topics.includes(section)
      ? section === topic
      : HOLD_ANY_WORDS.includes(section.look) && section.list !== 'terms'
  )
}
