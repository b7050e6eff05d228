import {
  normalizeCode,
  SHARE_CODE_LENGTH,
  SHARE_TOKEN_LENGTH,
  shareTokenSchema,
} from '@hearleaf/contracts'

export type LookupFailure = 'length' | 'notFound' | 'tooManyAttempts' | 'unreachable'

type Lookup = { kind: 'found'; token: string } | { kind: LookupFailure }

const FAILURES: Record<number, LookupFailure> = { 404: 'notFound', 429: 'tooManyAttempts' }

/** Takes a short code, or a whole link that was pasted in its place. */
export async function lookUpCode(typed: string): Promise<Lookup> {
  const fragment = typed.match(/#(\w+)/)?.[1]
  if (fragment?.length === SHARE_TOKEN_LENGTH) return { kind: 'found', token: fragment }
  const code = normalizeCode(typed)
  if (code.length !== SHARE_CODE_LENGTH) return { kind: 'length' }
  try {
    const response = await fetch('/shares/lookup', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ code }),
      signal: AbortSignal.timeout(15_000),
    })
    if (!response.ok) return { kind: FAILURES[response.status] ?? 'unreachable' }
    return { kind: 'found', ...shareTokenSchema.parse(await response.json()) }
  } catch {
    return { kind: 'unreachable' }
  }
}
