import { describeError } from '@/config/describe-error'

export type WorkerCall = {
  /** Fires when the caller no longer wants the answer. */
  signal: AbortSignal
  /** How many threads this call may keep busy. */
  cores: number
}

/** What a `*.worker.ts` file serves: it loads once, and then answers one call at a time. */
export type Worker<Setup, Input, Output> = (
  setup: Setup
) => Promise<(input: Input, call: WorkerCall) => Promise<Output>>

export type ToWorker<Setup = unknown, Input = unknown> =
  { kind: 'call'; setup: Setup; input: Input; cores: number } | { kind: 'abort' }

export type FromWorker = { kind: 'done'; output: unknown } | { kind: 'failed'; reason: string }

/** The last line of a `*.worker.ts` file. */
export function serve<Setup, Input, Output>(load: Worker<Setup, Input, Output>): void {
  let handle: Awaited<ReturnType<typeof load>> | undefined
  let current = new AbortController()

  async function answer(setup: Setup, input: Input, cores: number): Promise<FromWorker> {
    current = new AbortController()
    try {
      handle ??= await load(setup)
      return { kind: 'done', output: await handle(input, { signal: current.signal, cores }) }
    } catch (error) {
      // The reason reaches the log, and only loading is sure to have seen no user's words.
      const reason = handle ? JSON.stringify(describeError(error)) : String(error)
      return { kind: 'failed', reason }
    }
  }

  process.on('message', async (message: ToWorker<Setup, Input>) => {
    if (message.kind === 'abort') return current.abort()
    const reply = await answer(message.setup, message.input, message.cores)
    process.send?.(reply, () => {})
  })
  process.on('disconnect', () => process.exit())
}
