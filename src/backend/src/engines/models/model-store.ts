import { existsSync } from 'node:fs'
import { mkdir, rename, rm } from 'node:fs/promises'
import path from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'
import { lock } from 'proper-lockfile'
import { SetupError } from '@/config/setup-error'
import type { Progress } from '../preparation'
import { download } from './download'
import type { Model } from './model'

const WORTH_REPORTING_BYTES = 10e6

function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return 'unknown cause'
  if (error.cause) return reasonOf(error.cause)
  return 'code' in error ? String(error.code) : error.message
}

/** The models on disk. Any number of processes can share the folder. */
export class ModelStore {
  constructor(
    private readonly root: string,
    private readonly hubUrl: string
  ) {}

  folderOf(model: Model): string {
    return path.join(this.root, model.repository, model.revision)
  }

  /** Downloads what is missing of the model, and gives its folder. */
  async fetch(model: Model, progress: Progress): Promise<string> {
    const folder = this.folderOf(model)
    const onProgress = (bytes: number, totalBytes: number): void => {
      if (totalBytes < WORTH_REPORTING_BYTES) return
      const percent = 10 * Math.floor((10 * bytes) / totalBytes)
      progress.report(
        `Downloading ${model.name}: ${percent}% of ${Math.round(totalBytes / 1e6)} MB`
      )
    }
    for (const { name, sha256 } of model.files) {
      const url = `${this.hubUrl}/${model.repository}/resolve/${model.revision}/${name}`
      const target = path.join(folder, name)
      await this.makeOnce(target, progress, (signal) =>
        download({ url, target, sha256, signal, onProgress })
      ).catch((error: unknown) => {
        // Anyone can read this in /health, so it names no path of the server.
        throw new SetupError(
          `Cannot download ${model.name} (${reasonOf(error)}): check the connection and the disk, or put its ${name} in MODELS_DIR/${model.repository}/${model.revision}.`
        )
      })
    }
    return folder
  }

  /**
   * Gives the folder `name` inside the model's own, downloading the model and having `convert` fill
   * that folder if it is not there yet. Change `name` whenever `convert` writes something new.
   */
  async derive(
    model: Model,
    name: string,
    progress: Progress,
    convert: (folders: { source: string; target: string }) => Promise<unknown>
  ): Promise<string> {
    const folder = path.join(this.folderOf(model), name)
    if (existsSync(folder)) return folder
    const source = await this.fetch(model, progress)
    await this.makeOnce(folder, progress, async (signal) => {
      progress.report(`Converting ${model.name}`)
      const target = `${folder}.part`
      await rm(target, { recursive: true, force: true })
      await mkdir(target)
      await convert({ source, target })
      signal.throwIfAborted()
      await rename(target, folder)
    })
    return folder
  }

  /** Runs `make` unless `target` exists, or waits for the process that is already making it. */
  private async makeOnce(
    target: string,
    { signal, report }: Progress,
    make: (signal: AbortSignal) => Promise<void>
  ): Promise<void> {
    while (!existsSync(target)) {
      await mkdir(path.dirname(target), { recursive: true })
      const lost = new AbortController()
      const release = await lock(target, {
        realpath: false,
        stale: 20_000,
        update: 2000,
        onCompromised: (error) => lost.abort(error),
      }).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ELOCKED') throw error
      })
      if (!release) {
        report('Waiting for another process to finish fetching the model')
        await sleep(500, undefined, { signal })
        continue
      }
      try {
        if (!existsSync(target)) await make(AbortSignal.any([signal, lost.signal]))
      } finally {
        await release()
      }
    }
  }
}
