import { capitalise } from '@hearleaf/contracts'
import type { Direction } from '../../translation-engine'
import { COOKING_VERBS } from './cooking-verbs'
import { EVERYDAY_NOUNS, PHRASES } from './everyday'
import { KITCHEN_NOTES, KITCHEN_NOUNS } from './kitchen'
import { type Entry, keyOf, readTable } from './read-table'

const SPANISH_OPENINGS: Record<string, string> = { '?': '¿', '!': '¡' }

/** Its start or its end will do, since words are inflected and compounded. */
const mentions = (text: string, word: string): boolean =>
  [word.slice(0, 6), word.slice(-4)].some((part) => keyOf(text).includes(keyOf(part)))

/** Words and phrases that the compact models get wrong, for one direction and topic. */
export class Glossary {
  private readonly phrases: Map<string, string>
  private readonly nouns: Map<string, string>
  private readonly plurals: Map<string, string>
  private readonly verbs: Map<string, string>
  private readonly hints: Map<string, string>
  private readonly hinted: RegExp

  constructor(
    private readonly direction: Direction,
    private readonly isRecipe: boolean
  ) {
    const nouns = KITCHEN_NOUNS + EVERYDAY_NOUNS
    const isPlain = (entry: Entry): boolean => !entry.isAmbiguous
    this.phrases = readTable(PHRASES + (isRecipe ? KITCHEN_NOTES : ''), direction, ['singular'])
    // In a chat, people leave the accents out.
    for (const [phrase, translation] of [...this.phrases]) {
      this.phrases.set(phrase.normalize('NFD').replace(/\p{M}/gu, ''), translation)
    }
    this.nouns = readTable(nouns, direction, ['singular', 'plural'])
    this.plurals = readTable(nouns, direction, ['plural'])
    this.verbs = readTable(COOKING_VERBS, direction, ['singular'])
    this.hints = new Map([
      ...readTable(COOKING_VERBS, direction, ['singular'], isPlain),
      ...readTable(nouns, direction, ['singular', 'plural'], isPlain),
      ...readTable(isRecipe ? KITCHEN_NOUNS : '', direction, ['singular', 'plural']),
    ])
    const longestFirst = [...this.hints.keys()].sort((a, b) => b.length - a.length)
    const anyHint = longestFirst.join('|').replaceAll("'", "['’]")
    this.hinted = new RegExp(`(?<![\\p{L}-])(?:${anyHint})(?![\\p{L}-])`, 'giu')
  }

  /** The translation of a text that is one phrase or one noun. */
  lookUp(text: string): string | undefined {
    const [, words = '', mark = ''] = /^[¿¡]?(.{1,40}?) ?([,.!?…]*)$/.exec(text) ?? []
    const found = this.phrases.get(keyOf(words)) ?? this.nouns.get(keyOf(words))
    const opening = (this.direction.to === 'es' && SPANISH_OPENINGS[mark]) || ''
    return found && opening + this.inCaseOf(words, found) + mark
  }

  verb(words: string): string | undefined {
    return this.verbs.get(keyOf(words))
  }

  /** "Yes, we can, thank you." has three parts. The model tends to drop the first and the last. */
  splitOffPhrases(sentence: string): string[] {
    const parts = sentence.split(/(?<=,) /)
    const isPhrase = (part = ''): boolean =>
      parts.length > 1 && this.phrases.has(keyOf(part).replace(/^[¿¡]| ?[,.!?…]+$/g, ''))
    const opening = isPhrase(parts[0]) ? parts.splice(0, 1) : []
    const closing = isPhrase(parts.at(-1)) ? parts.splice(-1) : []
    return [...opening, parts.join(' '), ...closing]
  }

  /**
   * Puts the translations of known words into a sentence. The model builds its sentence around
   * them, where it would otherwise guess: left alone, it turns "cacahuetes" into "chocolate".
   * Words that an `earlier` translation got right are left out.
   */
  withHints(sentence: string, names: readonly string[], earlier = ''): string {
    return sentence.replace(this.hinted, (word, position: number) => {
      const isCounted = /(?:[2-9]|\d\d) $/.test(sentence.slice(0, position))
      const hint = (isCounted && this.plurals.get(keyOf(word))) || this.hints.get(keyOf(word))
      const isFirst = position <= 1
      const looksLikeName = !isFirst && this.direction.from !== 'de' && /^\p{Lu}/u.test(word)
      if (!hint || looksLikeName || names.includes(word) || mentions(earlier, hint)) return word
      return isFirst ? this.inCaseOf(word, hint) : hint
    })
  }

  /** In a German recipe, a capital only marks a noun. */
  private inCaseOf(original: string, translation: string): string {
    const { from, to } = this.direction
    const hasCapital =
      /^\p{Lu}/u.test(original) &&
      !(from === 'de' && this.isRecipe && this.nouns.has(keyOf(original)))
    return hasCapital ? capitalise(translation, to) : translation
  }
}
