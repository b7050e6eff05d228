import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process'
import { once } from 'node:events'
import { SAMPLE_RATE } from '@hearleaf/contracts'
import { Failure } from '@/config/failure'
import { SetupError } from '@/config/setup-error'

/** ffmpeg's exit code after SIGINT or SIGTERM. */
const INTERRUPTED = 255
const KEPT_MESSAGE_CHARACTERS = 4000

/** Describes the timeline's own samples, as an input or an output. */
export const PCM_ARGUMENTS = ['-f', 's16le', '-ar', String(SAMPLE_RATE), '-ac', '1']

export type Conversion = {
  child: ChildProcessWithoutNullStreams
  /**
   * Rejects where the program could not run or was killed, which says nothing about the audio.
   * `messages` can quote a file's tags, so it must not be logged.
   */
  finished: Promise<{ succeeded: boolean; messages: string }>
}

export function convert(
  program: 'ffmpeg' | 'ffprobe',
  args: string[],
  signal?: AbortSignal
): Conversion {
  const child = spawn(program, ['-v', 'warning', ...args], { signal, killSignal: 'SIGKILL' })
  let messages = ''
  child.stderr.on('data', (text) => (messages = (messages + text).slice(-KEPT_MESSAGE_CHARACTERS)))
  // A program that gives up closes its input early. Its exit code tells the rest.
  child.stdin.on('error', () => {})
  const finished = once(child, 'close').then(([code]) => {
    if (code === null || code === INTERRUPTED) throw new Failure(`${program} was killed`)
    if (messages.includes('No space left on device')) throw new Failure('The disk is full')
    return { succeeded: code === 0, messages }
  })
  // Callers may still be feeding the program when it fails.
  finished.catch(() => {})
  return { child, finished }
}

export async function requireFfmpeg(): Promise<void> {
  const check = (program: 'ffmpeg' | 'ffprobe'): Promise<unknown> =>
    convert(program, ['-version']).finished.catch((cause: unknown) => {
      throw new SetupError(`Cannot run ${program}: install ffmpeg, and put it on the PATH.`, {
        cause,
      })
    })
  await Promise.all([check('ffmpeg'), check('ffprobe')])
}
