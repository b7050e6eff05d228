import type * as z from 'zod'
import type { ApiClient, RequestOptions } from '@/api/api-client'
import type { Clip } from '../store/take'

/** For requests that are answered only once an engine has done its work. */
export const ENGINE_TIMEOUT_MS = 120_000

export const putClip = <Result>(
  api: ApiClient,
  path: string,
  { bytes, mimeType }: Clip,
  schema: z.ZodType<Result>,
  params?: RequestOptions['params']
): Promise<Result> =>
  api.put(path, bytes, schema, {
    params,
    headers: { 'Content-Type': mimeType },
    timeoutMs: ENGINE_TIMEOUT_MS,
  })
