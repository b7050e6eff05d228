import type { Habits } from './habits'
import { COMMA, FINAL_MARK, phraseAt, startsUpper, type Token } from './tokens'

const LONGEST_STUTTER = 4

function isHesitation(token: Token, previous: Token | undefined, habits: Habits): boolean {
  if (!habits.hesitations.has(token.word)) return false
  const isAcronym = startsUpper(token.text) && startsUpper(token.text.slice(1))
  const isUnit = /\d$/.test(previous?.text ?? '') && /^(um|Ah)\b/.test(token.text)
  return !isAcronym && !isUnit
}

/** How many tokens from `position` are a filler. */
function fillerAt(tokens: Token[], position: number, habits: Habits): number {
  const token = tokens[position]
  const previous = tokens[position - 1]
  if (token && isHesitation(token, previous, habits)) return 1
  if (previous && !COMMA.test(previous.text)) return 0
  const length = phraseAt(tokens, position, habits.asides)
  const isFenced = length > 0 && COMMA.test(tokens[position + length - 1]?.text ?? '')
  // Before a figure, "like" means "about".
  const hedgesFigure = /^\d/.test(tokens[position + length]?.text ?? '')
  return isFenced && !hedgesFigure ? length : 0
}

const isSmall = ({ word }: Token, habits: Habits): boolean =>
  habits.danglers.has(word) || habits.smallWords.has(word)

/** Whether the comma before a filler would be there without it, as in "No, um, two" or a list. */
function isOwnComma(kept: Token[], following: Token[], habits: Habits): boolean {
  const [before, earlier] = kept.slice(-2).reverse()
  const [after, later] = following
  if (!before || !after || !after.spaced) return true
  if (/\d,$/.test(before.text) || habits.interjections.has(before.word)) return true
  if (isSmall(before, habits)) return false
  if (habits.clauseOpeners.has(after.word)) return true
  if (isSmall(after, habits)) return false
  const hasMoreCommas = [earlier, ...following].some((token) => COMMA.test(token?.text ?? ''))
  return hasMoreCommas || habits.danglers.has(later?.word ?? '')
}

function withoutFillers(tokens: Token[], habits: Habits): Token[] {
  const kept: Token[] = []
  for (let position = 0; position < tokens.length;) {
    const length = fillerAt(tokens, position, habits)
    position += Math.max(1, length)
    const token = tokens[position - 1]
    if (token && length === 0) kept.push(token)
    const before = kept[kept.length - 1]
    if (!token || !before || length === 0) continue

    const following = tokens.slice(position, position + 3)
    const onlyFenced = COMMA.test(token.text) && !isOwnComma(kept, following, habits)
    if (onlyFenced || following.length === 0) {
      const text = before.text.replace(COMMA, '') + (FINAL_MARK.exec(token.text)?.[0] ?? '')
      kept[kept.length - 1] = { ...before, text }
    }
  }
  return kept
}

function isRepeatedWord(first: Token, previous: Token | undefined, habits: Habits): boolean {
  if (habits.doubles.has(first.word)) return false
  // "Try it, it works" and "log in in the morning" are sound, so these count at a clause's start only.
  const opensClause = !previous || habits.danglers.has(previous.word) || COMMA.test(previous.text)
  return habits.danglers.has(first.word) || opensClause
}

/** How many tokens from `position` are said again straight after. */
function stutterAt(tokens: Token[], position: number, habits: Habits): number {
  const first = tokens[position]
  const second = tokens[position + 1]
  if (!first || !second) return 0
  if (/^\D+-$/.test(first.text) && second.text.startsWith(first.text.slice(0, -1))) return 1

  for (let length = 1; length <= LONGEST_STUTTER; length++) {
    const last = tokens[position + length - 1]
    const again = tokens[position + length]
    if (!last || !again || !isSmall(last, habits)) return 0
    if (again.word !== first.word) continue
    // A capital inside a sentence is a name or a symbol, as in "vitamin A a day".
    const hasCapital = startsUpper(again.text) || (position > 0 && startsUpper(first.text))
    if (hasCapital && !habits.capitals.has(first.word)) return 0
    const phrase = tokens.slice(position, position + length)
    if (phrase.some((token, at) => token.word !== tokens[position + length + at]?.word)) continue
    if (length > 1 || isRepeatedWord(first, tokens[position - 1], habits)) return length
  }
  return 0
}

/** Drops one sentence's fillers and stutters. Repeats that carry meaning ("no, no", "very very") stay. */
export function withoutDisfluencies(sentence: Token[], habits: Habits): Token[] {
  const tokens = withoutFillers(sentence, habits)
  let resumeAt = 0
  return tokens.filter((_, position) => {
    if (position >= resumeAt) resumeAt = position + stutterAt(tokens, position, habits)
    return position >= resumeAt
  })
}
