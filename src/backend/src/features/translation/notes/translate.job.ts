import { setMaxListeners } from 'node:events'
import { isDeepStrictEqual } from 'node:util'
import type { TranslationPairs } from '@hearleaf/contracts'
import { Injectable, type OnModuleInit } from '@nestjs/common'
import { EntitlementsService } from '@/features/entitlements/entitlements.service'
import { DocumentsService } from '@/features/formatting/documents.service'
import { NotesService } from '@/features/notes/notes.service'
import { TranscriptService } from '@/features/transcript/transcript.service'
import { Refusal } from '@/http/refusal'
import { Jobs } from '@/jobs/jobs'
import { TranslationsRepository } from '../translations.repository'
import { TranslatorService } from '../translator.service'
import { suits } from './note-rules'
import { Round, type RoundServices } from './round'
import { RoundsService, TRANSLATE_JOB } from './rounds.service'

/** More would fill the job runner's places, which transcription needs. Live notes are let in anyway. */
const MOST_ROUNDS = 8
const LOOK_AGAIN_MS = 2000
const RETRY_DELAYS_MS = [5000, 30_000, 5 * 60_000]

@Injectable()
export class TranslateJob implements OnModuleInit, RoundServices {
  private running = 0
  private offers: TranslationPairs[] = []
  private improvable: string[] = []

  constructor(
    readonly documents: DocumentsService,
    readonly entitlements: EntitlementsService,
    readonly notes: NotesService,
    readonly rounds: RoundsService,
    readonly stored: TranslationsRepository,
    readonly transcript: TranscriptService,
    readonly translator: TranslatorService,
    private readonly jobs: Jobs
  ) {}

  onModuleInit(): void {
    this.jobs.handle(TRANSLATE_JOB, ({ noteId, failures }, { signal }) => {
      this.running += 1
      return this.work(noteId, failures, signal).finally(() => (this.running -= 1))
    })
    this.jobs.every(LOOK_AGAIN_MS, () => this.improveNext())
  }

  private async work(noteId: string, failures: number, signal: AbortSignal): Promise<void> {
    // The state is read first: should the note change before it is read, the round is void.
    const state = await this.stored.findState(noteId)
    const note = await this.notes.find(noteId)
    if (!state || !note || state.status === 'off') return
    const offered = this.translator.qualityFor(state.sourceLang, state.targetLang)
    const quality = suits(note, offered) ? offered : undefined
    const isCrowded = note.state === 'stopped' && this.running > MOST_ROUNDS
    if (isCrowded || (!quality && this.translator.isPreparing())) {
      return this.rounds.schedule(noteId, LOOK_AGAIN_MS, failures)
    }

    // Every call of a batch listens to it.
    setMaxListeners(0, signal)
    const round = new Round(note, state, quality, this)
    try {
      await round.run(signal)
    } catch (error) {
      if (signal.aborted) return this.rounds.schedule(noteId)
      const delayMs =
        error instanceof Refusal && error.code === 'translation_failed' && RETRY_DELAYS_MS[failures]
      await round.end('failed', async () => {
        if (delayMs) await this.rounds.schedule(noteId, delayMs, failures + 1)
      })
      if (!(error instanceof Refusal)) throw error
    }
  }

  /** Once a better translator is ready, earlier notes get it too, one at a time while nothing else runs. */
  private async improveNext(): Promise<void> {
    const offers = this.translator.offers()
    if (!isDeepStrictEqual(offers, this.offers)) {
      const found = await Promise.all(offers.map((offer) => this.stored.improvableBy(offer)))
      this.improvable = [...new Set(found.flat())]
      this.offers = offers
    }
    const noteId = this.running === 0 && this.improvable.pop()
    if (noteId) await this.rounds.schedule(noteId)
  }
}
