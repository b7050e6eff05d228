import { type ChildProcess, fork, type ForkOptions } from 'node:child_process'
import { createRequire } from 'node:module'
import path from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'
import { packagePath } from '@/config/package-path'
import type { Answer, FromWorker, Order, ToWorker } from './serve'

/** The build puts every worker beside this module. From source, tsx reads the TypeScript. */
function forkWorker(entry: string): ChildProcess {
  const self = fileURLToPath(import.meta.url)
  const options: ForkOptions = {
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    execArgv: [],
    // Asks Linux for large pages, in which a model's weights are read about a tenth faster.
    env: { GLIBC_TUNABLES: 'glibc.malloc.hugetlb=1', ...process.env },
  }
  if (!self.endsWith('.ts')) {
    return fork(path.resolve(self, `../${path.basename(entry)}.worker.js`), options)
  }
  return fork(path.resolve(self, '../..', `${entry}.worker.ts`), {
    ...options,
    execArgv: ['--import', pathToFileURL(createRequire(self).resolve('tsx')).href],
    env: { ...options.env, TSX_TSCONFIG_PATH: packagePath('@hearleaf/backend', 'tsconfig.json') },
  })
}

export type Outcome = Answer | { kind: 'died'; reason: string }

/** One child process, and the calls that it has yet to answer. */
export class WorkerProcess {
  readonly ended: Promise<void>
  private readonly child: ChildProcess
  private readonly unanswered = new Map<number, (outcome: Outcome) => void>()
  private lastId = 0

  constructor(entry: string) {
    this.child = forkWorker(entry)
    this.child.on('message', ({ id, answer }: FromWorker) => this.unanswered.get(id)?.(answer))
    this.ended = new Promise<string>((resolve) => {
      this.child.once('exit', (code, signal) => resolve(signal ?? `exit code ${code}`))
      this.child.on('error', (error) => resolve(error.message))
    }).then((reason) => {
      this.kill()
      for (const settle of this.unanswered.values()) settle({ kind: 'died', reason })
    })
  }

  get pid(): number | undefined {
    return this.child.pid
  }

  async call(order: Order, signal?: AbortSignal): Promise<Outcome> {
    const id = ++this.lastId
    const abort = (): void => this.send({ id })
    signal?.addEventListener('abort', abort)
    const outcome = await new Promise<Outcome>((resolve) => {
      this.unanswered.set(id, resolve)
      this.send({ id, order })
    })
    signal?.removeEventListener('abort', abort)
    this.unanswered.delete(id)
    return outcome
  }

  kill(): void {
    this.child.kill('SIGKILL')
  }

  private send(message: ToWorker): void {
    this.child.send(message)
  }
}
