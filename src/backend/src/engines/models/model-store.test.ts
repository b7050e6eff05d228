import { createHash, randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises'
import { createServer } from 'node:http'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { expect, onTestFinished, test, vi } from 'vitest'
import { createLog } from '../../config/log'
import { SetupError } from '../../config/setup-error'
import { selfPreparing } from '../preparation'
import { ModelStore } from './model-store'

const weights = randomBytes(40_000)
const model = {
  name: 'Test model',
  repository: 'maker/model',
  revision: 'abc',
  files: [{ name: 'weights', sha256: createHash('sha256').update(weights).digest('hex') }],
}
const progress = { report() {}, signal: new AbortController().signal }

/** A store, and a hub whose first answers are `faults`. */
async function storeWithHub(...faults) {
  const ranges = []
  const hub = createServer((request, response) => {
    const from = Number(request.headers.range?.match(/\d+/) ?? 0)
    ranges.push(from)
    if (faults.length > 0) faults.shift()(response)
    else response.writeHead(from ? 206 : 200).end(weights.subarray(from))
  }).listen(0, '127.0.0.1')
  await once(hub, 'listening')
  const root = await mkdtemp(path.join(tmpdir(), 'hearleaf-models-'))
  onTestFinished(() => hub.close() && rm(root, { recursive: true }))
  const store = new ModelStore(root, `http://127.0.0.1:${hub.address().port}`)
  return { store, ranges, file: path.join(store.folderOf(model), 'weights') }
}

test('a download that is cut off leaves no model, and the next one carries on', async () => {
  let cut
  const { store, ranges, file } = await storeWithHub((response) => {
    response.writeHead(200, { 'content-length': weights.length }).write(weights.subarray(0, 9000))
    cut = () => response.destroy()
  })
  const first = store.fetch(model, progress)
  await expect.poll(async () => (await readFile(`${file}.part`)).length).toBe(9000)
  cut()
  await expect(first).rejects.toThrow(SetupError)
  expect(existsSync(file)).toBe(false)

  await store.fetch(model, progress)
  expect((await readFile(file)).equals(weights)).toBe(true)
  expect(ranges).toEqual([0, 8999])
})

test('a Wi-Fi login page is not taken for the model', async () => {
  const { store, file } = await storeWithHub((response) => response.end('<h1>Sign in</h1>'))
  await expect(store.fetch(model, progress)).rejects.toThrow('wrong checksum')
  await store.fetch(model, progress)
  expect((await readFile(file)).equals(weights)).toBe(true)
})

test('a conversion that breaks off leaves nothing, and two at once do the work once', async () => {
  const { store, ranges } = await storeWithHub()
  const breaking = async ({ target }) => {
    await writeFile(path.join(target, 'half'), '')
    throw new Error('killed')
  }
  await expect(store.derive(model, 'int8', progress, breaking)).rejects.toThrow('killed')

  const convert = vi.fn(({ target }) => writeFile(path.join(target, 'whole'), ''))
  const [folder] = await Promise.all(
    [1, 2].map(() => store.derive(model, 'int8', progress, convert))
  )
  expect(await readdir(folder)).toEqual(['whole'])
  expect(convert).toHaveBeenCalledOnce()
  expect(ranges).toHaveLength(1)
})

test('an engine without its model says what to do, and becomes ready by itself', async () => {
  const { store } = await storeWithHub((response) => response.writeHead(503).end())
  const engine = selfPreparing('speech', createLog('silent'), async (progress) => {
    await store.fetch(model, progress)
    return model.name
  })
  await engine.prepare()
  expect(engine.status().state).toBe('unavailable')
  expect(engine.status().detail).toMatch(/^Cannot download Test model \(HTTP 503\): check/)
  await expect.poll(engine.status).toEqual({ state: 'ready', detail: 'Test model' })
})
