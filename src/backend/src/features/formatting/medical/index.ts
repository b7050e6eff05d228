import { joinSentences, type Lang, type Line, type MedicalBody, sizeOf } from '@hearleaf/contracts'
import type { DocumentType, Reading } from '../document-type'
import { isQuestion, type Sentence, sourcesOf, type Transcript, windowsOf } from '../transcript'
import type { MedicalCues } from './cues'
import { toExchanges } from './exchanges'
import { de } from './languages/de'
import { en } from './languages/en'
import { es } from './languages/es'
import { fr } from './languages/fr'

const CUES: Partial<Record<Lang, MedicalCues>> = { de, en, es, fr }
const LISTS = ['complaint', 'history', 'plan', 'questions'] as const
const LINE_WORDS = 45

const emptyDraft = (): MedicalBody => ({
  kind: 'medical',
  complaint: [],
  history: [],
  plan: [],
  questions: [],
})

function toLine(sentences: Sentence[], lang: Lang): Line {
  const texts = sentences.map((sentence) => sentence.text)
  return {
    id: `line-${sentences[0]?.id}`,
    sources: sourcesOf(sentences),
    text: joinSentences(texts, lang),
  }
}

/** An answer means nothing without its question, so the first line holds both. */
function toLines(asked: Sentence[], said: Sentence[], lang: Lang): Line[] {
  const questions = windowsOf(asked, 3 * LINE_WORDS)
  const [answer = [], ...rest] = windowsOf(said, LINE_WORDS)
  // A short "Yeah" may only show that someone is listening, with the real answer still to come.
  const sequel = sizeOf(answer) < 5 ? (rest.shift() ?? []) : []
  const exchange = [...(questions.pop() ?? []), ...answer, ...sequel]
  return [...questions, exchange, ...rest]
    .filter((line) => line.length > 0)
    .map((line) => toLine(line, lang))
}

/** Where advice begins, from `from` on. It keeps an "if" that the recogniser cut off from it. */
function planStart(said: Sentence[], from: number, cues: MedicalCues): number {
  const at = said.findIndex(({ text }, position) => position >= from && cues.plan.test(text))
  if (at < 0) return said.length
  return at > from && cues.condition.test(said[at - 1]?.text ?? '') ? at - 1 : at
}

/** Sorts what was said into the draft's lists. It leaves out only courtesies and formalities. */
function sortExchanges(transcript: Transcript, cues: MedicalCues): MedicalBody {
  const { lang, lexicon } = transcript
  const draft = emptyDraft()
  const isClinical = ({ text }: Sentence): boolean => cues.plan.test(text) || cues.reason.test(text)
  const isMatter = (sentence: Sentence): boolean =>
    !cues.formality.test(sentence.text) || isClinical(sentence)

  let isPlanning = false
  for (const exchange of toExchanges(transcript, cues)) {
    const asked = exchange.asked.filter(isMatter)
    const said = exchange.said.filter(isMatter)
    // The answer to a formality goes with it, or it would seem to answer the question before.
    const answersFormality = asked.at(-1) !== exchange.asked.at(-1)
    if (answersFormality && said[0] && said[0].size < 7 && !isClinical(said[0])) said.shift()

    // The answer itself stays with its question, whatever it sounds like.
    const told = said.slice(0, planStart(said, asked.length === 0 ? 0 : 1, cues))
    const isPatientAsking = asked.some(({ text }) => cues.patientQuestion.test(text))
    const givesReason =
      [...asked, ...told].some(({ text }) => cues.reason.test(text)) &&
      told.some(({ text }) => lexicon.contentStems(text).length > 0)
    const checksPlan: boolean = isPlanning && asked.some(({ text }) => cues.plan.test(text))

    let list = draft.history
    if (isPatientAsking) list = draft.questions
    else if (checksPlan) list = draft.plan
    else if (givesReason && draft.complaint.length === 0) list = draft.complaint
    list.push(...toLines(asked, told, lang))
    draft.plan.push(...toLines([], said.slice(told.length), lang))
    isPlanning = told.length < said.length || checksPlan || (isPlanning && isPatientAsking)
  }
  return draft
}

/** In a language without cues the model does the sorting. The draft still quotes the speakers. */
function sortingPassage(sentences: Sentence[], transcript: Transcript): Reading<MedicalBody> {
  const withQuestion = (said: Sentence[]): Sentence[] => {
    const before = transcript.sentences[(said[0]?.position ?? 0) - 1]
    return before && isQuestion(before.text) ? [before, ...said] : said
  }
  return {
    kind: 'read',
    sentences,
    instructions: `This is part of a medical appointment. Copy out the sentences that give the reason
for the visit (complaint), symptoms and background (history), the clinician's assessment and advice
(plan), and what the patient asked (questions).`,
    lists: { complaint: 2, history: 8, plan: 6, questions: 3 },
    apply(body, written) {
      const draft = { ...body }
      for (const list of LISTS) {
        for (const { sentences: said } of written[list] ?? []) {
          const line = toLine(withQuestion(said), transcript.lang)
          const isListed = LISTS.some((other) => draft[other].some(({ id }) => id === line.id))
          if (!isListed) draft[list] = [...draft[list], line]
        }
      }
      return draft
    },
  }
}

/** Every line is a quote. No model rewords it, since a check of words cannot prove a clinical meaning. */
export const medical: DocumentType<MedicalBody> = {
  languages: Object.keys(CUES) as Lang[],

  find(transcript) {
    const cues = CUES[transcript.lang]
    if (cues) return { body: sortExchanges(transcript, cues), passages: [] }
    const windows = windowsOf(transcript.sentences, 200)
    return {
      body: emptyDraft(),
      passages: windows.map((window) => sortingPassage(window, transcript)),
    }
  },

  refusalOf: (body) =>
    LISTS.every((list) => body[list].length === 0) ? 'not_enough_speech' : undefined,
}
