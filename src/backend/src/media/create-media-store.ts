import path from 'node:path'
import envPaths from 'env-paths'
import * as z from 'zod'
import { type Environment, parseEnvironment } from '@/config/environment'
import { createFolderStore } from './folder-store'
import type { MediaStore } from './media-store'

const NEEDED = 'set it too, or unset S3_BUCKET to keep audio in a folder.'

const choiceSchema = z.object({
  MEDIA_DIR: z.string().optional(),
  S3_BUCKET: z.string().optional(),
})

const s3Schema = z.object({
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: "set it to the store's http(s) address." }),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY: z.string(NEEDED),
  S3_SECRET_KEY: z.string(NEEDED),
})

export async function createMediaStore(environment: Environment): Promise<MediaStore> {
  const { MEDIA_DIR, S3_BUCKET } = parseEnvironment(choiceSchema, environment)
  if (!S3_BUCKET) {
    return createFolderStore(
      MEDIA_DIR ?? path.join(envPaths('hearleaf', { suffix: '' }).data, 'media')
    )
  }
  const given = parseEnvironment(s3Schema, environment)
  // The SDK is large, so only a server that uses it loads it.
  const { createS3Store } = await import('./s3-store')
  return createS3Store({
    endpoint: given.S3_ENDPOINT,
    bucket: S3_BUCKET,
    region: given.S3_REGION,
    credentials: { accessKeyId: given.S3_ACCESS_KEY, secretAccessKey: given.S3_SECRET_KEY },
  })
}
