import * as z from 'zod'
import { countSchema, idSchema } from '../fields'
import { noteSchema } from './note'
import { draftSchema, segmentSchema } from './segment'

/** What a reader already has. The server sends the rest, or everything if the revision is another. */
const resumePointSchema = z.object({
  revision: countSchema.default(0),
  after: z.int32().min(-1).default(-1),
  translationVersion: countSchema.default(0),
})
export type ResumePoint = z.infer<typeof resumePointSchema>

export const noteRequests = [
  resumePointSchema.extend({ kind: z.literal('follow'), noteId: idSchema }),
  z.object({ kind: z.literal('unfollow'), noteId: idSchema }),
  resumePointSchema.extend({
    kind: z.literal('view'),
    token: z.string().max(200),
    pass: z.string().max(200).optional(),
  }),
] as const

/** The part of a note that its viewers may see too. */
export const noteProgressSchema = noteSchema.pick({
  title: true,
  docType: true,
  sourceLang: true,
  targetLang: true,
  translate: true,
  state: true,
  audioMs: true,
  transcribedMs: true,
  transcription: true,
  waitingFor: true,
  rawCleared: true,
  revision: true,
  lastIndex: true,
  translationVersion: true,
  translationQuality: true,
})
export type NoteProgress = z.infer<typeof noteProgressSchema>

const aboutNote = z.object({ noteId: idSchema })

/** One of these answers every `follow` and `view`, and another comes at each change. */
const statusEvents = [
  aboutNote.extend({ kind: z.literal('recording') }),
  aboutNote.extend({
    kind: z.literal('paused'),
    cause: z.enum(['user', 'interruption', 'offline']),
  }),
  /** Only after `stopped` can more text follow. */
  aboutNote.extend({
    kind: z.literal('ended'),
    cause: z.enum(['stopped', 'unshared', 'deleted']),
  }),
] as const
export type LiveStatus = z.infer<(typeof statusEvents)[number]>

export const noteEvents = [
  /** New text, or a segment again with its late translation. An empty draft withdraws that draft. */
  z.object({
    kind: z.literal('segment'),
    revision: countSchema,
    segment: z.union([segmentSchema, draftSchema]),
  }),
  /** Comes after the final segments that it counts, so a reader may resume from it. */
  aboutNote.extend({ kind: z.literal('progress'), note: noteProgressSchema }),
  ...statusEvents,
  aboutNote.extend({ kind: z.literal('viewers'), count: countSchema }),
  /** Answers each live frame: the server holds the timeline up to here, and wants what follows. */
  aboutNote.extend({ kind: z.literal('heard'), position: countSchema }),
  /** With this pass, a page that was open at Stop can still reconnect for the last text. */
  z.object({ kind: z.literal('admitted'), pass: z.string() }),
] as const
export type NoteEvent = z.infer<(typeof noteEvents)[number]>

/** All that the laptop viewer reads, so that its page need not carry the other schemas. */
export const viewerEventSchema = z.discriminatedUnion('kind', [
  ...noteEvents,
  z.object({ kind: z.literal('refused'), code: z.enum(['share_not_found', 'share_full']) }),
])
export type ViewerEvent = z.infer<typeof viewerEventSchema>
