import type { EngineStatus } from '@hearleaf/contracts'
import type { Log } from '@/config/log'
import { SetupError } from '@/config/setup-error'
import type { Demand, Engine } from './engine'

export type Progress = {
  /** Shown by `/health`, and logged when it changes. */
  report(detail: string): void
  /** Fires when the engine is closed. */
  signal: AbortSignal
}

export type SelfPreparing = Engine & {
  /** After a failure: finds out whether the engine is still ready. */
  recheck(): Promise<void>
}

/** For the pool's work that is nobody's, such as converting a model. */
export const UPKEEP: Demand = { urgency: 'backlog', userId: 'server' }

const FIRST_RETRY_MS = 4000
const LONGEST_RETRY_MS = 60_000

/**
 * The life cycle of an engine that needs a model. `getReady` gives the name of what is in use. While
 * it throws, the engine is unavailable with a SetupError's sentence, and tries again by itself.
 */
export function selfPreparing(
  job: string,
  log: Log,
  getReady: (progress: Progress) => Promise<string>
): SelfPreparing {
  const closing = new AbortController()
  let status: EngineStatus = { state: 'preparing', detail: 'Looking for the model' }
  let firstAttempt: Promise<void> | undefined
  let check: Promise<void> | undefined
  let retry: NodeJS.Timeout | undefined

  function become(state: EngineStatus['state'], detail: string, err?: unknown): void {
    if (state === status.state && detail === status.detail) return
    status = { state, detail }
    log[state === 'unavailable' ? 'warn' : 'info']({ engine: job, state, err }, detail)
  }

  async function attempt(retryMs: number): Promise<void> {
    const { signal } = closing
    try {
      become('ready', await getReady({ signal, report: (detail) => become('preparing', detail) }))
    } catch (error) {
      if (signal.aborted) return
      if (error instanceof SetupError) become('unavailable', error.message)
      else become('unavailable', 'The model did not load: the server log has the cause.', error)
      const nextMs = Math.min(2 * retryMs, LONGEST_RETRY_MS)
      retry = setTimeout(() => void attempt(nextMs), retryMs).unref()
    }
  }

  return {
    status: () => status,
    prepare: () => (firstAttempt ??= attempt(FIRST_RETRY_MS)),
    async recheck() {
      if (status.state !== 'ready') return
      await (check ??= attempt(FIRST_RETRY_MS).finally(() => (check = undefined)))
    },
    async close() {
      closing.abort()
      clearTimeout(retry)
    },
  }
}

/** The life cycle of a job that has no engine. */
export function unavailable(detail: string): Engine {
  return {
    status: () => ({ state: 'unavailable', detail }),
    prepare: async () => {},
    close: async () => {},
  }
}
