import { idSchema, type Note } from '@hearleaf/contracts'
import { Injectable, type OnModuleInit } from '@nestjs/common'
import * as z from 'zod'
import { DocumentsService } from '@/features/formatting/documents.service'
import { NoteHooks } from '@/features/notes/note-hooks'
import { NotesService } from '@/features/notes/notes.service'
import { TranscriptService } from '@/features/transcript/transcript.service'
import { type Job, Jobs } from '@/jobs/jobs'
import { TranslationsRepository } from '../translations.repository'
import type { TranslationState } from '../translations.table'
import { orderOf, wantsTranslation } from './note-rules'
import { keysOf, piecesOfTranscript } from './pieces'

/** `failures` counts the runs in a row that the engine cut short. */
export const TRANSLATE_JOB: Job<{ noteId: string; failures: number }> = {
  name: 'translate',
  payload: z.object({ noteId: idSchema, failures: z.int() }),
  maxAttempts: 10,
}

export type SegmentText = { index: number; text: string | null }

/**
 * A round is the work of putting a note into one language. This service begins one whenever the
 * note asks for something else, and wakes it for new text. Call its methods with the note locked.
 */
@Injectable()
export class RoundsService implements OnModuleInit {
  constructor(
    private readonly stored: TranslationsRepository,
    private readonly documents: DocumentsService,
    private readonly hooks: NoteHooks,
    private readonly jobs: Jobs,
    private readonly notes: NotesService,
    private readonly transcript: TranscriptService
  ) {}

  onModuleInit(): void {
    this.hooks.on('settings', async (note, before) => {
      if (orderOf(note) !== (before ? orderOf(before) : 'off')) await this.begin(note)
    })
    this.hooks.on('reset', (note) => this.forgetVoidTexts(note))
    this.hooks.on('segments', (note) => this.wake(note))
    this.documents.onChange((note) => this.wake(note))
  }

  async begin({ userId, id: noteId }: Note): Promise<void> {
    // Read again, since an earlier hook may just have dropped the translations on show.
    const note = await this.notes.get(userId, noteId)
    const earlier = await this.stored.findState(noteId)
    await this.publish({
      noteId,
      sourceLang: note.sourceLang,
      targetLang: note.targetLang,
      status: wantsTranslation(note) ? 'pending' : 'off',
      quality: note.translationQuality,
      round: (earlier?.round ?? 0) + 1,
      settledIndex: -1,
      tally: earlier?.tally ?? [],
    })
    if (wantsTranslation(note)) await this.schedule(noteId)
  }

  /** Stores the state and any segments' translations, and tells phones and viewers. */
  async publish(state: TranslationState, segments: SegmentText[] = []): Promise<void> {
    await this.stored.saveState(state)
    if (state.quality) await this.transcript.setTranslations(state.noteId, state.quality, segments)
    else await this.notes.raise(state.noteId, 'translationVersion')
  }

  /** This one needs no lock. */
  schedule(noteId: string, delayMs = 0, failures = 0): Promise<void> {
    return this.jobs.add(TRANSLATE_JOB, { noteId, failures }, { key: noteId, delayMs, priority: 5 })
  }

  private async wake(note: Note): Promise<void> {
    const state = wantsTranslation(note) && (await this.stored.findState(note.id))
    if (!state || state.status === 'unsupported') return
    if (state.status === 'done') await this.publish({ ...state, status: 'pending' })
    await this.schedule(note.id)
  }

  /** A late Clear leaves the text that came after it. With no text left, the first language is open again. */
  private async forgetVoidTexts(note: Note): Promise<void> {
    const state = await this.stored.findState(note.id)
    if (!state) return
    const left = piecesOfTranscript(await this.transcript.segments(note.id))
    await this.stored.removeTextsExcept(note.id, keysOf(left))
    if (left.length === 0) await this.stored.saveState({ ...state, tally: [] })
    await this.begin(note)
  }
}
