import type { Talk } from '../../lecture/talk'
import type { Word } from '../../lecture/words'
import type { Sentence } from '../../transcript'

/** A noun phrase, such as "the winter timetable". */
export type Thing = {
  article?: string
  name: string
  stems: string[]
  sentence: Sentence
  /** How many words of its sentence come before it. */
  place: number
}

const MOST_WORDS = 4
const TIME = /^(?:to(?:day|night|morrow)|(?!holi|birth)\w+days?|next|last|first)$/i

const isContent = (word?: Word): word is Word => word?.kind === 'topical' || word?.kind === 'vague'

/** Nouns with the adjectives before them. After an article, any word is one or the other. */
function englishName(words: Word[], text: string, hasArticle: boolean): Word[] {
  const fits = (word: Word, place: number): boolean => {
    const previous = words[place - 1]
    const gap = previous && text.slice(previous.end, word.start)
    if (gap === '-') return true
    if (!isContent(word) || TIME.test(word.text)) return false
    if (!previous && hasArticle) return true
    const canName = word.role === 'noun' || word.role === 'modifier' || word.text.endsWith("'s")
    return canName && (!previous || (gap === ' ' && !/[^s]s$/.test(previous.text)))
  }
  const misfit = words.findIndex((word, place) => !fits(word, place))
  const run = misfit < 0 ? words : words.slice(0, misfit)
  const isHead = (word: Word): boolean =>
    word.role === 'noun' ||
    (hasArticle && (word.role !== 'modifier' || text[word.start - 1] === '-'))
  return run.slice(0, run.findLastIndex(isHead) + 1)
}

function nameAt(words: Word[], place: number, { text }: Sentence, { cues }: Talk): Word[] {
  const ahead = words.slice(place, place + MOST_WORDS)
  const hasArticle = words[place - 1]?.kind === 'article'
  if (cues.nouns === 'tagged') return englishName(ahead, text, hasArticle)
  const [noun, link, complement] = ahead
  if (!isContent(noun) || noun.role !== 'noun') return []
  const goesOn = cues.nouns === 'afterArticle' && link?.kind === 'link' && isContent(complement)
  return goesOn ? [noun, link, complement] : [noun]
}

export function thingsIn(sentence: Sentence, talk: Talk): Thing[] {
  const words = talk.words[sentence.position] ?? []
  const things: Thing[] = []
  for (let place = 0; place < words.length;) {
    const own = nameAt(words, place, sentence, talk)
    if (own.length > 0) {
      const previous = words[place - 1]
      const name = sentence.text.slice(own[0]?.start, own.at(-1)?.end).replace(/['’]s$/, '')
      const article = previous?.kind === 'article' ? previous.text.toLowerCase() : undefined
      things.push({ article, name, stems: talk.lexicon.contentStems(name), sentence, place })
    }
    place += Math.max(1, own.length)
  }
  return things
}
