import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import path from 'node:path'
import { signedInSchema } from '@hearleaf/contracts'
import logins from '../logins.json'
import sample from '../samples/lecture.json'
import { ApiClient } from '../server/api-client'
import { ApiNote, bodyOf } from '../server/api-note'
import { pcmFrom } from '../server/pcm'

const RECORDING = path.join(import.meta.dirname, '../samples/lecture.opus')
const OPENING = sample.segments.slice(0, 4)
const LEAST_SHARE_HEARD = 0.8

const wordsOf = (segments: { text: string }[]): string[] =>
  segments.flatMap(({ text }) => text.toLowerCase().match(/\p{L}+/gu) ?? [])

export async function checkViewer(stranger: ApiClient): Promise<void> {
  const script = String(await bodyOf(stranger.get('/'))).match(/src="(\/assets\/.+?\.js)"/)?.[1]
  assert(script, 'The page at / loads no script')
  await bodyOf(stranger.get(script))
}

export async function checkNoStandIns(stranger: ApiClient): Promise<void> {
  assert.equal((await stranger.post('/auth/sign-in', logins[0])).status, 401)
  assert.deepEqual(await bodyOf(stranger.get('/stores')), { stores: [] })
  assert.deepEqual(await bodyOf(stranger.get('/auth/options')), {
    passwordReset: false,
    providers: [],
  })
}

export async function checkTranscription(stranger: ApiClient): Promise<void> {
  const form = {
    email: 'release@hearleaf.test',
    password: randomUUID(),
    username: 'release',
    nativeLang: 'en',
    uiLang: 'en',
  }
  const { token } = signedInSchema.parse(await bodyOf(stranger.post('/auth/sign-up', form)))
  const note = await ApiNote.create(new ApiClient(stranger.url, token))
  await note.upload(await pcmFrom('-t', `${OPENING.at(-1)!.endMs}ms`, '-i', RECORDING))
  await note.stop()

  const heard = new Set(wordsOf(await note.transcript()))
  const said = wordsOf(OPENING)
  const share = said.filter((word) => heard.has(word)).length / said.length
  assert(share >= LEAST_SHARE_HEARD, `Only ${Math.round(100 * share)}% of the words were heard`)
  await bodyOf(note.client.get(`${note.path}/audio`))
}
