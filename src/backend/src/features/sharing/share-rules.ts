import { randomBytes } from 'node:crypto'
import { SHARE_TOKEN_LENGTH } from '@hearleaf/contracts'

/** How long after Stop an open page still gets text. */
const LAST_TEXT_MS = 2 * 60_000

type Lifetime = { expiresAt: Date }
type Recording = { stoppedAt: Date | null }

export const takesVisitors = (
  { expiresAt }: Lifetime,
  { stoppedAt }: Recording,
  now: number
): boolean => !stoppedAt && now < expiresAt.getTime()

export const servesOpenPages = (
  { expiresAt }: Lifetime,
  { stoppedAt }: Recording,
  now: number
): boolean => now < expiresAt.getTime() && (!stoppedAt || now < stoppedAt.getTime() + LAST_TEXT_MS)

/** Hexadecimal, since chat apps drop a dash or an underscore from the end of a link. */
export const drawToken = (): string => randomBytes(SHARE_TOKEN_LENGTH / 2).toString('hex')
