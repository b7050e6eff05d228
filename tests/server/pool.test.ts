import path from 'node:path'
import { createLog } from '@hearleaf/backend/src/config/log'
import { Pool } from '@hearleaf/backend/src/engines/pool/pool'
import { expect, onTestFinished, test } from 'vitest'

const entry = path.join(import.meta.dirname, '../support/sleeper')
const backlog = { urgency: 'backlog', userId: 'ana' }
const poolOf = (cores, memoryMb = 1000) => new Pool({ cores, memoryMb }, createLog('silent'))

function sleeper(pool, options = {}) {
  const task = pool.task({ entry, setup: null, memoryMb: 100, ...options })
  onTestFinished(task.close)
  return task
}

test('urgent work goes first, and within one urgency users take turns', async () => {
  const task = sleeper(poolOf(1))
  const done = []
  const calls = ['ana backlog', 'ana backlog', 'ana backlog', 'cy wording', 'bo backlog', 'di live']
  await Promise.all(
    calls.map((call) => {
      const [userId, urgency] = call.split(' ')
      return task.run({}, { userId, urgency }).then(() => done.push(userId))
    })
  )
  expect(done).toEqual(['ana', 'di', 'bo', 'ana', 'ana', 'cy'])
})

test('long work takes every core until someone is live, and then leaves one', async () => {
  const task = sleeper(poolOf(4), { maxCores: 4 })
  expect((await task.run({}, backlog)).cores).toBe(4)
  await task.run({}, { urgency: 'draft', userId: 'bo' })
  expect((await task.run({}, backlog)).cores).toBe(3)
})

test('a draft does not wait for long work on a full machine, and long work can be called off', async () => {
  const pool = poolOf(1)
  const task = sleeper(pool)
  const caller = new AbortController()
  const long = task.run({ ms: 600_000 }, { ...backlog, signal: caller.signal })
  await task.run({}, { urgency: 'draft', userId: 'bo' })

  caller.abort()
  await expect(long).rejects.toThrow('aborted')
  await expect.poll(() => pool.processes().map(({ busy }) => busy)).toEqual([false, false])
})

test('a killed process is replaced and its call answered, but a call that always kills is refused', async () => {
  const pool = poolOf(1)
  const task = sleeper(pool)
  const call = task.run({ ms: 200 }, backlog)
  const [{ pid }] = pool.processes()
  process.kill(pid, 'SIGKILL')
  expect((await call).pid).not.toBe(pid)

  await expect(task.run({ crash: true }, backlog)).rejects.toThrow('died: exit code 3')
})

test("a worker's error does not quote its input", async () => {
  const error = await sleeper(poolOf(1))
    .run({ fail: true }, backlog)
    .catch((error) => error)
  expect(error.message).toMatch(/SyntaxError.*sleeper\.worker/)
  expect(error.message).not.toContain('private')
})

test('memory limits the processes, and idle ones make way and then leave', async () => {
  const pool = poolOf(4, 150)
  const first = sleeper(pool)
  const answers = await Promise.all([first.run({}, backlog), first.run({}, backlog)])
  expect(answers[0].pid).toBe(answers[1].pid)

  const { pid } = await sleeper(pool, { idleMs: 50 }).run({}, backlog)
  expect(pool.processes()).toMatchObject([{ pid }])
  await expect.poll(() => pool.processes()).toEqual([])
})

test('of a task that stays warm, one idle process remains', async () => {
  const pool = poolOf(2)
  const warm = sleeper(pool, { idleMs: 0, staysWarm: true })
  await Promise.all([warm.run({}, backlog), warm.run({}, backlog)])
  await sleeper(pool, { idleMs: 0 }).run({}, backlog)
  await expect.poll(() => pool.processes()).toHaveLength(1)

  const [{ pid }] = pool.processes()
  expect((await warm.run({}, backlog)).pid).toBe(pid)
})

test('the backlog of one job shares a process, but does not overtake to do so', async () => {
  const task = sleeper(poolOf(1), { maxBatch: 3 })
  const job = new AbortController()
  const own = { ...backlog, signal: job.signal }
  const long = task.run({ ms: 600_000 }, own).catch(() => 'called off')
  await task.run({}, own)

  const live = task.run({}, { urgency: 'live', userId: 'bo' })
  const behind = task.run({}, own).catch(() => 'called off')
  await task.run({}, { urgency: 'draft', userId: 'cy' })
  job.abort()
  expect(await Promise.all([long, behind])).toEqual(['called off', 'called off'])
  expect((await live).cores).toBe(1)
})

test('a call may borrow idle cores, unless they are kept for someone who is live', async () => {
  const task = sleeper(poolOf(2))
  const both = await Promise.all([task.run({}, backlog), task.run({}, backlog)])
  expect(both.map(({ mayBorrow }) => mayBorrow)).toEqual([true, false])
  expect((await task.run({}, { urgency: 'turn', userId: 'bo' })).mayBorrow).toBe(true)
  expect((await task.run({}, backlog)).mayBorrow).toBe(false)
})
