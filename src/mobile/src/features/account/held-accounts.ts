import { deletionStatusSchema, idSchema } from '@hearleaf/contracts'
import * as z from 'zod'
import type { Core } from '@/core/core'
import { StoredValue } from '@/core/stored-value'
import { entitlementQuery } from '@/features/plans/api/entitlement'

export const databaseNameOf = (userId: string): string => `account-${userId}`
export const folderOf = (userId: string): string => `accounts/${userId}`

/** The accounts that have data on this phone, signed in or not. */
export class HeldAccounts {
  private readonly kept: StoredValue<string[]>

  constructor(private readonly core: Core) {
    this.kept = new StoredValue(core.services.settings, 'accounts', z.array(idSchema))
  }

  async add(userId: string): Promise<void> {
    const ids = await this.ids()
    if (!ids.includes(userId)) await this.kept.write([...ids, userId])
  }

  /** Call it with the account closed. */
  async erase(userId: string): Promise<void> {
    const { databases, files } = this.core.services
    await files.remove(folderOf(userId))
    await databases.remove(databaseNameOf(userId))
    await entitlementQuery(this.core, userId).forget()
    await this.kept.write((await this.ids()).filter((id) => id !== userId))
  }

  /** Asks the server about each account that is not signed in. */
  async findDeleted(): Promise<string[]> {
    const { publicApi, session } = this.core
    const deleted: string[] = []
    for (const id of await this.ids()) {
      if (session.tokenOf(id)) continue
      const { isDeleted } = await publicApi.get(`/deleted-accounts/${id}`, deletionStatusSchema)
      if (isDeleted) deleted.push(id)
    }
    return deleted
  }

  private async ids(): Promise<string[]> {
    return (await this.kept.read()) ?? []
  }
}
