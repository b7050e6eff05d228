import model from 'wink-eng-lite-web-model'
import winkNLP, { type PartOfSpeech, type WinkMethods } from 'wink-nlp'

export type TaggedWord = { text: string; tag: PartOfSpeech; start: number }

// wink-nlp cannot be loaded more than about twenty times in one process, so there is one for all.
let nlp: WinkMethods | undefined

/** The words and marks of an English text, each with its Universal Dependencies part of speech. */
export function tagEnglish(text: string): TaggedWord[] {
  nlp ??= winkNLP(model, ['pos'])
  const tokens = nlp.readDoc(text).tokens()
  const tags = tokens.out(nlp.its.pos) as PartOfSpeech[]
  let end = 0
  return tokens.out().map((word, position) => {
    const start = Math.max(end, text.indexOf(word, end))
    end = start + word.length
    return { text: word, tag: tags[position] ?? 'X', start }
  })
}
