import type { Account } from '@/features/account/account'
import { Alarm } from '@/services/clock'
import { stopNote } from '../api/operations'

/** Without a connection, the phone must get to sleep in the end. iOS allows far less than this. */
export const BACKGROUND_UPLOAD_MS = 10 * 60_000

/** Keeps the app running once it is left with audio unsent. A recording sees to that by itself. */
export class BackgroundUploads {
  private readonly limit: Alarm
  private wasNeeded = false

  constructor(private readonly account: Account) {
    this.limit = new Alarm(account.clock)
  }

  /** Call it whenever the outbox, the recording or the user's attention has changed. */
  async refresh(): Promise<void> {
    const isNeeded = this.isNeeded()
    if (isNeeded === this.wasNeeded) return
    this.wasNeeded = isNeeded
    if (!isNeeded) return this.stop()

    const { core, services } = this.account
    const { t } = core.i18n
    this.limit.set(BACKGROUND_UPLOAD_MS, () => this.stop())
    await services.audioSession.beginUploads({
      title: t('recording.notice.uploading.title'),
      text: t('recording.notice.uploading.text'),
    })
  }

  stop(): void {
    this.limit.clear()
    this.account.services.audioSession.endUploads()
  }

  private isNeeded(): boolean {
    const { outbox, recorder, services } = this.account
    if (services.system.attention().foreground || recorder.current) return false
    return outbox.entries.some(
      (entry) => !entry.refusal && (outbox.isUpload(entry) || entry.kind === stopNote.kind)
    )
  }
}
