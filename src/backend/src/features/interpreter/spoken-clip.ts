import type { IncomingMessage } from 'node:http'
import { buffer } from 'node:stream/consumers'
import { LIMITS, LONGEST_CLIP_MS, samplesToMs } from '@hearleaf/contracts'
import { applyDecorators } from '@nestjs/common'
import { ApiBody, ApiConsumes } from '@nestjs/swagger'
import { BYTES } from '@/http/gives'
import { Refusal } from '@/http/refusal'
import { decodeClip } from '@/media/clip'
import { inspectAudio } from '@/media/encoded-audio'
import { readUpload } from '@/media/upload'

export const TakesClip = (): MethodDecorator =>
  applyDecorators(ApiConsumes('audio/wav', 'audio/aac'), ApiBody(BYTES))

/** The samples of a spoken turn. They stay in memory, and are never stored. */
export async function readClip(request: IncomingMessage): Promise<Float32Array> {
  const bytes = await buffer(readUpload(request, LIMITS.chunkBytes, 'clip_too_long'))
  if (samplesToMs(inspectAudio(bytes).samples) > LONGEST_CLIP_MS) throw new Refusal('clip_too_long')
  return decodeClip(bytes)
}
