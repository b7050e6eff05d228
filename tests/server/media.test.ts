import { randomBytes, randomUUID } from 'node:crypto'
import { Readable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { SetupError } from '@hearleaf/backend/src/config/setup-error'
import { decodeClip } from '@hearleaf/backend/src/media/clip'
import { createMediaStore } from '@hearleaf/backend/src/media/create-media-store'
import { inScratchFolder } from '@hearleaf/backend/src/media/scratch-folder'
import { expect, test } from 'vitest'
import { encoded, saying, wavOf } from '../support/notes'

/** As http://ACCESS_KEY:SECRET_KEY@HOST:PORT/BUCKET. */
const { TEST_S3_URL } = process.env

async function expectWorkingStore(environment) {
  const store = await createMediaStore(environment)
  const user = randomUUID()
  const large = randomBytes(11 * 1024 ** 2)
  await store.put(`${user}/note/large`, Readable.from([large]))
  await store.put(`${user}/note-2/small`, Buffer.from('0123456789'))
  expect(large.equals(await buffer(await store.read(`${user}/note/large`)))).toBe(true)

  await store.removeUnder(`${user}/note`)
  await expect(store.read(`${user}/note/large`)).rejects.toThrow()
  expect(String(await buffer(await store.read(`${user}/note-2/small`, { start: 2, end: 4 })))).toBe(
    '234'
  )
  await store.removeUnder(user)
  await expect(store.read(`${user}/note-2/small`)).rejects.toThrow()
}

test('a folder keeps, ranges and removes files', () =>
  inScratchFolder((MEDIA_DIR) => expectWorkingStore({ MEDIA_DIR })))

test.runIf(TEST_S3_URL)('the S3-compatible store at TEST_S3_URL does the same', () => {
  const { origin, pathname, username, password } = new URL(TEST_S3_URL)
  return expectWorkingStore({
    S3_ENDPOINT: origin,
    S3_BUCKET: pathname.slice(1),
    S3_ACCESS_KEY: username,
    S3_SECRET_KEY: password,
  })
})

test('half the settings of a store get a sentence on what is missing', async () => {
  const failure = await createMediaStore({ S3_BUCKET: 'audio' }).catch((error) => error)
  expect(failure).toBeInstanceOf(SetupError)
  expect(failure.message).toContain('S3_ENDPOINT')
})

test('a clip decodes from WAV and from AAC', async () => {
  for (const clip of [wavOf(saying(1)), await encoded(saying(1), 'clip.aac', '-ar 44100 -ac 2')]) {
    const samples = await decodeClip(Buffer.from(clip))
    expect(samples.length / 16_000).toBeCloseTo(3, 1)
    expect(samples.findIndex((sample) => sample > 3000) / 16_000).toBeCloseTo(0.5, 1)
  }
})
