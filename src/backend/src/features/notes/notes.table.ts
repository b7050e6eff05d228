import type {
  Consent,
  DocType,
  Lang,
  Mark,
  NoteState,
  TranslationQuality,
} from '@hearleaf/contracts'
import { type NotNull, sql } from 'drizzle-orm'
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgSequence,
  pgTable,
  type PgUUIDBuilderInitial,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core'
import { userReference } from '../users/users.table'

/** Numbers the changes that phones sync. One is drawn only under the owner's lock, so they commit in order. */
export const noteChanges = pgSequence('note_changes')
export const nextChange = sql`nextval('note_changes')`

export const notes = pgTable(
  'notes',
  {
    id: uuid().primaryKey(),
    userId: userReference(),
    title: text().notNull(),
    docType: text().$type<DocType>().notNull(),
    sourceLang: text().$type<Lang>().notNull(),
    targetLang: text().$type<Lang>().notNull(),
    state: text().$type<NoteState>().notNull().default('recording'),
    translate: boolean().notNull().default(false),
    marks: jsonb().$type<Mark[]>().notNull().default([]),
    consent: jsonb().$type<Consent>(),
    timeZone: text(),

    /** How many chunks there are in all. Null until Stop. */
    chunkCount: integer(),
    /** One past the highest chunk received, and the length of all received, holes or not. */
    chunksSeen: integer().notNull().default(0),
    samplesSeen: integer().notNull().default(0),
    /** What those take up in the media store. */
    bytesSeen: bigint({ mode: 'number' }).notNull().default(0),
    /** The chunks that follow each other from the start, and their length. */
    chunksPlaced: integer().notNull().default(0),
    samplesPlaced: integer().notNull().default(0),
    /** The end of the timeline: the placed chunks, and the live audio after them. */
    samplesHeard: integer().notNull().default(0),
    /** A phone that records and has sent nothing by then is taken to be offline. */
    audioDueAt: timestamp({ withTimezone: true }),

    transcribedMs: integer().notNull().default(0),
    /** How much audio has been charged for. The rest of its last minute is paid too. */
    chargedMs: integer().notNull().default(0),
    heldBy: text().$type<'engine' | 'minutes' | 'failure'>(),
    rawCleared: boolean().notNull().default(false),
    /** Chunks below this number were cleared before their place in the timeline was known. */
    chunksCleared: integer().notNull().default(0),
    revision: integer().notNull().default(0),
    lastIndex: integer().notNull().default(-1),
    nextIndex: integer().notNull().default(0),
    /** The latest Clear and transcribe requests, so that a repeated one does nothing. */
    requestIds: jsonb().$type<string[]>().notNull().default([]),
    documentVersion: integer().notNull().default(0),
    translationVersion: integer().notNull().default(0),
    translationQuality: text().$type<TranslationQuality>(),

    change: bigint({ mode: 'number' }).notNull().default(nextChange),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    updatedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    stoppedAt: timestamp({ withTimezone: true }),
  },
  (table) => [index().on(table.userId, table.change)]
)

/** The column of a row that belongs to a note, and goes with it. */
export const noteReference = (): NotNull<PgUUIDBuilderInitial<''>> =>
  uuid()
    .notNull()
    .references(() => notes.id, { onDelete: 'cascade' })

/** Tells other phones of a Delete, and keeps a late upload from bringing the note back. */
export const deletedNotes = pgTable(
  'deleted_notes',
  {
    userId: userReference(),
    id: uuid().notNull(),
    change: bigint({ mode: 'number' }).notNull().default(nextChange),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.change),
  ]
)
