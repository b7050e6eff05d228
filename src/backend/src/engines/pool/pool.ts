import { Failure } from '@/config/failure'
import type { Log } from '@/config/log'
import type { Demand } from '../engine'
import { type Grant, LONG, Schedule } from './schedule'
import { type Outcome, WorkerProcess } from './worker-process'

export type TaskOptions<Setup> = {
  /** The worker's file inside `engines/`, without `.worker.ts`. File names must be unique. */
  entry: string
  setup: Setup
  /** What one process needs at its peak. */
  memoryMb: number
  /** The most cores that one call can use; 1 unless given. Work too light to count takes 0. */
  maxCores?: number
  maxProcesses?: number
  /**
   * For work that costs less together: how many backlog calls of one job a process takes when no core
   * is free. Calls are of one job if they have the same signal.
   */
  maxBatch?: number
  /** How long a process waits for another call before it gives its memory back. */
  idleMs?: number
  /** Its last process stays until the memory is needed, so that nobody waits for it to load. */
  staysWarm?: boolean
}

export type Task<Input, Output> = {
  /** `demand.urgency` is read again for as long as the call waits, so a getter can raise it. */
  run(input: Input, demand: Demand): Promise<Output>
  /** Ends the task's processes, and rejects its calls. */
  close(): Promise<void>
}

type Kind = Required<TaskOptions<unknown>> & { closed: boolean }
type Member = { kind: Kind; process: WorkerProcess; work?: Work; idleTimer?: NodeJS.Timeout }
/** The calls that a process has in hand, and the cores that they share. */
type Work = { member: Member; calls: Set<Call>; grant: Grant }
type Call = {
  kind: Kind
  input: unknown
  demand: Demand
  isRetry: boolean
  resolve(output: unknown): void
  reject(error: unknown): void
}

const DEFAULTS = {
  maxCores: 1,
  maxProcesses: Infinity,
  maxBatch: 1,
  idleMs: 2 * 60_000,
  staysWarm: false,
  closed: false,
}
const HUNG_AFTER_MS = 10 * 60_000

/** The child processes of every engine, under one budget of cores and memory. */
export class Pool {
  private readonly schedule: Schedule
  private readonly members = new Set<Member>()
  private waiting: Call[] = []

  constructor(
    readonly budget: { cores: number; memoryMb: number },
    private readonly log: Log
  ) {
    this.schedule = new Schedule(budget.cores)
  }

  /** Declares a kind of work. Its processes start when calls need them. */
  task<Setup, Input, Output>(options: TaskOptions<Setup>): Task<Input, Output> {
    const kind = { ...DEFAULTS, ...options }
    return {
      run: (input, demand) => this.run(kind, input, demand) as Promise<Output>,
      close: () => this.close(kind),
    }
  }

  processes(): { entry: string; pid?: number; busy: boolean }[] {
    return [...this.members].map(({ kind, process, work }) => ({
      entry: kind.entry,
      pid: process.pid,
      busy: work !== undefined,
    }))
  }

  private async run(kind: Kind, input: unknown, demand: Demand): Promise<unknown> {
    const { signal } = demand
    signal?.throwIfAborted()
    if (kind.closed) throw new Failure('The engine is closed')
    this.schedule.notice(demand, performance.now())
    let withdraw = (): void => {}
    return new Promise((resolve, reject) => {
      const call = { kind, input, demand, isRetry: false, resolve, reject }
      withdraw = () => this.withdraw(call, signal?.reason)
      signal?.addEventListener('abort', withdraw)
      this.waiting.push(call)
      this.dispatch()
    }).finally(() => signal?.removeEventListener('abort', withdraw))
  }

  private withdraw(call: Call, reason: unknown): void {
    call.reject(reason)
    this.waiting = this.waiting.filter((other) => other !== call)
  }

  private async close(kind: Kind): Promise<void> {
    kind.closed = true
    for (const call of this.waiting) {
      if (call.kind === kind) this.withdraw(call, new Failure('The engine is closed'))
    }
    await Promise.all(this.membersOf(kind).map((member) => this.dismiss(member)))
  }

  private dispatch(): void {
    const queue = this.schedule.order(this.waiting)
    for (const call of queue) {
      // A batch keeps its core for as long as calls join it, so none may overtake to do that.
      const work = this.newWorkFor(call) ?? (call === queue[0] && this.batchFor(call))
      if (!work) continue
      this.waiting = this.waiting.filter((other) => other !== call)
      void this.start(call, work)
      // Serving one user changes whose turn it is.
      return this.dispatch()
    }
  }

  private newWorkFor({ kind, demand }: Call): Work | undefined {
    const cores = Math.min(kind.maxCores, this.schedule.freeCores(demand, performance.now()))
    if (cores === 0 && kind.maxCores > 0) return
    const own = this.membersOf(kind)
    const idle = own.find((member) => !member.work)
    if (!idle && (own.length >= kind.maxProcesses || !this.makeRoom(kind))) return
    const member = idle ?? this.spawn(kind)
    clearTimeout(member.idleTimer)
    member.work = { member, calls: new Set(), grant: this.schedule.grant(demand, cores) }
    return member.work
  }

  private batchFor({ kind, demand }: Call): Work | undefined {
    if (demand.urgency !== 'backlog' || !demand.signal) return
    return this.membersOf(kind)
      .flatMap(({ work }) => work ?? [])
      .filter(({ grant, calls }) => LONG.includes(grant.urgency) && calls.size < kind.maxBatch)
      .filter(({ calls }) => [...calls].every((other) => other.demand.signal === demand.signal))
      .sort((a, b) => a.calls.size - b.calls.size)[0]
  }

  /**
   * Ends idle processes until another of this kind fits in memory. A kind's first process starts in
   * any case, or a small machine could never do that work.
   */
  private makeRoom(kind: Kind): boolean {
    const isFirst = this.membersOf(kind).length === 0
    const fits = (): boolean =>
      [...this.members].reduce((sum, member) => sum + member.kind.memoryMb, kind.memoryMb) <=
      this.budget.memoryMb
    for (const member of this.members) {
      const isSpare = isFirst || this.membersOf(member.kind).length > 1
      if (!fits() && !member.work && isSpare) void this.dismiss(member)
    }
    return isFirst || fits()
  }

  private spawn(kind: Kind): Member {
    const member = { kind, process: new WorkerProcess(kind.entry) }
    this.members.add(member)
    void member.process.ended.then(() => this.dismiss(member))
    return member
  }

  private async start(call: Call, work: Work): Promise<void> {
    const { kind, input, demand } = call
    const { member, calls, grant } = work
    const mayBorrow = this.schedule.hasCoresToLend(demand, performance.now())
    const order = { setup: kind.setup, input, cores: grant.cores, mayBorrow }
    const watchdog = setTimeout(() => member.process.kill(), HUNG_AFTER_MS)
    this.schedule.takeTurn(demand)
    calls.add(call)
    const outcome = await member.process.call(order, demand.signal)
    calls.delete(call)
    clearTimeout(watchdog)
    if (calls.size === 0) this.finish(work)
    if (outcome.kind === 'died') void this.dismiss(member)
    this.settle(call, outcome)
    this.dispatch()
  }

  private finish({ member, grant }: Work): void {
    this.schedule.release(grant)
    member.work = undefined
    member.idleTimer = setTimeout(() => this.retire(member), member.kind.idleMs).unref()
  }

  private settle(call: Call, outcome: Outcome): void {
    if (outcome.kind === 'done') return call.resolve(outcome.output)
    const { entry, closed } = call.kind
    if (outcome.kind === 'failed' || call.isRetry || closed || call.demand.signal?.aborted) {
      return call.reject(new Failure(`The ${entry} worker ${outcome.kind}: ${outcome.reason}`))
    }
    this.log.warn({ worker: entry, reason: outcome.reason }, 'An engine process died')
    call.isRetry = true
    this.waiting.unshift(call)
  }

  private retire(member: Member): void {
    const { kind } = member
    if (!kind.staysWarm || this.membersOf(kind).length > 1) void this.dismiss(member)
  }

  private dismiss(member: Member): Promise<void> {
    clearTimeout(member.idleTimer)
    this.members.delete(member)
    member.process.kill()
    return member.process.ended
  }

  private membersOf(kind: Kind): Member[] {
    return [...this.members].filter((member) => member.kind === kind)
  }
}
