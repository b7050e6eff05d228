import type { Assignment, Line, RecipeFact } from '@hearleaf/contracts'

export type LineLook =
  | 'title'
  | 'summary'
  | 'point'
  | 'decision'
  | 'action'
  | 'followUp'
  | 'suggestion'
  | 'fact'
  | 'ingredient'
  | 'step'
  | 'question'

export type OutlineLine = Pick<Line, 'id' | 'text' | 'sources'> &
  Assignment & {
    /** Where `text` is put together from parts: the term or amount in front, and the main words. */
    lead?: string
    words?: string
    /** The subheading that it stands under. */
    group?: string
    done?: boolean
    fact?: RecipeFact['kind']
    /** The stored lines that dismissing it removes, where it stands for several. */
    ids?: string[]
  }

export type OutlineSection = {
  /** The list of the body that its lines are in. */
  list: string
  look: LineLook
  heading: string
  /** Set for a lecture's section, whose heading is part of the document. */
  startIndex?: number
  lines: readonly OutlineLine[]
  /** Without this, a section that has no lines is left out. */
  whenEmpty?: string
  isAside?: boolean
  /** The button that follows it. */
  closing?: 'copyMinutes' | 'cook'
}

/** A document of any type, as sections of lines in reading order. */
export type Outline = { sections: OutlineSection[]; takesSections?: boolean }
