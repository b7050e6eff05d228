import * as z from 'zod'
import { countSchema, idSchema, timestampSchema, typedText } from '../fields'
import { langSchema } from '../languages'
import { LIMITS } from '../limits'
import { translationQualitySchema } from '../translation'

export const docTypeSchema = z.enum(['lecture', 'meeting', 'recipe', 'medical', 'general'])
export type DocType = z.infer<typeof docTypeSchema>

const noteStateSchema = z.enum(['recording', 'paused', 'interrupted', 'stopped'])
export type NoteState = z.infer<typeof noteStateSchema>

/** A moment that the listener tapped while recording. */
export const markSchema = z.object({
  kind: z.enum(['bookmark', 'decision', 'action']),
  atMs: countSchema,
})
export type Mark = z.infer<typeof markSchema>

export const consentSchema = z.object({ agreedAt: timestampSchema, text: typedText(2000).min(1) })
export type Consent = z.infer<typeof consentSchema>

/** `PUT /notes/:id`. A field that is left out keeps its value. An empty title means unnamed. */
export const noteInputSchema = z.object({
  title: typedText(LIMITS.titleCodePoints),
  docType: docTypeSchema,
  sourceLang: langSchema,
  targetLang: langSchema,
  /** Only `POST /notes/:id/stop` stops a note, and nothing starts it again. */
  state: noteStateSchema.optional(),
  /** Whether the note is kept translated into `targetLang`. By default, if it begins with two languages. */
  translate: z.boolean().optional(),
  marks: z.array(markSchema).max(2000).optional(),
  consent: consentSchema.optional(),
  /** When and where recording began. Together they settle spoken dates such as "tomorrow". */
  createdAt: timestampSchema.optional(),
  timeZone: z.string().max(64).optional(),
})
export type NoteInput = z.infer<typeof noteInputSchema>

/** `PATCH /notes/:id` changes only the fields that it names. */
export const noteChangesSchema = noteInputSchema.partial()

export const noteSchema = z.object({
  id: idSchema,
  userId: idSchema,
  title: z.string(),
  docType: docTypeSchema,
  sourceLang: langSchema,
  targetLang: langSchema,
  state: noteStateSchema,
  translate: z.boolean(),
  marks: z.array(markSchema),
  consent: consentSchema.nullable(),
  timeZone: z.string().nullable(),
  audioUrl: z.string().nullable(),
  durationSec: countSchema,
  /** How much audio the server holds, from the start and without a hole. */
  audioMs: countSchema,
  /** The cursor: audio before it has its final text, or was cleared. */
  transcribedMs: countSchema,
  transcription: z.enum(['pending', 'done', 'out_of_minutes', 'failed']),
  /** Why a pending transcription is not moving. `queue` means that live text has fallen behind. */
  waitingFor: z.enum(['audio', 'engine', 'queue']).nullable(),
  rawCleared: z.boolean(),
  /** Rises at Clear and "Transcribe again". Text of an older revision is void. */
  revision: countSchema,
  /** The index of the last final segment, or -1. */
  lastIndex: z.int32(),
  /** Each rises when the formatted document, or a translation, changes. */
  documentVersion: countSchema,
  translationVersion: countSchema,
  /** Who made the segments' `translated` texts. Null while there are none. */
  translationQuality: translationQualitySchema.nullable(),
  /** Rises with every change that `GET /sync` reports, so it tells which of two copies is newer. */
  version: z.int().min(0),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
})
export type Note = z.infer<typeof noteSchema>

export const stopSchema = z.object({ chunkCount: countSchema })

/** `id` makes a repeated request harmless. `atMs` defaults to all the audio received. */
export const clearSchema = z.object({ id: idSchema.optional(), atMs: countSchema.optional() })
export type ClearRequest = z.infer<typeof clearSchema>

/** `POST /notes/:id/transcribe`. `rest` also retries a failed note. `id` makes a repeat harmless. */
export const transcribeSchema = z.object({
  id: idSchema.optional(),
  scope: z.enum(['again', 'rest']),
  sourceLang: langSchema.optional(),
})
export type TranscribeRequest = z.infer<typeof transcribeSchema>

/** `GET /notes/:id/transcribe/cost`: the listen minutes that each scope would spend. */
export const transcribeCostSchema = z.object({ again: countSchema, rest: countSchema })
export type TranscribeCost = z.infer<typeof transcribeCostSchema>

export const startedMinutes = (ms: number): number => Math.ceil(ms / 60_000)
