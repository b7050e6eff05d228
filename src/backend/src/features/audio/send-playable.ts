import { pipeline } from 'node:stream/promises'
import type { Request, Response } from 'express'
import type { Playable } from './playback.service'

const UNSATISFIABLE = -1

/** Answers with the whole file, or with the one range that was asked for. */
export async function sendPlayable(
  { id, size, open }: Playable,
  request: Request,
  response: Response
): Promise<void> {
  const etag = `"${id}"`
  response.set({ ETag: etag, 'Accept-Ranges': 'bytes', 'Cache-Control': 'private, no-cache' })
  const isSameFile = (request.get('If-Range') ?? etag) === etag
  const ranges = isSameFile ? request.range(size, { combine: true }) : undefined
  if (ranges === UNSATISFIABLE) {
    response.status(416).set('Content-Range', `bytes */${size}`).end()
    return
  }
  const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined
  const bytes = await open(range)
  if (range) response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${size}`)
  response
    .type('audio/mp4')
    .set('Content-Length', String(range ? range.end - range.start + 1 : size))
  await pipeline(bytes, response)
}
