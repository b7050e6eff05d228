import { type ChildProcess, fork, type ForkOptions } from 'node:child_process'
import { createRequire } from 'node:module'
import path from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'
import { packagePath } from '@/config/package-path'
import type { FromWorker, ToWorker } from './serve'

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

export type Outcome = FromWorker | { kind: 'died'; reason: string }

/** One child process, which takes one call at a time. */
export class WorkerProcess {
  readonly ended: Promise<void>
  private readonly child: ChildProcess
  private settle?: (outcome: Outcome) => void

  constructor(entry: string) {
    this.child = forkWorker(entry)
    this.child.on('message', (reply: FromWorker) => this.settle?.(reply))
    this.ended = new Promise<string>((resolve) => {
      this.child.once('exit', (code, signal) => resolve(signal ?? `exit code ${code}`))
      this.child.on('error', (error) => resolve(error.message))
    }).then((reason) => {
      this.kill()
      this.settle?.({ kind: 'died', reason })
    })
  }

  get pid(): number | undefined {
    return this.child.pid
  }

  call(setup: unknown, input: unknown, cores: number): Promise<Outcome> {
    return new Promise((resolve) => {
      this.settle = resolve
      this.send({ kind: 'call', setup, input, cores })
    })
  }

  abort(): void {
    this.send({ kind: 'abort' })
  }

  kill(): void {
    this.child.kill('SIGKILL')
  }

  private send(message: ToWorker): void {
    this.child.send(message)
  }
}
