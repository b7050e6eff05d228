import { randomUUID } from 'node:crypto'
import { Database } from '@hearleaf/backend/src/database/database'
import { NoteRecords } from '@hearleaf/backend/src/features/notes/note-records'
import { Jobs } from '@hearleaf/backend/src/jobs/jobs'
import { expect, onTestFinished, test } from 'vitest'
import { ApiNote } from '../../dev/server/api-note'
import { createCannedSpeech } from '../../dev/server/canned/speech'
import { administer } from '../../dev/server/database'
import { pointsOf, query, saying, someoneWaits } from '../support/notes'
import { serverForFile } from '../support/server'

let beforeText = async () => {}
const canned = createCannedSpeech()
const speech = {
  ...canned,
  transcribe: (request) => beforeText().then(() => canned.transcribe(request)),
}
const server = await serverForFile({ engines: { speech } })
const database = server.app.get(Database)
const jobs = server.app.get(Jobs)

const TRANSCRIBE = { name: 'transcribe', maxAttempts: 3 }
const addJob = (noteId, delayMs) => jobs.add(TRANSCRIBE, { noteId }, { key: noteId, delayMs })
const jobsOf = (noteId) =>
  query(server, 'select from graphile_worker.jobs where queue_name = $1', [`transcribe:${noteId}`])
const TAKE_JOB = `update graphile_worker._private_jobs
  set locked_by = 'other', locked_at = now() + $2, run_at = now() where key = 'transcribe:' || $1`
const END_JOB = `delete from graphile_worker._private_jobs where key = 'transcribe:' || $1`

async function workerInTransaction() {
  const worker = await database.pool.connect()
  onTestFinished(() => worker.release(true))
  await worker.query('begin')
  return worker
}

test("a dead worker's job is run by another", async () => {
  const noteId = randomUUID()
  await addJob(noteId, 3_600_000)
  await query(server, TAKE_JOB, [noteId, '-1 minute'])
  await expect.poll(() => jobsOf(noteId)).toHaveLength(0)
})

test('a job that is added just as the waiting one is taken is not lost', async () => {
  const noteId = randomUUID()
  await addJob(noteId, 3_600_000)
  const worker = await workerInTransaction()
  await worker.query(TAKE_JOB, [noteId, '1 hour'])
  const adding = addJob(noteId, 3_600_000)
  await someoneWaits(server)
  await worker.query('commit')
  await adding
  expect(await jobsOf(noteId)).toHaveLength(2)
})

test('a transaction that adds two jobs cannot deadlock with a worker that ends both', async () => {
  const [first, second] = [randomUUID(), randomUUID()]
  for (const noteId of [first, second]) {
    await addJob(noteId, 3_600_000)
    await query(server, TAKE_JOB, [noteId, '1 hour'])
  }
  const worker = await workerInTransaction()
  await worker.query(END_JOB, [second])

  const adding = database.transaction(async () => {
    for (const noteId of [first, second]) await addJob(noteId, 3_600_000)
  })
  await someoneWaits(server)
  await worker.query(END_JOB, [first])
  await worker.query('commit')
  await adding
  expect([await jobsOf(first), await jobsOf(second)]).toEqual([[{}], [{}]])
})

test('a job that is added while the queues are tidied still runs', async () => {
  const noteId = randomUUID()
  await addJob(noteId)
  await expect.poll(() => jobsOf(noteId)).toHaveLength(0)
  let startTidying
  const tidying = new Promise((resolve) => (startTidying = resolve)).then(() => jobs.tidy())
  await database.transaction(async () => {
    await addJob(noteId)
    await database.beforeCommit(async () => {
      startTidying()
      await someoneWaits(server)
    })
  })
  await tidying
  await expect.poll(() => jobsOf(noteId)).toHaveLength(0)
})

test('a job that ends while PostgreSQL is away runs again once it is back', async () => {
  const name = new URL(server.database.url).pathname.slice(1)
  const run = (statement) => administer((client) => client.query(statement))
  const note = await ApiNote.create(await server.signUp())
  let release
  const held = new Promise((resolve) => (release = resolve))
  const isUnderWay = new Promise((resolve) => (beforeText = () => (resolve(), held)))
  await note.upload(saying(1, 2))
  await note.stop()
  await isUnderWay

  await run(`alter database ${name} allow_connections false`)
  await run(`select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`)
  release()
  await expect.poll(() => server.logLines.join().includes('Runner stopping')).toBe(true)
  await run(`alter database ${name} allow_connections true`)
  expect(pointsOf(await note.transcript())).toEqual([1, 2])
})

test("a crowd of one user's requests leaves database connections for everyone else", async () => {
  const [busy, other] = await Promise.all([server.signUp(), server.signUp()])
  let release
  const held = new Promise((resolve) => (release = resolve))
  const crowd = Array.from({ length: 40 }, () =>
    server.app.get(NoteRecords).withOwnerLock(busy.user.id, () => held)
  )
  const { status } = await other.get('/me')
  release()
  await Promise.all(crowd)
  expect(status).toBe(200)
})
