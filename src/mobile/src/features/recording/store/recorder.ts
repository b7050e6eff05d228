import type { Mark } from '@hearleaf/contracts'
import { createStore } from 'zustand/vanilla'
import type { Account } from '@/features/account/account'
import type { NoteSetup } from '@/features/notes/store/local-note'
import type { EarlyEnd } from '@/features/notes/store/notes.table'
import type { Notice } from '@/services/audio'
import { Tape } from '../capture/tape'
import { Recording, type RecordingView, RESERVED_BYTES } from './recording'

const LEAST_BYTES_TO_START = RESERVED_BYTES + 10 * 1024 ** 2

export type StartRefusal = 'consent_required' | 'denied' | 'disk_full' | 'microphone_busy'

/** An account's one recording at a time. It carries on whatever the screens do. */
export class Recorder {
  /** Null while nothing is being recorded. */
  readonly store = createStore<RecordingView | null>(() => null)
  /** What has been chosen for the next recording. */
  readonly choices = createStore<Partial<NoteSetup>>(() => ({}))
  current: Recording | null = null
  private starting: Promise<StartRefusal | null> | null = null
  private isReminding = false

  constructor(private readonly account: Account) {
    this.store.subscribe(() => this.remindIfNeeded())
  }

  recordingOf(noteId: string): Recording | null {
    return this.current?.noteId === noteId ? this.current : null
  }

  /** Gives null once the microphone is open, or else why it is not. A second tap joins the first. */
  start(setup: NoteSetup): Promise<StartRefusal | null> {
    this.starting ??= this.begin(setup).finally(() => (this.starting = null))
    return this.starting
  }

  async resume(): Promise<void> {
    await this.account.arbiter.vacate()
    await this.current?.resume()
  }

  async mark(kind: Mark['kind']): Promise<void> {
    if (!this.current) return
    const { noteId, positionMs: atMs } = this.current
    await this.account.editor.change(noteId, ({ marks }) => ({ marks: [...marks, { kind, atMs }] }))
  }

  async stop(): Promise<void> {
    await this.starting?.catch(() => undefined)
    await this.current?.stop()
  }

  /** Stops the notes that a crash or a flat battery left open, with all that reached the disk. */
  async recover(): Promise<void> {
    const unfinished = this.account.notes.store
      .getState()
      .filter((note) => note.isRecordedHere && note.state !== 'stopped')
      .filter((note) => !this.recordingOf(note.id))
    for (const { id } of unfinished) {
      const tape = await Tape.reopen(this.account, id)
      await tape.finish('crash')
    }
  }

  /** iOS may suspend the app during a call and never wake it, so the user is told in good time. */
  remindIfNeeded(): void {
    const isAway = !this.account.services.system.attention().foreground
    const isNeeded = this.store.getState()?.phase === 'interrupted' && isAway
    if (isNeeded === this.isReminding) return
    this.isReminding = isNeeded
    this.remind(isNeeded ? this.notice('interrupted') : null)
  }

  private async begin(setup: NoteSetup): Promise<StartRefusal | null> {
    const { services, database, editor, arbiter, audioCache } = this.account
    if (this.current) return null
    if (setup.docType === 'medical' && !setup.consent) return 'consent_required'
    if ((await services.microphone.requestPermission()) === 'denied') return 'denied'
    if (!(await audioCache.makeRoom(LEAST_BYTES_TO_START))) return 'disk_full'
    await arbiter.vacate()

    // The note, and with it the consent, is on the disk before the microphone opens.
    const noteId = await database.write((transaction) =>
      editor.create(transaction, { ...setup, title: '', state: 'recording' })
    )
    this.current = new Recording(this.account, noteId, {
      onChange: (view) => this.store.setState(view, true),
      onEnd: (earlyEnd) => this.onEnd(earlyEnd),
    })
    return (await this.current.start(this.notice('ongoing'))) ? null : 'microphone_busy'
  }

  private async onEnd(earlyEnd: EarlyEnd | null): Promise<void> {
    const { audioSession, system } = this.account.services
    this.current = null
    this.store.setState(null, true)
    // In the background, Android starts a service only for an app that still has one.
    await this.account.backgroundUploads.refresh()
    await audioSession.end()
    if (!earlyEnd || system.attention().foreground) return
    const { t } = this.account.core.i18n
    this.remind({
      title: t(`recording.earlyEnd.${earlyEnd}.title`),
      text: t('recording.notice.saved'),
    })
  }

  private notice(name: 'ongoing' | 'interrupted'): Notice {
    const { t } = this.account.core.i18n
    return { title: t(`recording.notice.${name}.title`), text: t(`recording.notice.${name}.text`) }
  }

  private remind(notice: Notice | null): void {
    this.account.services.audioSession.remind(notice).catch((error) => this.account.report(error))
  }
}
