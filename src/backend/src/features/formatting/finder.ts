import type { DocumentBody } from '@hearleaf/contracts'
import type { OnApplicationShutdown } from '@nestjs/common'
import type { Log } from '@/config/log'
import { Pool, type Task } from '@/engines/pool/pool'
import { Refusal } from '@/http/refusal'
import type { FinderInput, FinderOutput, Plan, Subject, Worded } from './finding'

/** With two, a memo need not wait for a 12-hour note. */
const PROCESSES = 2
const MEMORY_MB = 250

const REHEARSAL: Subject = {
  recording: {
    lang: 'en',
    segments: [
      { index: 0, startMs: 0, endMs: 3000, text: 'A lecture is a talk about one subject.' },
    ],
  },
  docType: 'lecture',
  hasModel: false,
}

/** Finds documents away from the event loop, since a long note takes seconds and live text cannot wait. */
export class Finder implements OnApplicationShutdown {
  constructor(private readonly task: Task<FinderInput, FinderOutput>) {}

  onApplicationShutdown(): Promise<void> {
    return this.task.close()
  }

  find(userId: string, subject: Subject): Promise<Plan> {
    return this.ask(userId, { subject })
  }

  /** Checks the model's lines against what was said, and gives the body with those that hold. */
  revise(userId: string, subject: Subject, worded: Worded): Promise<DocumentBody> {
    return this.ask(userId, { subject, worded })
  }

  private async ask<Result>(userId: string, input: FinderInput): Promise<Result> {
    const output = await this.task.run(input, { urgency: 'backlog', userId })
    if ('refusal' in output) throw new Refusal(output.refusal)
    return output.result as Result
  }
}

/** Its pool is its own, so that a found document never queues behind the engines' backlog. */
export function startFinder(log: Log): Finder {
  const pool = new Pool({ cores: PROCESSES, memoryMb: PROCESSES * MEMORY_MB }, log)
  const entry = '../features/formatting/finder'
  const finder = new Finder(pool.task({ entry, setup: null, memoryMb: MEMORY_MB, staysWarm: true }))
  // Loading takes longer than finding, and the first user should not wait for it.
  finder.find('server', REHEARSAL).catch((err: unknown) => log.debug({ err }, 'The finder is cold'))
  return finder
}
