import { Injectable } from '@nestjs/common'
import { sql } from 'drizzle-orm'
import { Database } from '@/database/database'

@Injectable()
export class WaitingJobsRepository {
  constructor(private readonly database: Database) {}

  /** Takes the keys that were given to `Jobs.add`, which stores them behind the job's name. */
  async removeByKeys(keys: string[]): Promise<void> {
    await this.database.orm.execute(sql`
      select graphile_worker.remove_job(key) from graphile_worker.jobs
      where split_part(key, ':', 2) = any(${sql.param(keys)})`)
  }
}
