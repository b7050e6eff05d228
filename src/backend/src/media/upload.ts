import type { IncomingMessage } from 'node:http'
import type { ErrorCode } from '@hearleaf/contracts'
import { Refusal } from '@/http/refusal'

/** A request's body in parts. Past the limit it is refused, at once where its length was declared. */
export async function* readUpload(
  request: IncomingMessage,
  maxBytes: number,
  tooLarge: ErrorCode
): AsyncGenerator<Buffer> {
  if (Number(request.headers['content-length']) > maxBytes) throw new Refusal(tooLarge)
  let bytes = 0
  try {
    for await (const part of request.iterator({ destroyOnReturn: false })) {
      bytes += part.length
      if (bytes > maxBytes) throw new Refusal(tooLarge)
      yield part
    }
  } finally {
    // Most clients read an answer only after they have sent everything.
    request.resume()
  }
}
