import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { createLog } from '@hearleaf/backend/src/config/log'
import { createEngineContext } from '@hearleaf/backend/src/engines/engine-context'
import { createSpeechEngine } from '@hearleaf/backend/src/engines/speech/create-speech-engine'
import { createWordingEngine } from '@hearleaf/backend/src/engines/wording/create-wording-engine'
import { expect, test } from 'vitest'
import { ApiNote, bodyOf } from '../../dev/server/api-note'
import { serverForFile } from '../support/server'

const { TEST_GGUF } = process.env
const environment = { ...process.env, WORDING_MODEL: TEST_GGUF || 'off' }
const context = createEngineContext(environment, createLog('silent'))
const engines = { speech: createSpeechEngine(context), wording: createWordingEngine(context) }
const server = await serverForFile({ engines })

test('a spoken meeting becomes minutes, worded where there is a model', async () => {
  const account = await server.signUp({ plan: 'plus' })
  const note = await ApiNote.create(account)
  await bodyOf(account.patch(note.path, { docType: 'meeting' }))
  await note.import(
    await readFile(path.join(import.meta.dirname, '../fixtures/meetings/launch.opus'))
  )
  await note.transcript()
  await bodyOf(account.post(`${note.path}/format`))
  const document = () => bodyOf(account.get(`${note.path}/formatted`))
  await expect.poll(document, { timeout: 400_000 }).toMatchObject({ status: 'done' })

  const { body, progress } = await document()
  expect(progress.total > 0).toBe(Boolean(TEST_GGUF))
  expect(body.decisions.map(({ text }) => text)).toEqual([
    expect.stringMatching(/starter price.*(12|twelve)/i),
    expect.stringMatching(/^(?!.*Monday).*ship.*Wednesday/i),
  ])
  expect(body.actions).toMatchObject([
    { task: expect.stringMatching(/sales team/), owner: 'Maria', due: 'by Friday' },
    { task: expect.stringMatching(/second quote/), due: 'tomorrow' },
  ])
  expect(body.followUps).toMatchObject([{ text: expect.stringMatching(/French manual/) }])
})
