import {
  type DocumentBody,
  type Lang,
  listTexts,
  type NoteTranslation,
  type RecipeScale,
  scaleRecipe,
  translatedBody,
} from '@hearleaf/contracts'
import { type DocumentPassage, toPassages } from '@/features/documents/utils/document-passages'
import type { Outline } from '@/features/documents/utils/outline'
import {
  generalOutline,
  lectureOutline,
  medicalOutline,
} from '@/features/documents/utils/plain-outlines'
import { minutesOutline } from '@/features/minutes/utils/minutes-outline'
import type { Transcript } from '@/features/notes/hooks/useTranscript'
import { recipeOutline } from '@/features/recipe/utils/recipe-outline'
import type { Wording } from './passage'
import {
  cleanPassages,
  type ParagraphPassage,
  segmentPassage,
  type SegmentPassage,
  translatedSegment,
} from './spoken-passages'

/** Without a document, `notes` are the clean notes. */
export type View = { text: 'transcript' | 'notes'; isTranslated: boolean }

export type PagePassage = SegmentPassage | ParagraphPassage | DocumentPassage

/** All that a page of a note is written from. */
export type PageSource = {
  view: View
  lang: Lang
  transcript: Transcript
  body: DocumentBody | null
  translation: Pick<NoteTranslation, 'lang' | 'document'> | null
  scale: RecipeScale | null
  isEditing: boolean
}

export function outlineOf(body: DocumentBody, wording: Wording): Outline {
  switch (body.kind) {
    case 'lecture':
      return lectureOutline(body, wording)
    case 'general':
      return generalOutline(body, wording)
    case 'medical':
      return medicalOutline(body, wording)
    case 'meeting':
      return minutesOutline(body, wording)
    case 'recipe':
      return recipeOutline(body, wording)
  }
}

/** Whether the page is in the order of speech, as a document is not. */
export const isTimeline = ({ view, body }: PageSource): boolean =>
  view.text === 'transcript' || !body

export const languageOf = ({ view, lang, translation }: PageSource): Lang =>
  view.isTranslated && translation ? translation.lang : lang

/** The lines whose own words have no translation. A deadline or a group's name may lack one. */
function untranslatedIds(body: DocumentBody, texts: NoteTranslation['document']): Set<unknown> {
  const translated = new Set(texts.filter(({ text }) => text).map(({ original }) => original))
  const missing = listTexts(body).filter(
    ({ field, text }) => field !== 'due' && field !== 'group' && !translated.has(text)
  )
  return new Set(missing.map(({ id, field }) => id ?? field))
}

function writeDocument(
  source: PageSource,
  body: DocumentBody,
  wording: Wording
): DocumentPassage[] {
  const { view, scale, isEditing, transcript } = source

  function scaled(shown: DocumentBody, lang: Lang): DocumentBody {
    if (!scale || isEditing || shown.kind !== 'recipe' || body.kind !== 'recipe') return shown
    const original = shown === body ? undefined : { body, lang: source.lang }
    return scaleRecipe({ body: shown, lang }, scale, original)
  }

  function write(shown: DocumentBody, lang: Lang): DocumentPassage[] {
    const outline = outlineOf(scaled(shown, lang), wording)
    return toPassages(outline, { lang, wording, isEditing, segments: transcript.segments })
  }

  const originals = write(body, source.lang)
  if (!view.isTranslated) return originals

  const translation = source.translation ?? { lang: source.lang, document: [] }
  const originalOf = new Map(originals.map((passage) => [passage.key, passage]))
  const missing = untranslatedIds(body, translation.document)
  return write(translatedBody(body, translation.document), translation.lang).map((passage) => {
    const original = originalOf.get(passage.key)
    if (!original) return passage
    if (missing.has(passage.key)) return { ...original, isUntranslated: true }
    return original.text === passage.text ? passage : { ...passage, original: original.text }
  })
}

export function writePage(source: PageSource, wording: Wording): PagePassage[] {
  const { view, lang, transcript, body, translation } = source
  if (view.text === 'notes') {
    if (body) return writeDocument(source, body, wording)
    return cleanPassages(transcript.segments, lang, wording)
  }
  const spoken = transcript.lines.map((line) => segmentPassage(line, lang, wording))
  if (!view.isTranslated) return spoken
  return spoken.map((passage) => translatedSegment(passage, translation?.lang ?? null))
}
