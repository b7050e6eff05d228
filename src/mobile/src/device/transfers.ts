import * as fs from '@dr.pogodin/react-native-fs'
import type { Answer, Files, Transfer } from '@/services/storage'

const CONNECT_TIMEOUT_MS = 15_000
const READ_TIMEOUT_MS = 60_000
const PROGRESS_INTERVAL_MS = 200

const contentTypeIn = (headers?: Record<string, string>): string =>
  new Headers(headers).get('content-type') ?? ''

/** Rejects at the abort itself, since a stalled transfer may not notice that it was stopped. */
function untilAborted<T>(work: Promise<T>, stop: () => void, signal?: AbortSignal): Promise<T> {
  return new Promise((resolve, reject) => {
    const abort = () => {
      stop()
      reject(new Error('The transfer was aborted'))
    }
    signal?.addEventListener('abort', abort)
    work.then(resolve, reject).finally(() => signal?.removeEventListener('abort', abort))
    if (signal?.aborted) abort()
  })
}

export async function upload(transfer: Transfer): Promise<Answer> {
  const { path, url, headers, signal, onProgress } = transfer
  // iOS replaces the Content-Type header with the file's type.
  const filetype = contentTypeIn(headers)

  const { jobId, promise } = fs.uploadFiles({
    toUrl: url,
    method: 'PUT',
    headers,
    binaryStreamOnly: true,
    files: [{ filename: 'body', filepath: path, filetype }],
    progress: onProgress && reportProgress,
  })

  // The library tells every listener about every upload.
  function reportProgress(sent: fs.UploadProgressCallbackArgT): void {
    if (sent.jobId === jobId) onProgress?.(sent.totalBytesSent / sent.totalBytesExpectedToSend)
  }

  // From status 400 up, the library rejects with the answer attached.
  const answered = promise.catch((error: Error & { result?: fs.UploadResultT }) => {
    if (!error.result) throw error
    return error.result
  })
  const { statusCode, body } = await untilAborted(answered, () => fs.stopUpload(jobId), signal)
  return { status: statusCode, body }
}

export function download(transfer: Transfer): ReturnType<Files['download']> {
  const { path, url, headers, signal, onProgress } = transfer

  return new Promise((resolve, reject) => {
    const { jobId, promise } = fs.downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      connectionTimeout: CONNECT_TIMEOUT_MS,
      readTimeout: READ_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress({ bytesWritten, contentLength }) {
        if (contentLength > 0) onProgress?.(bytesWritten / contentLength)
      },
      // iOS never settles a download that was cut off but could be resumed.
      resumable: () => reject(new Error('The download was cut off')),
    })
    untilAborted(promise, () => fs.stopDownload(jobId), signal)
      .then(({ statusCode: status, body, headers: received }) =>
        resolve({ status, body: body ?? '', contentType: contentTypeIn(received) })
      )
      .catch(reject)
  })
}
