import type { IncomingMessage } from 'node:http'
import { buffer } from 'node:stream/consumers'
import { type ErrorCode, LIMITS, LONGEST_CLIP_MS, samplesToMs } from '@hearleaf/contracts'
import { applyDecorators } from '@nestjs/common'
import { ApiBody, ApiConsumes } from '@nestjs/swagger'
import { BYTES } from '@/http/gives'
import { Refusal } from '@/http/refusal'
import { decodeClip } from '@/media/clip'
import { inspectAudio } from '@/media/encoded-audio'
import { readUpload } from '@/media/upload'

export const TakesClip = (): MethodDecorator =>
  applyDecorators(ApiConsumes('audio/wav', 'audio/aac'), ApiBody(BYTES))

/** The samples of a clip, which is by default a spoken turn. They stay in memory. */
export async function readClip(
  request: IncomingMessage,
  longestMs: number = LONGEST_CLIP_MS,
  tooLong: ErrorCode = 'clip_too_long'
): Promise<Int16Array> {
  const bytes = await buffer(readUpload(request, LIMITS.chunkBytes, tooLong))
  if (samplesToMs(inspectAudio(bytes).samples) > longestMs) throw new Refusal(tooLong)
  return decodeClip(bytes)
}
