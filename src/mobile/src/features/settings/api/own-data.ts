import type { IdentityProof } from '@hearleaf/contracts'
import { noContent } from '@/api/api-client'
import type { Account } from '@/features/account/account'
import type { Accounts } from '@/features/account/accounts'
import { folderOf } from '@/features/account/held-accounts'

/** An export outlives its screen, so other screens find it by this key. */
export const EXPORT_KEY = ['export']

/** The server answers only once every recording is gone. */
const DELETION_MS = 5 * 60_000

export async function exportAccount({ api, services, userId }: Account): Promise<void> {
  const { exchange, files } = services
  const path = `${folderOf(userId)}/export.zip`
  const mimeType = 'application/zip'
  await files.makeFolder(folderOf(userId))
  try {
    await api.download('/me/export', mimeType, { path })
    await exchange.shareFile({ path, name: 'Hearleaf.zip', mimeType })
  } finally {
    await files.remove(path)
  }
}

export async function deleteAccount(
  accounts: Accounts,
  account: Account,
  proof: IdentityProof
): Promise<void> {
  const { api, core, userId } = account
  // The socket would hear of the token's end before the answer comes, and take it for an expiry.
  account.setToken(null)
  try {
    await api.delete('/me', proof, noContent, { timeoutMs: DELETION_MS })
  } catch (error) {
    account.setToken(core.session.tokenOf(userId))
    throw error
  }
  await accounts.wipe(userId)
}
