import type { Readable } from 'node:stream'
import { clockTime, type Note, type Segment } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { makeZip } from 'client-zip'
import { PlaybackService } from '@/features/audio/playback.service'
import { IdentitiesService } from '@/features/auth/providers/identities.service'
import { EntitlementsService } from '@/features/entitlements/entitlements.service'
import { DocumentsService } from '@/features/formatting/documents.service'
import { NotesService } from '@/features/notes/notes.service'
import { LedgerService } from '@/features/purchases/ledger.service'
import { TranscriptService } from '@/features/transcript/transcript.service'
import { NoteTranslationService } from '@/features/translation/notes/note-translation.service'
import { UsersService } from '@/features/users/users.service'
import { MyVoiceService } from '@/features/voices/my-voice.service'
import { allNotesOf } from './all-notes'
import { ConversationsExport } from './conversations-export'

type Entry = { name: string; input: string | Uint8Array | Readable }

const TITLE_CODE_POINTS = 40

const MEDICAL_NOTICE =
  'DRAFT — clinician must verify; not medical advice. This is not a medical record.'

const jsonEntry = (name: string, value: unknown): Entry => ({
  name,
  input: JSON.stringify(value, null, 2),
})

/** Only a title's words are kept, so that it is a safe folder name on every system. */
function folderOf({ id, title, createdAt }: Note): string {
  const opening = Array.from(title).slice(0, TITLE_CODE_POINTS).join('')
  const words = opening.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  return `notes/${[createdAt.slice(0, 10), ...words, id].join(' ')}`
}

function plainTranscript(segments: Segment[], notice?: string): string {
  const lines = segments.map(({ startMs, text }) => text && `${clockTime(startMs)} ${text}`)
  return [notice, ...lines].filter(Boolean).join('\n')
}

@Injectable()
export class ExportService {
  constructor(
    private readonly users: UsersService,
    private readonly identities: IdentitiesService,
    private readonly entitlements: EntitlementsService,
    private readonly ledger: LedgerService,
    private readonly myVoice: MyVoiceService,
    private readonly notes: NotesService,
    private readonly transcript: TranscriptService,
    private readonly documents: DocumentsService,
    private readonly translation: NoteTranslationService,
    private readonly playback: PlaybackService,
    private readonly conversations: ConversationsExport
  ) {}

  /** A ZIP file, made as fast as it is read, so one note at a time is in memory. */
  async *archiveOf(userId: string): AsyncGenerator<Uint8Array> {
    const entries = this.entriesOf(userId)
    try {
      yield* makeZip(entries)
    } finally {
      await entries.return()
    }
  }

  private async *entriesOf(userId: string): AsyncGenerator<Entry, void> {
    const voice = await this.myVoice.find(userId)
    yield jsonEntry('account.json', {
      user: await this.users.get(userId),
      identities: await this.identities.of(userId),
      entitlement: await this.entitlements.get(userId),
      purchases: await this.ledger.historyOf(userId),
      myVoice: voice && { consent: voice.consent, recordedAt: voice.recordedAt },
    })
    yield jsonEntry('conversations.json', await this.conversations.of(userId))
    if (voice) yield { name: 'my-voice.wav', input: voice.reading }
    for (const { id } of (await allNotesOf(this.notes, userId)).notes) {
      const note = await this.notes.find(id)
      if (note) yield* this.entriesOfNote(note)
    }
  }

  private async *entriesOfNote(note: Note): AsyncGenerator<Entry, void> {
    const folder = folderOf(note)
    const notice = note.docType === 'medical' ? MEDICAL_NOTICE : undefined
    const segments = await this.transcript.segments(note.id)
    yield jsonEntry(`${folder}/note.json`, {
      notice,
      note,
      segments,
      formatted: await this.documents.find(note.id),
      translation: await this.translation.get(note.userId, note.id, 0),
    })
    yield { name: `${folder}/transcript.txt`, input: plainTranscript(segments, notice) }
    if (!note.audioUrl) return
    const audio = await (await this.playback.get(note)).open()
    try {
      yield { name: `${folder}/audio.m4a`, input: audio }
    } finally {
      audio.destroy()
    }
  }
}
