import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { SetupError } from '@hearleaf/backend/src/config/setup-error'
import type { Recording } from '@hearleaf/backend/src/features/formatting/transcript'
import { langSchema, markSchema } from '@hearleaf/contracts'
import * as z from 'zod'

/** The pace given to segments that come without times. */
const MS_PER_LETTER = 70

const recordingSchema = z.object({
  lang: langSchema,
  segments: z.array(
    z.object({
      text: z.string(),
      index: z.int().min(0).optional(),
      startMs: z.number().min(0).optional(),
      endMs: z.number().min(0).optional(),
    })
  ),
  recordedAt: z.coerce.date().optional(),
  timeZone: z.string().nullish(),
  marks: z.array(markSchema).optional(),
})

function parseJson(text: string, file: string): unknown {
  try {
    return JSON.parse(text.trimStart())
  } catch {
    throw new SetupError(`${file} is not JSON.`)
  }
}

/** Reads a JSON file of `{lang, segments}`. A path counts from where npm was called. */
export async function readRecording(file: string): Promise<Recording> {
  const text = await readFile(path.resolve(process.env.INIT_CWD ?? '', file), 'utf8').catch(() => {
    throw new SetupError(`Cannot read ${file}.`)
  })
  const parsed = recordingSchema.safeParse(parseJson(text, file))
  if (!parsed.success) {
    throw new SetupError(`${file} is not a transcript:\n${z.prettifyError(parsed.error)}`)
  }
  let endMs = 0
  const segments = parsed.data.segments.map((segment, position) => {
    const { text, index = position, startMs = endMs } = segment
    endMs = segment.endMs ?? startMs + text.length * MS_PER_LETTER
    return { text, index, startMs, endMs }
  })
  return { ...parsed.data, segments }
}
