import type { SocketEvent } from '@hearleaf/contracts'
import type { ApiClient } from '@/api/api-client'
import { ApiError } from '@/api/api-error'
import type { Core } from '@/core/core'
import { Database, DatabaseClosed } from '@/db/database'
import { LiveChat } from '@/features/chat/store/live-chat'
import { DocumentEditor } from '@/features/documents/store/document-editor'
import { Imports } from '@/features/import/store/imports'
import { Contacts } from '@/features/messages/store/contacts'
import { Messages } from '@/features/messages/store/messages'
import { NoteEditor } from '@/features/notes/store/note-editor'
import { NoteStore } from '@/features/notes/store/note-store'
import { NoteSync } from '@/features/notes/store/note-sync'
import { Transcripts } from '@/features/notes/store/transcripts'
import { Purchases } from '@/features/plans/store/purchases'
import type { AudioArbiter } from '@/features/recording/store/audio-arbiter'
import { AudioCache } from '@/features/recording/store/audio-cache'
import { BackgroundUploads } from '@/features/recording/store/background-uploads'
import { Recorder } from '@/features/recording/store/recorder'
import { createSearchIndex } from '@/features/search/store/search-index'
import { Shares } from '@/features/sharing/store/shares'
import { Outbox } from '@/features/sync/outbox'
import { RetryingTask } from '@/features/sync/retrying-task'
import { SocketClient } from '@/features/sync/socket-client'
import { Translations } from '@/features/translate/store/translations'
import type { Clock } from '@/services/clock'
import { newId } from '@/services/new-id'
import type { Services } from '@/services/types'
import { databaseNameOf, folderOf } from './held-accounts'
import { NOTE_PARTS, OPERATIONS } from './registry'

type Surroundings = { core: Core; clock: Clock; arbiter: AudioArbiter }

/** All that one account has on this phone, and all that works for it behind the screens. */
export class Account {
  readonly core: Core
  readonly services: Services
  readonly clock: Clock
  readonly arbiter: AudioArbiter
  readonly api: ApiClient
  readonly socket: SocketClient
  readonly outbox: Outbox
  readonly notes: NoteStore
  readonly editor: NoteEditor
  readonly documents: DocumentEditor
  readonly imports: Imports
  readonly sync: NoteSync
  readonly transcripts: Transcripts
  readonly shares: Shares
  readonly purchases: Purchases
  readonly recorder: Recorder
  readonly audioCache: AudioCache
  readonly backgroundUploads: BackgroundUploads
  readonly translations: Translations
  readonly chat: LiveChat
  readonly contacts: Contacts
  readonly messages: Messages
  private readonly recovery: RetryingTask
  private subscriptions: (() => void)[] = []
  private token: string | null = null

  private constructor(
    { core, clock, arbiter }: Surroundings,
    readonly userId: string,
    readonly database: Database
  ) {
    this.core = core
    this.services = core.services
    this.clock = clock
    this.arbiter = arbiter
    this.api = core.session.apiFor(userId)
    this.socket = new SocketClient(core.services.network, clock)
    this.outbox = new Outbox(this, OPERATIONS)
    this.notes = new NoteStore(database, NOTE_PARTS)
    this.editor = new NoteEditor(this)
    this.documents = new DocumentEditor(this)
    this.imports = new Imports(this)
    this.sync = new NoteSync(this, NOTE_PARTS)
    this.transcripts = new Transcripts(this)
    this.shares = new Shares(this.api, this.socket)
    this.purchases = new Purchases(this)
    this.recorder = new Recorder(this)
    this.audioCache = new AudioCache(this)
    this.backgroundUploads = new BackgroundUploads(this)
    this.translations = new Translations(this)
    this.chat = new LiveChat(this)
    this.contacts = new Contacts(this)
    this.messages = new Messages(this)
    this.recovery = new RetryingTask(this, () => this.recorder.recover())
  }

  static async open(surroundings: Surroundings, userId: string): Promise<Account> {
    const connection = await surroundings.core.services.databases.open(databaseNameOf(userId))
    try {
      const account = new Account(surroundings, userId, await Database.open(connection))
      await account.database.write(createSearchIndex)
      await account.notes.load()
      await account.chat.load()
      await account.contacts.load()
      await account.outbox.start()
      account.recovery.request()
      account.subscribe()
      return account
    } catch (error) {
      await connection.close()
      throw error
    }
  }

  /** Whatever is kept in here goes when the note is deleted. */
  noteFolder(noteId: string): string {
    return `${folderOf(this.userId)}/notes/${noteId}`
  }

  hasUnsentAudio(): boolean {
    return this.recorder.current !== null || this.outbox.hasUploads()
  }

  newId(): string {
    return newId(this.services.system)
  }

  /** For failures in the background. Those of the network, and of an account that has left, are normal. */
  report(error: unknown): void {
    if (error instanceof ApiError || error instanceof DatabaseClosed) return
    this.services.crashes.report(error)
  }

  /** Without a token, recording goes on and everything for the server waits. */
  setToken(token: string | null): void {
    if (token === this.token) return
    this.token = token
    if (token === null) return this.socket.disconnect()
    this.socket.connect(token)
    this.hurry()
  }

  async close(): Promise<void> {
    await this.recorder.stop()
    await this.recorder.current?.abandon()
    for (const unsubscribe of this.subscriptions) unsubscribe()
    this.socket.disconnect()
    for (const worker of [
      this.outbox,
      this.backgroundUploads,
      this.sync,
      this.messages.sync,
      this.recovery,
      this.purchases.delivery,
    ])
      worker.stop()
    await this.database.close()
  }

  private subscribe(): void {
    const { billing, network, system } = this.services
    const { connection, session } = this.core
    this.subscriptions = [
      this.socket.listen({
        onOpen: () => this.catchUp(),
        onEvent: (event) => this.onEvent(event),
        // It tells whether the server is gone too, and keeps text coming where sockets are blocked.
        onClose: () => this.sync.request(),
        onUnauthorized: (token) => session.expire(token),
      }),
      this.outbox.store.subscribe(() => this.backgroundUploads.refresh()),
      billing.onEntitlementChange((receipt) => this.purchases.deliverLater(receipt)),
      network.subscribe((isOnline) => (isOnline ? this.hurry() : this.sync.request())),
      connection.store.subscribe(({ online }) =>
        online ? this.socket.hurry() : this.sync.request()
      ),
      system.onAttentionChange(({ foreground }) => {
        this.transcripts.refresh()
        this.recorder.remindIfNeeded()
        void this.backgroundUploads.refresh()
        if (foreground) this.hurry()
      }),
    ]
  }

  /** Whatever the server announced while the socket was closed, nobody heard. */
  private catchUp(): void {
    this.sync.request()
    this.hurry()
    void this.core.queryClient.invalidateQueries({}, { cancelRefetch: false })
  }

  private hurry(): void {
    this.socket.hurry()
    this.outbox.hurry()
    this.sync.hurry()
    this.purchases.delivery.hurry()
  }

  private onEvent(event: SocketEvent): void {
    if (event.kind !== 'stale') return
    if (event.data === 'notes') this.sync.request()
    else void this.core.queryClient.invalidateQueries({ queryKey: [event.data] })
  }
}
