import { type Draft, type Note, qualityFor, type TranslationQuality } from '@hearleaf/contracts'
import { Injectable, type OnModuleInit } from '@nestjs/common'
import { Log } from '@/config/log'
import { NoteHooks } from '@/features/notes/note-hooks'
import { NotesService } from '@/features/notes/notes.service'
import { TranscriptService } from '@/features/transcript/transcript.service'
import { TranslatorService } from '../translator.service'
import { orderOf, suits, wantsTranslation } from './note-rules'

/** By then its final text is near, and later drafts would queue up behind it. */
const GIVE_UP_MS = 10_000
/** After one draft this slow, the compact translator takes them all for a while. */
const TOO_SLOW_MS = 3000
const RELIEF_MS = 60_000

/** Translates each draft once, when its phrase has ended. Nothing is stored or charged. */
@Injectable()
export class DraftsService implements OnModuleInit {
  private readonly newest = new Map<string, Draft>()
  private reliefEndsAt = 0

  constructor(
    private readonly hooks: NoteHooks,
    private readonly log: Log,
    private readonly notes: NotesService,
    private readonly transcript: TranscriptService,
    private readonly translator: TranslatorService
  ) {}

  onModuleInit(): void {
    this.hooks.on('draft', (note, draft) => {
      this.translate(note, draft).catch((err: unknown) => {
        this.log.debug({ err }, 'A draft stays untranslated')
      })
    })
  }

  private async translate(note: Note, draft: Draft): Promise<void> {
    const quality = wantsTranslation(note) ? this.qualityFor(note) : undefined
    if (!suits(note, quality)) return
    const place = `${note.id}:${draft.startMs}`
    this.newest.set(place, draft)
    try {
      const text = await this.timed(note, draft.text, quality)
      const current = await this.notes.find(note.id)
      // Sending the translation sends the draft again, which must not bring a replaced one back.
      const isOnShow =
        current && current.transcribedMs <= draft.startMs && this.newest.get(place) === draft
      if (text && isOnShow && orderOf(current) === orderOf(note)) {
        await this.transcript.translateDraft(note, draft, text)
      }
    } finally {
      if (this.newest.get(place) === draft) this.newest.delete(place)
    }
  }

  private qualityFor(note: Note): TranslationQuality | undefined {
    const offers = this.translator.offers().filter(({ quality }) => suits(note, quality))
    const preferred = performance.now() < this.reliefEndsAt ? offers.reverse() : offers
    return qualityFor(preferred, note.sourceLang, note.targetLang)
  }

  private async timed(
    note: Note,
    text: string,
    quality: TranslationQuality
  ): Promise<string | null> {
    const { sourceLang: from, targetLang: to, userId } = note
    const startedAt = performance.now()
    try {
      return await this.translator.translateWholly(
        { text, from, to, quality, names: [], isRecipe: note.docType === 'recipe' },
        { urgency: 'liveTranslation', userId, signal: AbortSignal.timeout(GIVE_UP_MS) }
      )
    } finally {
      const now = performance.now()
      if (quality === 'full' && now - startedAt > TOO_SLOW_MS) this.reliefEndsAt = now + RELIEF_MS
    }
  }
}
