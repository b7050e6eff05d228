import { type DocumentBody, mapTexts } from './documents'
import type { NoteTranslation } from './translation'

/** The document in its target language, amounts included. A text without a translation stays as it is. */
export function translatedBody<Body extends DocumentBody>(
  body: Body,
  document: NoteTranslation['document']
): Body {
  const texts = new Map(document.map(({ original, text }) => [original, text]))
  const lookUp = (original: string): string => texts.get(original) ?? original
  const translated = mapTexts(body, ({ text }) => lookUp(text))
  if (translated.kind !== 'recipe') return translated
  const ingredients = translated.ingredients.map((line) =>
    line.qty ? { ...line, qty: lookUp(line.qty) } : line
  )
  return { ...translated, ingredients }
}
