import { expect, test } from 'vitest'
import { ApiClient } from '../../../api/api-client'
import { Connection } from '../../../api/connection'
import { NoteAudio } from './note-audio'

const AUDIO = { status: 200, contentType: 'audio/mp4', body: '' }
const TIMEOUT = { status: 504, contentType: 'text/html', body: 'Gateway Timeout', takesMs: 60_000 }

function audioAnswered(answers, { isServerThere = true } = {}) {
  let now = 0
  const kept = []
  const files = {
    size: async () => null,
    remove: async () => {},
    makeFolder: async () => {},
    move: async (_, to) => kept.push(to),
    async download() {
      const { takesMs = 0, ...answer } = answers.shift()
      now += takesMs
      return answer
    },
  }
  const account = {
    api: new ApiClient({ serverUrl: '', files, connection: new Connection() }),
    clock: { now: () => now },
    socket: { isOpen: isServerThere },
    services: { files },
    database: { write: async () => {} },
    notes: { get: () => ({ audioMs: 5000 }) },
    noteFolder: (noteId) => noteId,
  }
  return { file: new NoteAudio(account, 'note').serverFile(), kept }
}

test('a file that takes the server minutes to make still arrives', async () => {
  const { file, kept } = audioAnswered([TIMEOUT, TIMEOUT, TIMEOUT, AUDIO])
  expect([await file]).toEqual(kept)
})

test('a server that is gone is not waited for', async () => {
  const { file } = audioAnswered([TIMEOUT, AUDIO], { isServerThere: false })
  await expect(file).rejects.toMatchObject({ code: 'offline' })
})

test('a Wi-Fi login page is not kept as the audio', async () => {
  const { file, kept } = audioAnswered([{ ...AUDIO, contentType: 'text/html' }])
  await expect(file).rejects.toMatchObject({ code: 'offline' })
  expect(kept).toEqual([])
})
