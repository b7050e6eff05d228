import { Injectable } from '@nestjs/common'
import { getTableName } from 'drizzle-orm'
import { RateLimiterPostgres } from 'rate-limiter-flexible'
import { Signer } from '@/config/signer'
import { Database } from '@/database/database'
import { Refusal } from '@/http/refusal'
import { attempts } from './attempts.table'

const WINDOW_SECONDS = 15 * 60

/** How many attempts each key may use in 15 minutes, counted over all servers. */
export type AttemptLimits = Record<string, number>

/** A whole lecture hall can share one network address. */
export const PER_ADDRESS = 300

/** The tightest limit comes first, so that one stranger cannot lock the owner out everywhere. */
export const emailLimits = (
  action: string,
  email: string,
  address: string,
  most = 10
): AttemptLimits => ({
  [`${action} as ${email} from ${address}`]: most,
  [`${action} from ${address}`]: PER_ADDRESS,
  [`${action} as ${email}`]: 10 * most,
})

@Injectable()
export class AttemptsService {
  private readonly counter: RateLimiterPostgres

  constructor(
    database: Database,
    private readonly signer: Signer
  ) {
    this.counter = new RateLimiterPostgres({
      storeClient: database.pool,
      storeType: 'pool',
      tableName: getTableName(attempts),
      tableCreated: true,
      points: 0,
      duration: WINDOW_SECONDS,
    })
  }

  /** Counts one attempt against each key, and refuses past a limit. Call outside transactions. */
  async count(limits: AttemptLimits): Promise<void> {
    for (const [key, limit] of Object.entries(limits)) {
      const { consumedPoints } = await this.counter.penalty(this.disguise(key))
      if (consumedPoints > limit) throw new Refusal('too_many_attempts')
    }
  }

  /** Limits failures only. An attempt is counted first, so that parallel guesses cannot outrun it. */
  async limitFailures<T>(limits: AttemptLimits, attempt: () => Promise<T>): Promise<T> {
    await this.count(limits)
    const result = await attempt()
    for (const key of Object.keys(limits)) await this.counter.reward(this.disguise(key))
    return result
  }

  /** Keys hold emails and network addresses, which are not to be stored. */
  private disguise(key: string): string {
    return this.signer.digestOf(key)
  }
}
