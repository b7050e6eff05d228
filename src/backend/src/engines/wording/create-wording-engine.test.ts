import { once } from 'node:events'
import { createServer } from 'node:http'
import { json } from 'node:stream/consumers'
import { expect, onTestFinished, test } from 'vitest'
import { createLog } from '../../config/log'
import { createEngineContext } from '../engine-context'
import { createWordingEngine } from './create-wording-engine'

async function prepared(environment) {
  const engine = createWordingEngine(createEngineContext(environment, createLog('silent')))
  onTestFinished(() => engine.close())
  await engine.prepare()
  return engine
}

async function chatServer(content) {
  const requests = []
  const server = createServer(async (request, response) => {
    requests.push({
      url: request.url,
      key: request.headers.authorization,
      ...(await json(request)),
    })
    response.end(JSON.stringify({ choices: [{ message: { content }, finish_reason: 'stop' }] }))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => server.close())
  return { requests, url: `http://127.0.0.1:${server.address().port}/v1/` }
}

test("the operator's server does the wording, and its thinking is left out", async () => {
  const { url, requests } = await chatServer(
    '<think>line: hm</think>\nline: It leaves from platform 12.'
  )
  const engine = await prepared({
    WORDING_URL: url,
    WORDING_MODEL: 'large',
    WORDING_API_KEY: 'key',
  })
  const request = { instructions: 'Write.', speech: ['Hello.'], lang: 'en', lists: { line: 1 } }

  expect(engine.status().state).toBe('ready')
  expect(await engine.write(request, {})).toEqual({ line: ['It leaves from platform 12.'] })
  expect(requests[1]).toMatchObject({
    url: '/v1/chat/completions',
    key: 'Bearer key',
    model: 'large',
  })
})

test('a model that fails the known prompt counts as missing', async () => {
  const engine = await prepared({ WORDING_URL: (await chatServer('GGGGGGGG')).url })
  expect(engine.status()).toEqual({
    state: 'unavailable',
    detail: expect.stringContaining('WORDING_URL'),
  })
})

test.each(['off', 'missing.gguf'])(
  'WORDING_MODEL=%s leaves it unavailable, and says why',
  async (value) => {
    const engine = await prepared({ WORDING_MODEL: value })
    expect(engine.status()).toEqual({
      state: 'unavailable',
      detail: expect.stringContaining('WORDING_MODEL'),
    })
  }
)
