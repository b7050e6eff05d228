import { startedMinutes } from '@hearleaf/contracts'

const MINUTE_MS = 60_000

type Meter = { transcribedMs: number; chargedMs: number }

/** The minutes that moving the cursor here would start. Cleared audio is not counted. */
export const minutesToReach = ({ transcribedMs, chargedMs }: Meter, ms: number): number =>
  startedMinutes(chargedMs + Math.max(0, ms - transcribedMs)) - startedMinutes(chargedMs)

/** How far the cursor can go on what is already paid and this many minutes more. */
export const reachOf = ({ transcribedMs, chargedMs }: Meter, minutes: number): number =>
  transcribedMs + (startedMinutes(chargedMs) + minutes) * MINUTE_MS - chargedMs

/** A sentence that crosses the paid reach waits whole, so "Transcribe the rest" cuts no word. */
export function lastStopWithin(
  sentences: readonly { startMs: number; endMs: number }[],
  reachMs: number
): number {
  const crossing = sentences.find(({ endMs }) => endMs > reachMs)
  return Math.min(reachMs, crossing?.startMs ?? reachMs)
}
