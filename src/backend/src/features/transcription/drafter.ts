import type { Note } from '@hearleaf/contracts'
import type { Log } from '@/config/log'
import { gapsAfter, lengthOf } from '@/engines/speech/spans'
import type { Span } from '@/engines/speech/speech-engine'
import type { WatchersService } from '../live/watchers.service'
import type { TranscriptService } from '../transcript/transcript.service'
import { type Phrase, phrasesFrom } from './phrases'
import type { Tape } from './tape'

export type DrafterServices = { transcript: TranscriptService; watchers: WatchersService; log: Log }

/** An open phrase is drafted again when it has grown this much, or when the speaker takes a breath. */
const REDRAFT_MS = 1600
const BREATH_MS = 160

const spokenPart = ({ speech }: Phrase): Span => ({
  startMs: speech[0]!.startMs,
  endMs: speech.at(-1)!.endMs,
})

/** Keeps a draft on screen for each phrase past the cursor. Under load it skips redrafts. */
export class Drafter {
  private readonly shown = new Map<number, Span & { text: string; ended: boolean }>()
  private latest?: Note
  private working?: Promise<void>

  constructor(
    private readonly tape: Tape,
    private readonly services: DrafterServices,
    private readonly signal: AbortSignal
  ) {}

  update(note: Note): void {
    this.latest = note
    this.working ??= this.catchUp()
      .catch((err: unknown) => {
        if (!this.signal.aborted) this.services.log.warn({ err }, 'A draft failed')
      })
      .finally(() => (this.working = undefined))
  }

  async idle(): Promise<void> {
    await this.working
  }

  private async catchUp(): Promise<void> {
    while (this.latest && !this.signal.aborted) {
      if (!this.phrases().some((phrase) => this.isStale(phrase))) return
      if (!(await this.services.watchers.isWatched(this.latest.id))) return
      // The cursor may have moved meanwhile, and the tape has forgotten what lies behind it.
      const phrase = this.phrases().find((phrase) => this.isStale(phrase))
      if (phrase) await this.show(this.latest, phrase)
    }
  }

  private phrases(): Phrase[] {
    return phrasesFrom(this.tape, this.tape.startMs)
  }

  private isStale(phrase: Phrase): boolean {
    const { startMs, endMs } = spokenPart(phrase)
    const shown = this.shown.get(startMs)
    if (phrase.ended) return !shown?.ended || shown.endMs !== endMs
    const shownMs = shown?.endMs ?? startMs
    const isNewBreath = (pause: Span): boolean =>
      pause.startMs > shownMs && lengthOf(pause) >= BREATH_MS
    return endMs - shownMs >= REDRAFT_MS || gapsAfter(phrase.speech, phrase.endMs).some(isNewBreath)
  }

  private async show(note: Note, phrase: Phrase): Promise<void> {
    const { transcript } = this.services
    const { ended } = phrase
    const span = spokenPart(phrase)
    const demand = { urgency: 'draft', userId: note.userId, signal: this.signal } as const
    const before = this.shown.get(span.startMs)
    const text =
      before?.endMs === span.endMs
        ? before.text
        : await this.tape.draft(phrase, note.sourceLang, demand)
    // A cursor that stops inside a phrase has the rest cut afresh, and the old drafts would repeat it.
    for (const { startMs, endMs } of this.shown.values()) {
      const overlaps = startMs !== span.startMs && startMs < span.endMs && endMs > span.startMs
      if (overlaps || endMs <= this.tape.startMs) this.shown.delete(startMs)
      if (overlaps)
        await transcript.publishDraft(note, { startMs, endMs, text: '' }, { ended: false })
    }
    this.shown.set(span.startMs, { ...span, text, ended })
    await transcript.publishDraft(note, { ...span, text }, { ended })
  }
}
