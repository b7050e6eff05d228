import { Failure } from '@/config/failure'
import { convert, PCM_ARGUMENTS } from './ffmpeg'

/** MP4 lists every frame, so players seek in it exactly. The list goes first, for streaming. */
const outputArguments = (file: string): string[] => [
  '-movflags',
  '+faststart',
  '-f',
  'ipod',
  '-y',
  file,
]

async function feed(
  args: string[],
  parts: AsyncIterable<Uint8Array>,
  signal: AbortSignal
): Promise<boolean> {
  const { child, finished } = convert('ffmpeg', args, signal)
  try {
    for await (const part of parts) {
      const hasGivenUp = await new Promise((resolve) => child.stdin.write(part, resolve))
      if (hasGivenUp) break
    }
  } finally {
    child.stdin.end()
    await finished
  }
  return (await finished).succeeded
}

/** Repacks ADTS frames as they are. They are decoded on the side, and false means that one is damaged. */
export function repackAdts(
  frames: AsyncIterable<Uint8Array>,
  file: string,
  signal: AbortSignal
): Promise<boolean> {
  const input = ['-xerror', '-f', 'aac', '-i', 'pipe:0']
  return feed([...input, '-c', 'copy', ...outputArguments(file), '-f', 'null', '-'], frames, signal)
}

export async function encodePcm(
  pcm: AsyncIterable<Uint8Array>,
  file: string,
  signal: AbortSignal
): Promise<void> {
  const codec = ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '40k']
  const args = [...PCM_ARGUMENTS, '-i', 'pipe:0', ...codec, ...outputArguments(file)]
  if (!(await feed(args, pcm, signal))) throw new Failure('ffmpeg could not encode AAC')
}
