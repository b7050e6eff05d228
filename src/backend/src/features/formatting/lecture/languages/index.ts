import type { Lang } from '@hearleaf/contracts'
import { cuePattern, cueSource, type PhrasePlace } from '../../text/phrases'
import type { CuePhrases, LectureLanguage } from '../cues'
import { de } from './de'
import { en } from './en'
import { es } from './es'
import { fr } from './fr'
import { it } from './it'
import { ja } from './ja'
import { pt } from './pt'
import { ru } from './ru'
import { zh } from './zh'

const LANGUAGES: Partial<Record<Lang, LectureLanguage>> = {
  de,
  en,
  es,
  fr,
  it,
  ja,
  pt,
  ru,
  'zh-Hans': zh,
  'zh-Hant': zh,
}

type Cue = keyof CuePhrases

const UNSPACED_EDGES = {
  anywhere: ['', ''],
  start: ['^', ''],
  end: ['', '[。！？]?$'],
  whole: ['^', '$'],
}

/** One language's cues as patterns. A cue that the language lacks matches nothing. */
export class Cues {
  private static readonly compiled = new Map<Lang, Cues>()
  private readonly language: LectureLanguage
  private readonly patterns: { [cue in Cue]?: { [place in PhrasePlace]?: RegExp } } = {}

  private constructor(lang: Lang) {
    this.language = LANGUAGES[lang] ?? {}
  }

  static of(lang: Lang): Cues {
    const cues = Cues.compiled.get(lang) ?? new Cues(lang)
    Cues.compiled.set(lang, cues)
    return cues
  }

  get nouns(): LectureLanguage['nouns'] {
    return this.language.nouns
  }

  get inflects(): boolean {
    return this.language.inflects ?? false
  }

  get closingHeading(): string | undefined {
    return this.language.closingHeading
  }

  get overview(): string {
    return this.language.overview ?? '%.'
  }

  pattern(cue: Cue, place: PhrasePlace = 'anywhere'): RegExp {
    const byPlace = (this.patterns[cue] ??= {})
    return (byPlace[place] ??= this.compile(this.language[cue] ?? '(?!)', place))
  }

  has(cue: Cue, text: string, place?: PhrasePlace): boolean {
    return this.pattern(cue, place).test(text)
  }

  count(cue: Cue, text: string): number {
    return text.split(this.pattern(cue)).length - 1
  }

  /** Where the text after a cue begins, or -1. */
  endOf(cue: Cue, text: string, place?: PhrasePlace): number {
    const match = this.pattern(cue, place).exec(text)
    return match ? match.index + match[0].length : -1
  }

  /** The first place from `from` on where a cue is said. */
  find(cue: Cue, text: string, from = 0): { start: number; end: number } | undefined {
    const match = this.pattern(cue).exec(text.slice(from))
    if (!match) return
    return { start: from + match.index, end: from + match.index + match[0].length }
  }

  /** Where a sentence's own matter begins, from `start` on. */
  afterLeadIns(text: string, start = 0): number {
    const length = this.endOf('leadIn', text.slice(start), 'start')
    if (length <= 0) return start + (/^[\s,，、:]*/.exec(text.slice(start))?.[0].length ?? 0)
    return this.afterLeadIns(text, start + length)
  }

  /** Where the text goes on after a cue that opens it, lead-ins aside. */
  after(cue: Cue, text: string, from = 0): number | undefined {
    const start = this.afterLeadIns(text, from)
    const length = this.endOf(cue, text.slice(start), 'start')
    return length < 0 ? undefined : start + length
  }

  /** Whether a sentence begins with a cue, with or without its lead-ins. */
  opens(cue: Cue, text: string): boolean {
    return this.has(cue, text, 'start') || this.after(cue, text) !== undefined
  }

  private compile(phrases: string, place: PhrasePlace): RegExp {
    if (!this.language.unspaced) return cuePattern(phrases, place)
    const [before, after] = UNSPACED_EDGES[place]
    return new RegExp(`${before}(?:${cueSource(phrases)})${after}`, 'u')
  }
}
