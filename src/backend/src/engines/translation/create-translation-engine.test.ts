import { once } from 'node:events'
import { createServer } from 'node:http'
import { json } from 'node:stream/consumers'
import { qualityFor } from '@hearleaf/contracts'
import { expect, onTestFinished, test } from 'vitest'
import { createLog } from '../../config/log'
import { createEngineContext } from '../engine-context'
import { createTranslationEngine } from './create-translation-engine'

/** An engine on an operator's server that gives these answers in turn. */
async function engineAnswering(...answers) {
  const prompts = []
  const server = createServer(async (request, response) => {
    prompts.push((await json(request)).messages[0].content)
    response.end(JSON.stringify({ choices: [{ message: { content: answers.shift() } }] }))
  }).listen(0, '127.0.0.1')
  await once(server, 'listening')
  const environment = {
    TRANSLATION_URL: `http://127.0.0.1:${server.address().port}/v1`,
    COMPACT_TRANSLATOR: 'off',
  }
  const engine = createTranslationEngine(createEngineContext(environment, createLog('silent')))
  onTestFinished(() => engine.close().then(() => void server.close()))
  await engine.prepare()
  return { engine, prompts }
}

test("the operator's server is asked again after a remark or a refused answer, and then given up", async () => {
  const answers = ['3時です。\nNote: polite.', '3時です。', '4時です。', '5時です。']
  const { engine, prompts } = await engineAnswering('The train leaves in 12 minutes.', ...answers)
  const accepts = (answer) => answer.includes('3')
  const request = { text: 'It is 3.', from: 'en', to: 'ja', quality: 'full', names: [], accepts }

  expect(qualityFor(engine.pairs(), 'en', 'ja')).toBe('full')
  expect(await engine.translate(request, {})).toBe('3時です。')
  expect(await engine.translate(request, {})).toBeNull()
  expect(prompts[1]).toMatch(/into Japanese.*\n\nIt is 3\.$/)
  expect(prompts[2]).not.toBe(prompts[1])
})

test('a model that fails the known sentence offers nothing', async () => {
  const { engine } = await engineAnswering('I like trains.')
  expect([engine.status().state, engine.pairs()]).toEqual(['unavailable', []])
})
