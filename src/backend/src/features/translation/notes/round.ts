import {
  joinSentences,
  type Note,
  toSentences,
  translateQty,
  type TranslationQuality,
} from '@hearleaf/contracts'
import type { EntitlementsService } from '@/features/entitlements/entitlements.service'
import type { DocumentsService } from '@/features/formatting/documents.service'
import type { NotesService } from '@/features/notes/notes.service'
import type { TranscriptService } from '@/features/transcript/transcript.service'
import type { TranslationsRepository } from '../translations.repository'
import type { TranslatedText, TranslationState } from '../translations.table'
import type { TranslatorService } from '../translator.service'
import { costOf, withCharacters } from './charges'
import { rankOf, suits, urgencyOf } from './note-rules'
import {
  chargedCharacters,
  distinct,
  keysOf,
  namesIn,
  type Piece,
  piecesOfDocument,
  piecesOfTranscript,
} from './pieces'
import type { RoundsService, SegmentText } from './rounds.service'

export type RoundServices = {
  documents: DocumentsService
  entitlements: EntitlementsService
  notes: NotesService
  rounds: RoundsService
  stored: TranslationsRepository
  transcript: TranscriptService
  translator: TranslatorService
}

/** Each batch makes phones sync, and new text waits for the one under way. */
const BATCH_PIECES = { live: 2, stopped: 8 }

/** One job's share of a round. Every batch is stored as it ends, so the next job carries on from there. */
export class Round {
  private waiting: Piece[] = []
  private names: string[] = []
  private readIndex: number
  private documentVersion?: number
  /** Whether any text is basic, of those that this job has seen or has no need to look at. */
  private hasBasic: boolean
  private isVoid = false

  /** Without `quality`, it can only show what was translated before. */
  constructor(
    private note: Note,
    private state: TranslationState,
    private readonly quality: TranslationQuality | undefined,
    private readonly services: RoundServices
  ) {
    const isUpgrade = state.quality === 'basic' && quality === 'full'
    this.readIndex = isUpgrade ? -1 : state.settledIndex
    this.hasBasic = state.quality === 'basic' && this.readIndex >= 0
  }

  async run(signal: AbortSignal): Promise<void> {
    await this.gather()
    while (this.quality && this.waiting.length > 0 && !this.isVoid) {
      await this.translateBatch(this.quality, signal)
      await this.gather()
    }
    await (this.waiting.length > 0 ? this.end('unsupported') : this.finish())
  }

  /** `then` commits with it, unless another round has begun. */
  end(status: 'failed' | 'unsupported', then?: () => Promise<void>): Promise<void> {
    return this.commit(async () => {
      if (status !== this.state.status) await this.publish({ status })
      await then?.()
    })
  }

  /** Takes up the note's new texts, and shows those that are translated already. */
  private async gather(): Promise<void> {
    const { documents, stored, transcript } = this.services
    const { id, documentVersion } = this.note
    const segments = await transcript.segments(id, this.readIndex)
    const pieces = piecesOfTranscript(segments)
    this.readIndex = segments.at(-1)?.index ?? this.readIndex
    if (documentVersion !== this.documentVersion) {
      const body = (await documents.find(id))?.body
      this.documentVersion = documentVersion
      this.names = namesIn(body)
      this.waiting = this.waiting.filter(({ kind }) => kind === 'segment')
      pieces.push(...piecesOfDocument(body))
    }
    if (pieces.length === 0) return

    this.waiting = this.waiting.concat(pieces)
    const known = await stored.findTexts(id, this.state.targetLang, keysOf(pieces))
    const goodEnough = [...known.values()].filter(
      ({ quality }) => suits(this.note, quality) && (quality === 'full' || this.quality !== 'full')
    )
    if (goodEnough.length > 0) await this.commit(() => this.show(goodEnough))
  }

  private async translateBatch(quality: TranslationQuality, signal: AbortSignal): Promise<void> {
    const { entitlements, stored } = this.services
    const { id: noteId, userId } = this.note
    const lang = this.state.targetLang
    this.waiting.sort((a, b) => rankOf(a, this.note) - rankOf(b, this.note))
    const size = this.note.state === 'stopped' ? BATCH_PIECES.stopped : BATCH_PIECES.live
    const batch = distinct(this.waiting.slice(0, size))
    const cost = costOf(this.state.tally, lang, await this.unpaidCharacters(batch))
    await entitlements.require(userId, 'translations', cost)

    const texts = await Promise.all(batch.map((piece) => this.translate(piece, quality, signal)))
    const made = batch.map(({ key }, at) => ({
      noteId,
      lang,
      key,
      quality,
      text: texts[at] ?? null,
    }))
    const trusted = batch.filter((_, at) => texts[at] !== null)
    await this.commit(async () => {
      if (trusted.length > 0) await this.charge(trusted)
      await stored.saveTexts(made)
      await this.show(made, { status: 'pending' })
    })
  }

  private async translate(
    piece: Piece,
    quality: TranslationQuality,
    signal: AbortSignal
  ): Promise<string | null> {
    const { sourceLang: from, targetLang: to } = this.state
    const byTable = piece.kind === 'amount' && translateQty(piece.text, { from, to })
    if (byTable) return byTable
    // Fillers and stutters only mislead a translator.
    const fluent = piece.kind === 'segment' ? toSentences([piece.segment], from) : []
    const text =
      joinSentences(
        fluent.map((sentence) => sentence.text),
        from
      ) || piece.text
    return this.services.translator.translateWholly(
      { text, from, to, quality, names: this.names, isRecipe: this.note.docType === 'recipe' },
      { urgency: urgencyOf(this.note), userId: this.note.userId, signal }
    )
  }

  private async unpaidCharacters(pieces: Piece[]): Promise<number> {
    const { noteId, targetLang } = this.state
    const madeBefore = await this.services.stored.findTexts(noteId, targetLang, keysOf(pieces))
    return chargedCharacters(pieces.filter(({ key }) => !madeBefore.has(key)))
  }

  /** It counts again under the lock, since a second run of the job may have stored the same batch. */
  private async charge(pieces: Piece[]): Promise<void> {
    const characters = await this.unpaidCharacters(pieces)
    const { tally, targetLang } = this.state
    const cost = costOf(tally, targetLang, characters)
    await this.services.entitlements.spend(this.note.userId, 'translations', cost)
    this.state = { ...this.state, tally: withCharacters(tally, targetLang, characters) }
  }

  /** Settles every waiting piece that one of the texts translates. */
  private async show(texts: TranslatedText[], changes?: Partial<TranslationState>): Promise<void> {
    const byKey = new Map(texts.map(({ key, text }) => [key, text]))
    const segments = this.waiting.flatMap((piece) => {
      const text = byKey.get(piece.key)
      const isNews = piece.kind === 'segment' && text !== undefined
      return isNews && (text === null || text !== piece.segment.translated)
        ? { index: piece.segment.index, text }
        : []
    })
    this.waiting = this.waiting.filter(({ key }) => !byKey.has(key))
    this.hasBasic ||= texts.some(({ quality }) => quality === 'basic')
    const quality = this.hasBasic ? 'basic' : (this.state.quality ?? 'full')
    await this.publish({ ...changes, quality }, segments)
  }

  private finish(): Promise<void> {
    return this.commit(async () => {
      // Whatever came after the last look has brought its own job.
      const { lastIndex, documentVersion } = this.note
      const isCurrent = lastIndex <= this.readIndex && documentVersion === this.documentVersion
      const shown = this.hasBasic ? 'basic' : 'full'
      await this.publish({
        status: isCurrent ? 'done' : 'pending',
        // Drafts are translated before any final text is, and need their label too.
        quality: this.state.tally.length > 0 ? shown : (this.quality ?? null),
        settledIndex: this.readIndex,
      })
    })
  }

  private publish(changes: Partial<TranslationState>, segments?: SegmentText[]): Promise<void> {
    this.state = { ...this.state, ...changes }
    return this.services.rounds.publish(this.state, segments)
  }

  /** Does nothing once the note is deleted, or another round has begun. */
  private async commit(work: () => Promise<void>): Promise<void> {
    const isDone = await this.services.notes.withLock(this.note.id, async (note) => {
      const state = await this.services.stored.findState(note.id)
      if (state?.round !== this.state.round) return false
      this.note = note
      this.state = state
      await work()
      return true
    })
    this.isVoid = !isDone
  }
}
