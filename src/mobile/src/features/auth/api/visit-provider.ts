import { type ProviderGrant, providerPageSchema, type ProviderStart } from '@hearleaf/contracts'
import { sha256 } from '@noble/hashes/sha2.js'
import { utf8ToBytes } from '@noble/hashes/utils.js'
import { fromByteArray } from 'base64-js'
import { ApiError } from '@/api/api-error'
import type { Core } from '@/core/core'

const toBase64Url = (bytes: Uint8Array): string =>
  fromByteArray(bytes).replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '')

/** Shows a provider's page. Gives null if it was closed. Only this app holds the verifier. */
export async function visitProvider(
  { publicApi, services }: Core,
  visit: Omit<ProviderStart, 'challenge'>
): Promise<ProviderGrant | null> {
  const verifier = toBase64Url(services.system.randomBytes(32))
  const start = { ...visit, challenge: toBase64Url(sha256(utf8ToBytes(verifier))) }
  const { url } = await publicApi.post('/auth/providers/start', start, providerPageSchema)
  const link = await services.exchange.openSignInPage(url)
  if (link === null) return null
  const code = link.match(/[?&]code=([\w-]+)/)?.[1]
  if (!code) throw new ApiError('provider_failed')
  return { code, verifier }
}
