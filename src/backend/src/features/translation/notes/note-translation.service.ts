import type { Lang, Note, NoteTranslation } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { EntitlementsService } from '@/features/entitlements/entitlements.service'
import { DocumentsService } from '@/features/formatting/documents.service'
import { NotesService } from '@/features/notes/notes.service'
import { TranscriptService } from '@/features/transcript/transcript.service'
import { Refusal } from '@/http/refusal'
import { TranslationsRepository } from '../translations.repository'
import { TranslatorService } from '../translator.service'
import { costOf } from './charges'
import { suits } from './note-rules'
import {
  chargedCharacters,
  keysOf,
  type Piece,
  piecesOfDocument,
  piecesOfTranscript,
} from './pieces'
import { RoundsService } from './rounds.service'

@Injectable()
export class NoteTranslationService {
  constructor(
    private readonly stored: TranslationsRepository,
    private readonly documents: DocumentsService,
    private readonly entitlements: EntitlementsService,
    private readonly notes: NotesService,
    private readonly rounds: RoundsService,
    private readonly transcript: TranscriptService,
    private readonly translator: TranslatorService
  ) {}

  /** The version is read first, so a reader never misses a change that it then takes for seen. */
  async get(userId: string, noteId: string, since: number): Promise<NoteTranslation> {
    const note = await this.notes.get(userId, noteId)
    const state = await this.stored.findState(noteId)
    const { revision, lastIndex: after } = note
    const point = { revision, after, translationVersion: since }
    const segments = await this.transcript.changedSince(noteId, point)
    return {
      lang: note.targetLang,
      revision,
      version: note.translationVersion,
      status: state?.status ?? 'off',
      quality: note.translationQuality,
      segments: segments
        .filter(({ index }) => index <= after)
        .map(({ index, translated }) => ({ index, text: translated })),
      document: await this.documentOf(note),
    }
  }

  async cost(userId: string, noteId: string, lang: Lang): Promise<number> {
    const note = await this.notes.get(userId, noteId)
    return this.costOf(note, lang, await this.untranslated(note, lang))
  }

  /** Turns translation on, changes its language, or tries again whatever failed. */
  async request(userId: string, noteId: string, lang: Lang): Promise<Note> {
    const note = await this.notes.get(userId, noteId)
    const missing = await this.untranslated(note, lang)
    const isOffered = suits(note, this.translator.qualityFor(note.sourceLang, lang))
    if (missing.length > 0 && !isOffered && !this.translator.isPreparing()) {
      throw new Refusal('pair_unsupported')
    }
    await this.entitlements.require(userId, 'translations', await this.costOf(note, lang, missing))

    await this.notes.withLock(noteId, async () => {
      await this.stored.removeUntrusted(noteId, lang)
      await this.notes.patch(userId, noteId, { targetLang: lang, translate: true })
      await this.rounds.begin(note)
    })
    return this.notes.get(userId, noteId)
  }

  private async untranslated(note: Note, lang: Lang): Promise<Piece[]> {
    if (lang === note.sourceLang) return []
    const pieces = piecesOfTranscript(await this.transcript.segments(note.id))
    const known = await this.stored.findTexts(note.id, lang, keysOf(pieces))
    return pieces.filter(({ key }) => !known.get(key)?.text)
  }

  private async costOf(note: Note, lang: Lang, missing: Piece[]): Promise<number> {
    const state = await this.stored.findState(note.id)
    return state && missing.length > 0 ? costOf(state.tally, lang, chargedCharacters(missing)) : 0
  }

  private async documentOf(note: Note): Promise<NoteTranslation['document']> {
    const pieces = piecesOfDocument((await this.documents.find(note.id))?.body)
    const known = await this.stored.findTexts(note.id, note.targetLang, keysOf(pieces))
    return pieces.flatMap(({ key, text: original }) => {
      const made = known.get(key)
      return made && suits(note, made.quality) ? { original, text: made.text } : []
    })
  }
}
