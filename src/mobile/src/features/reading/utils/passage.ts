import type { Lang } from '@hearleaf/contracts'
import type { TFunction } from 'i18next'
import type { Format } from '@/i18n/format'

/** One row of an open note. The list, search, read-aloud and export all work from these. */
export type Passage = {
  key: string
  /** What it is in a written copy. `speech` goes with its time, and a `remark` is the app's own. */
  role: 'heading' | 'subheading' | 'speech' | 'prose' | 'bullet' | 'step' | 'task' | 'remark'
  /** All its words, as they are copied and spoken. */
  text: string
  lang: Lang
  /** The indexes of the segments that it rests on. */
  sources: readonly number[]
  startMs?: number
  endMs?: number
  /** A step's number, and whether a task is ticked. */
  number?: number
  done?: boolean
  /** It shows on screen, but is neither copied nor read aloud. */
  isAside?: boolean
  /** On a translated page, a passage has either its original or no translation. */
  original?: string
  isUntranslated?: boolean
}

/** The language of what the app adds to a note, such as headings and dates. */
export type Wording = { t: TFunction; lang: Lang; format: Format }
