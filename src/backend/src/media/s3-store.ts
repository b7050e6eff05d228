import type { Readable } from 'node:stream'
import {
  DeleteObjectCommand,
  GetObjectCommand,
  paginateListObjectsV2,
  S3Client,
} from '@aws-sdk/client-s3'
import { Upload } from '@aws-sdk/lib-storage'
import pLimit from 'p-limit'
import type { MediaStore } from './media-store'

export type S3Settings = {
  endpoint: string
  bucket: string
  region: string
  credentials: { accessKeyId: string; secretAccessKey: string }
}

export function createS3Store({ bucket: Bucket, ...connection }: S3Settings): MediaStore {
  const client = new S3Client({
    ...connection,
    forcePathStyle: true,
    // Many compatible stores refuse the newer checksums, which deleting in batches also needs.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 5000,
      socketTimeout: 30_000,
      // Each listener holds a connection, and must not make uploads queue.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  })
  const deletions = pLimit(16)
  return {
    async put(Key, Body) {
      await new Upload({ client, params: { Bucket, Key, Body }, queueSize: 2 }).done()
    },
    async read(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`
      const { Body } = await client.send(new GetObjectCommand({ Bucket, Key, Range }))
      return Body as Readable
    },
    async removeUnder(prefix) {
      for await (const page of paginateListObjectsV2(
        { client },
        { Bucket, Prefix: `${prefix}/` }
      )) {
        await deletions.map(page.Contents ?? [], ({ Key }) =>
          client.send(new DeleteObjectCommand({ Bucket, Key }))
        )
      }
    },
  }
}
