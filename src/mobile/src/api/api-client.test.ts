import { once } from 'node:events'
import { createServer } from 'node:http'
import { buffer } from 'node:stream/consumers'
import { expect, onTestFinished, test } from 'vitest'
import * as z from 'zod'
import { ApiClient, noContent } from './api-client'
import { Connection } from './connection'

const receiptSchema = z.object({ sha256: z.string() })
const refusal = (code) => JSON.stringify({ code, message: '' })

async function clientAnswered(status, body, token = 'token') {
  const requests = []
  const server = createServer(async (request, response) => {
    requests.push({ headers: request.headers, body: await buffer(request) })
    response.writeHead(status).end(body)
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => void server.close())
  const connection = new Connection()
  const refused = []
  const api = new ApiClient(
    { serverUrl: `http://127.0.0.1:${server.address().port}`, connection },
    { token: () => token, onRefused: (bad) => refused.push(bad) }
  )
  return { api, requests, refused, isOnline: () => connection.store.getState().online }
}

test.each([
  ['a Wi-Fi login page', 200, '<html>Welcome</html>', receiptSchema],
  ['a Wi-Fi login page, where no body is expected', 200, '<html>Welcome</html>', noContent],
  ['JSON of another shape', 200, '{"ok":true}', receiptSchema],
  ["a proxy's error", 502, 'Bad Gateway', receiptSchema],
  ["a proxy's own 401", 401, 'Log in to the network', receiptSchema],
])('%s counts as offline, and keeps the token', async (_, status, body, schema) => {
  const { api, refused, isOnline } = await clientAnswered(status, body)
  await expect(api.get('/', schema)).rejects.toMatchObject({ code: 'offline' })
  expect(isOnline()).toBe(false)
  expect(refused).toEqual([])
})

test.each([
  ['unauthorized', 'unauthorized', ['token']],
  ['wrong_credentials', 'wrong_credentials', []],
  ['from_a_newer_server', 'internal', []],
])('the refusal %s fails as %s', async (sent, code, refusedTokens) => {
  const { api, refused, isOnline } = await clientAnswered(401, refusal(sent))
  await expect(api.get('/', receiptSchema)).rejects.toMatchObject({ code })
  expect(isOnline()).toBe(true)
  expect(refused).toEqual(refusedTokens)
})

test("a proxy's size limit is a refusal, which is not tried again", async () => {
  const { api } = await clientAnswered(413, '<html>Request Entity Too Large</html>')
  await expect(api.get('/', receiptSchema)).rejects.toMatchObject({ code: 'too_large' })
})

test('nothing is sent for an account that has no token', async () => {
  const { api, requests } = await clientAnswered(204, '', null)
  await expect(api.get('/', noContent)).rejects.toMatchObject({ code: 'unauthorized' })
  expect(requests).toEqual([])
})

test('a view of bytes is sent without the rest of its buffer', async () => {
  const { api, requests } = await clientAnswered(204, '')
  const bytes = Uint8Array.of(1, 2, 3, 4).subarray(1, 3)
  await api.put('/', bytes, noContent, { headers: { 'Content-Type': 'audio/wav' } })
  expect([...requests[0].body]).toEqual([2, 3])
  expect(requests[0].headers).toMatchObject({
    authorization: 'Bearer token',
    'content-type': 'audio/wav',
  })
})
