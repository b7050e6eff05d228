import { errorBodySchema } from '@hearleaf/contracts'
import axios from 'axios'
import * as z from 'zod'
import type { Answer, Files, Transfer } from '@/services/storage'
import { ApiError } from './api-error'
import type { Connection } from './connection'
import { parseJson } from './parse-json'

const TIMEOUT_MS = 20_000
const NO_CONTENT = 204
const TOO_LARGE = 413
/** Stands in for an answer whose body is a file. */
const FILE_RECEIVED: Answer = { status: NO_CONTENT, body: '' }

/** The schema of a route that answers 204. */
export const noContent = z.void()

export type ApiTransport = {
  serverUrl: string
  files: Pick<Files, 'upload' | 'download'>
  connection: Connection
}

export type Credentials = {
  /** With null, a request fails as `unauthorized` without being sent. */
  token(): string | null
  onRefused?(token: string): void
}

export type RequestOptions = {
  params?: Record<string, string | number | undefined>
  headers?: Record<string, string>
  signal?: AbortSignal
  timeoutMs?: number
}

type FileTransfer = Omit<Transfer, 'url' | 'headers'> & { headers?: Transfer['headers'] }
type Target = Pick<Transfer, 'url' | 'headers'>
type Call = <Result>(
  path: string,
  body: unknown,
  schema: z.ZodType<Result>,
  options?: RequestOptions
) => Promise<Result>

/** Parses every answer with its contract, and fails only with an `ApiError`. */
export class ApiClient {
  readonly post = this.caller('POST')
  readonly put = this.caller('PUT')
  readonly patch = this.caller('PATCH')
  readonly delete = this.caller('DELETE')

  constructor(
    private readonly transport: ApiTransport,
    private readonly credentials?: Credentials
  ) {}

  withCredentials(credentials: Credentials): ApiClient {
    return new ApiClient(this.transport, credentials)
  }

  get<Result>(path: string, schema: z.ZodType<Result>, options?: RequestOptions): Promise<Result> {
    return this.caller('GET')(path, undefined, schema, options)
  }

  upload<Result>(path: string, file: FileTransfer, schema: z.ZodType<Result>): Promise<Result> {
    return this.exchange(path, schema, file, (target) =>
      this.transport.files.upload({ ...file, ...target })
    )
  }

  /** Only its type tells the file from a Wi-Fi login page. */
  download(path: string, mimeType: string, file: FileTransfer): Promise<void> {
    return this.exchange(path, noContent, file, async (target) => {
      const answer = await this.transport.files.download({ ...file, ...target })
      return answer.status === 200 && answer.contentType.startsWith(mimeType)
        ? FILE_RECEIVED
        : answer
    })
  }

  async postForAudio(path: string, body: unknown, options: RequestOptions): Promise<Uint8Array> {
    const { signal, timeoutMs = TIMEOUT_MS } = options
    let bytes = new Uint8Array()
    await this.exchange(path, noContent, options, async ({ url, headers }) => {
      const answer = await axios.post<ArrayBuffer>(url, body, {
        headers,
        signal,
        timeout: timeoutMs,
        responseType: 'arraybuffer',
        validateStatus: null,
      })
      bytes = new Uint8Array(answer.data)
      // Hermes has no TextDecoder, and a refusal is a short text in ASCII.
      return String(answer.headers['content-type']).startsWith('audio/')
        ? FILE_RECEIVED
        : { status: answer.status, body: String.fromCharCode(...bytes.subarray(0, 1000)) }
    })
    return bytes
  }

  private caller(method: string): Call {
    return (path, body, schema, { params, headers, signal, timeoutMs = TIMEOUT_MS } = {}) =>
      this.exchange(path, schema, { headers, signal }, async (target) => {
        const { status, data } = await axios.request<string>({
          ...target,
          method,
          // axios sends the whole buffer behind a view, so the bytes get a buffer of their own.
          data: body instanceof Uint8Array ? new Uint8Array(body).buffer : body,
          params,
          signal,
          timeout: timeoutMs,
          responseType: 'text',
          validateStatus: null,
        })
        return { status, body: data }
      })
  }

  private async exchange<Result>(
    path: string,
    schema: z.ZodType<Result>,
    { headers, signal }: Pick<FileTransfer, 'headers' | 'signal'>,
    send: (target: Target) => Promise<Answer>
  ): Promise<Result> {
    const token = this.credentials?.token()
    if (token === null) throw new ApiError('unauthorized')
    try {
      const answer = await send({
        url: this.transport.serverUrl + path,
        headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
      })
      const result = readAnswer(answer, schema)
      this.transport.connection.report(true)
      return result
    } catch (error) {
      const failure = error instanceof ApiError ? error : new ApiError('offline')
      if (!signal?.aborted) this.transport.connection.report(failure.code !== 'offline')
      if (token && failure.code === 'unauthorized') this.credentials?.onRefused?.(token)
      throw failure
    }
  }
}

/** A newer server may refuse with a code that this build does not know. */
const refusalSchema = errorBodySchema.extend({
  code: z.string().pipe(errorBodySchema.shape.code.catch('internal')),
})

function readAnswer<Result>({ status, body }: Answer, schema: z.ZodType<Result>): Result {
  // A proxy's own limit is a refusal too, or a large import would be sent again for ever.
  if (status === TOO_LARGE && !parseJson(body)) throw new ApiError('too_large')
  if (status >= 300) throw new ApiError(refusalSchema.parse(parseJson(body)).code)
  return schema.parse(status === NO_CONTENT ? undefined : JSON.parse(body))
}
