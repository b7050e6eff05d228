import { idSchema, noteSchema } from '@hearleaf/contracts'
import * as z from 'zod'
import { noContent } from '@/api/api-client'
import { failedWith } from '@/api/api-error'
import type { Core } from '@/core/core'
import { StoredValue } from '@/core/stored-value'
import { stopNote } from '@/features/recording/api/operations'
import { refusalOf } from '@/features/sync/retry'

const signOutSchema = z.object({
  token: z.string(),
  stops: z.array(stopNote.payload),
  deletions: z.array(z.object({ noteId: idSchema })),
})
type SignOut = z.infer<typeof signOutSchema>

function ignoreRefusal(error: unknown): void {
  if (!refusalOf(error) && !failedWith(error, 'unauthorized')) throw error
}

/**
 * The sign-outs that the server has yet to hear of. Each keeps its token only to end it, and to send
 * the Stops and Deletes without which a note's laptop link would stay open.
 */
export class SignOuts {
  private readonly kept: StoredValue<SignOut[]>
  /** In memory too, since the keychain can refuse a write. */
  private unsent: Promise<SignOut[]>

  constructor(private readonly core: Core) {
    this.kept = new StoredValue(core.services.secrets, 'sign-outs', z.array(signOutSchema))
    this.unsent = this.kept.read().then((unsent = []) => unsent)
  }

  add(signOut: SignOut): Promise<void> {
    return this.change((unsent) => [...unsent, signOut])
  }

  async deliver(): Promise<void> {
    for (const signOut of await this.unsent) {
      await this.send(signOut)
      await this.change((unsent) => unsent.filter(({ token }) => token !== signOut.token))
    }
  }

  private async send({ token, stops, deletions }: SignOut): Promise<void> {
    const api = this.core.publicApi.withCredentials({ token: () => token })
    for (const { noteId, ...stop } of stops) {
      await api.post(`/notes/${noteId}/stop`, stop, noteSchema).catch(ignoreRefusal)
    }
    for (const { noteId } of deletions) {
      await api.delete(`/notes/${noteId}`, undefined, noContent).catch(ignoreRefusal)
    }
    await api.post('/auth/sign-out', undefined, noContent).catch(ignoreRefusal)
  }

  private async change(change: (unsent: SignOut[]) => SignOut[]): Promise<void> {
    this.unsent = this.unsent.then(change)
    await this.kept.write(await this.unsent)
  }
}
