import {
  applyNoteEvent,
  EMPTY_TRANSCRIPT,
  type LiveTranscript,
  type NoteTranslation,
  resumePointOf,
  type Segment,
  type SocketEvent,
  withText,
} from '@hearleaf/contracts'
import { createStore } from 'zustand/vanilla'
import type { Account } from '@/features/account/account'
import type { LocalNote } from './local-note'
import { heldVersionOf } from './note-part'
import { readSegments } from './segments-part'
import { translationPart } from './translation-part'

/** Long enough for one screen to hand a transcript, drafts included, to the next. */
const LINGER_MS = 5000

type Watch = { holders: number; isFollowed: boolean; transcript?: LiveTranscript }

const mayChange = (note: LocalNote): boolean =>
  note.state !== 'stopped' || note.transcription === 'pending'

/**
 * The transcripts that are open, in memory. The socket keeps them live, and never writes to the
 * database: sync does that, and hands its text on to here in case the socket is down.
 */
export class Transcripts {
  readonly store = createStore<Readonly<Record<string, LiveTranscript | undefined>>>(() => ({}))
  private readonly watches = new Map<string, Watch>()

  constructor(private readonly account: Account) {
    account.notes.store.subscribe(() => this.refresh())
    account.socket.listen({
      onOpen: () => this.refresh(),
      onClose: () => this.refresh(),
      onEvent: (event) => this.onEvent(event),
    })
  }

  /** Keeps a note's transcript open until the function that it gives is called. */
  watch(noteId: string): () => void {
    const watch = this.watches.get(noteId) ?? { holders: 0, isFollowed: false }
    this.watches.set(noteId, watch)
    watch.holders += 1
    if (!watch.transcript) this.load(noteId, watch).catch((error) => this.account.report(error))
    return () => void this.account.clock.after(LINGER_MS, () => this.letGo(noteId, watch))
  }

  /** Drops text that has become void, and follows just the notes that someone can see changing. */
  refresh(): void {
    const { notes, socket, services } = this.account
    const canFollow = socket.isOpen && services.system.attention().foreground
    for (const [noteId, watch] of this.watches) {
      const note = notes.get(noteId)
      if (note && watch.transcript && note.revision > watch.transcript.revision) {
        this.publish(noteId, watch, { ...EMPTY_TRANSCRIPT, revision: note.revision })
      }
      const isLive = note !== undefined && note.isOnServer && (watch.isFollowed || mayChange(note))
      this.setFollowed(noteId, watch, canFollow && isLive)
    }
  }

  append(noteId: string, revision: number, segments: readonly Segment[]): void {
    this.change(noteId, revision, (transcript) => {
      const { after } = resumePointOf(transcript)
      return segments.filter(({ index }) => index > after).reduce(withText, transcript)
    })
  }

  translate(noteId: string, translation: NoteTranslation, isWhole: boolean): void {
    const texts = new Map(translation.segments.map(({ index, text }) => [index, text]))
    const withTranslation = (segment: Segment) => {
      if (!isWhole && !texts.has(segment.index)) return segment
      const translated = texts.get(segment.index) ?? null
      return translated === segment.translated
        ? segment
        : { ...segment, translated, draftTranslation: undefined }
    }
    this.change(noteId, translation.revision, (transcript) =>
      transcript.translationVersion > translation.version
        ? transcript
        : { ...transcript, segments: transcript.segments.map(withTranslation) }
    )
  }

  private async load(noteId: string, watch: Watch): Promise<void> {
    const segments = await this.account.database.read((sql) => readSegments(sql, noteId))
    const note = this.account.notes.get(noteId)
    if (!note || watch.transcript || watch.holders === 0) return
    this.publish(noteId, watch, {
      ...EMPTY_TRANSCRIPT,
      revision: note.revision,
      translationVersion: heldVersionOf(note, translationPart),
      segments,
    })
    this.refresh()
  }

  private letGo(noteId: string, watch: Watch): void {
    watch.holders -= 1
    if (watch.holders > 0) return
    this.setFollowed(noteId, watch, false)
    this.watches.delete(noteId)
    this.store.setState({ [noteId]: undefined })
  }

  private setFollowed(noteId: string, watch: Watch, isFollowed: boolean): void {
    if (!watch.transcript || watch.isFollowed === isFollowed) return
    watch.isFollowed = isFollowed
    this.account.socket.send(
      isFollowed
        ? { kind: 'follow', noteId, ...resumePointOf(watch.transcript) }
        : { kind: 'unfollow', noteId }
    )
  }

  private onEvent(event: SocketEvent): void {
    if (event.kind !== 'segment' && event.kind !== 'progress') return
    const { noteId } = event.kind === 'segment' ? event.segment : event
    const watch = this.watches.get(noteId)
    if (!watch?.transcript || !watch.isFollowed) return
    watch.transcript = applyNoteEvent(watch.transcript, event)
    // `progress` ends each burst of final text, which then replaces its drafts in one step.
    const isMidBurst = event.kind === 'segment' && event.segment.final
    if (!isMidBurst) this.publish(noteId, watch, watch.transcript)
  }

  private change(
    noteId: string,
    revision: number,
    change: (transcript: LiveTranscript) => LiveTranscript
  ): void {
    const watch = this.watches.get(noteId)
    if (watch?.transcript?.revision !== revision) return
    this.publish(noteId, watch, change(watch.transcript))
  }

  private publish(noteId: string, watch: Watch, transcript: LiveTranscript): void {
    watch.transcript = transcript
    this.store.setState({ [noteId]: transcript })
  }
}
