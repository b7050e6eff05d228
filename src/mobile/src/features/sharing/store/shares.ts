import { type ShareSession, shareSessionSchema } from '@hearleaf/contracts'
import { createStore } from 'zustand/vanilla'
import { type ApiClient, noContent } from '@/api/api-client'
import type { SocketClient } from '@/features/sync/socket-client'

/** The links that this phone has opened, by note, each with its live count of viewers. */
export class Shares {
  readonly store = createStore<Readonly<Record<string, ShareSession | undefined>>>(() => ({}))

  constructor(
    private readonly api: ApiClient,
    socket: SocketClient
  ) {
    socket.listen({
      onEvent: (event) => event.kind === 'viewers' && this.count(event.noteId, event.count),
    })
  }

  /** The server gives the link that is open already, if there is one. */
  async open(noteId: string): Promise<void> {
    const share = await this.api.post(`/notes/${noteId}/share`, undefined, shareSessionSchema)
    this.store.setState({ [noteId]: share })
  }

  async close(noteId: string): Promise<void> {
    await this.api.delete(`/notes/${noteId}/share`, undefined, noContent)
    this.store.setState({ [noteId]: undefined })
  }

  private count(noteId: string, viewerCount: number): void {
    const share = this.store.getState()[noteId]
    if (share) this.store.setState({ [noteId]: { ...share, viewerCount } })
  }
}
