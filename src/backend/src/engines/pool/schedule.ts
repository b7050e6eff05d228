import { type Demand, URGENCIES, type Urgency } from '../engine'

/** Each may always run one call, even on a full machine: the system then shares the cores out. */
const PRESSING: readonly Urgency[] = ['overdueLive', 'turn', 'draft']
/** Holds a core for seconds, so it leaves one alone while anyone is live. */
export const LONG: readonly Urgency[] = ['live', 'backlog', 'wording']
/** Shows that someone is reading along, and will soon want more. */
const LIVE: readonly Urgency[] = ['turn', 'draft', 'liveTranslation']
const LIVE_LINGERS_MS = 30_000

export type Grant = { urgency: Urgency; cores: number }

/** Decides whose work goes next, and on how many cores. */
export class Schedule {
  private readonly grants = new Set<Grant>()
  private readonly lastTurns = new Map<string, number>()
  private turn = 0
  private liveUntil = 0

  constructor(private readonly cores: number) {}

  notice({ urgency }: Demand, now: number): void {
    if (LIVE.includes(urgency)) this.liveUntil = now + LIVE_LINGERS_MS
  }

  /** Most urgent first, then the user who was served longest ago, then by arrival. */
  order<Call extends { demand: Demand }>(waiting: readonly Call[]): Call[] {
    if (waiting.length === 0 && this.grants.size === 0) this.lastTurns.clear()
    const rank = ({ demand }: Call): number => URGENCIES.indexOf(demand.urgency)
    const lastTurn = ({ demand }: Call): number => this.lastTurns.get(demand.userId) ?? 0
    return waiting.toSorted((a, b) => rank(a) - rank(b) || lastTurn(a) - lastTurn(b))
  }

  freeCores({ urgency }: Demand, now: number): number {
    const free = Math.max(0, this.cores - this.heldBy(URGENCIES))
    if (PRESSING.includes(urgency) && this.heldBy([urgency]) === 0) return Math.max(1, free)
    if (!LONG.includes(urgency) || now >= this.liveUntil) return free
    const leftForLong = Math.max(1, this.cores - 1) - this.heldBy([...LONG, 'overdueLive'])
    return Math.max(0, Math.min(free, leftForLong))
  }

  hasCoresToLend({ urgency }: Demand, now: number): boolean {
    const areKeptForLive = !LIVE.includes(urgency) && now < this.liveUntil
    return !areKeptForLive && this.heldBy(URGENCIES) < this.cores
  }

  takeTurn({ userId }: Demand): void {
    this.lastTurns.set(userId, ++this.turn)
  }

  grant({ urgency }: Demand, cores: number): Grant {
    const grant = { urgency, cores }
    this.grants.add(grant)
    return grant
  }

  release(grant: Grant): void {
    this.grants.delete(grant)
  }

  private heldBy(urgencies: readonly Urgency[]): number {
    return [...this.grants]
      .filter((grant) => urgencies.includes(grant.urgency))
      .reduce((sum, grant) => sum + grant.cores, 0)
  }
}
