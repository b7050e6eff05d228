import { describeError } from '@/config/describe-error'

export type Allowance = {
  /** How many threads this call may keep busy. */
  cores: number
  /** Other cores had nothing to do as it began, so it may use them for a moment. */
  mayBorrow: boolean
}

export type WorkerCall = Allowance & {
  /** Fires when the caller no longer wants the answer. */
  signal: AbortSignal
}

type Handler<Input, Output> = (input: Input, call: WorkerCall) => Promise<Output>

/** What a `*.worker.ts` file serves: it loads once, and then answers calls. */
export type Worker<Setup, Input, Output> = (setup: Setup) => Promise<Handler<Input, Output>>

export type Order<Setup = unknown, Input = unknown> = Allowance & { setup: Setup; input: Input }

export type Answer = { kind: 'done'; output: unknown } | { kind: 'failed'; reason: string }

/** Without an order, it calls off the one of that id. */
export type ToWorker<Setup = unknown, Input = unknown> = { id: number; order?: Order<Setup, Input> }
export type FromWorker = { id: number; answer: Answer }

/** The last line of a `*.worker.ts` file. */
export function serve<Setup, Input, Output>(load: Worker<Setup, Input, Output>): void {
  const underway = new Map<number, AbortController>()
  let loading: Promise<Handler<Input, Output>> | undefined

  async function fulfil(
    { setup, input, ...allowance }: Order<Setup, Input>,
    signal: AbortSignal
  ): Promise<Answer> {
    let handle: Handler<Input, Output> | undefined
    try {
      handle = await (loading ??= load(setup))
      return { kind: 'done', output: await handle(input, { ...allowance, signal }) }
    } catch (error) {
      if (!handle) loading = undefined
      // The reason reaches the log, and only loading is sure to have seen no user's words.
      const reason = handle ? JSON.stringify(describeError(error)) : String(error)
      return { kind: 'failed', reason }
    }
  }

  process.on('message', async ({ id, order }: ToWorker<Setup, Input>) => {
    if (!order) return underway.get(id)?.abort()
    const caller = new AbortController()
    underway.set(id, caller)
    const answer = await fulfil(order, caller.signal)
    underway.delete(id)
    process.send?.({ id, answer } satisfies FromWorker, () => {})
  })
  process.on('disconnect', () => process.exit())
}
