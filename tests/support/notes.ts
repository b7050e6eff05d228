import { execFile } from 'node:child_process'
import { readdir, readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { promisify } from 'node:util'
import { Database } from '@hearleaf/backend/src/database/database'
import { EntitlementsService } from '@hearleaf/backend/src/features/entitlements/entitlements.service'
import { TranscriptService } from '@hearleaf/backend/src/features/transcript/transcript.service'
import { createFolderStore } from '@hearleaf/backend/src/media/folder-store'
import { inScratchFolder } from '@hearleaf/backend/src/media/scratch-folder'
import { applyNoteEvent, EMPTY_TRANSCRIPT, writeWav } from '@hearleaf/contracts'
import { expect, onTestFinished } from 'vitest'
import { bytesOf } from '../../dev/server/api-note'
import { createCannedSpeech } from '../../dev/server/canned/speech'
import { pcmFrom } from '../../dev/server/pcm'
import { ScratchServer } from '../../dev/server/scratch-server'

export { saying } from '../../dev/server/canned/speech'

export const wavOf = (pcm) => writeWav(bytesOf(pcm))

/** The numbers of the canned sentences, and the kinds of the other segments. */
export const pointsOf = (segments) =>
  segments.map(({ kind, text }) => (kind === 'speech' ? Number(text.match(/\d+/)) : kind))

export const outcome = ({ status, body }) => `${status} ${body.code ?? ''}`.trim()

export const transcriptOf = (socket, start = EMPTY_TRANSCRIPT) =>
  socket.events.reduce(applyNoteEvent, start)

export const eventsOf = (socket, kind) => socket.events.filter((event) => event.kind === kind)

/** The file that ffmpeg writes for this audio, by its name's ending and further options. */
export function encoded(pcm, name, options = '') {
  return inScratchFolder(async (cwd) => {
    await writeFile(path.join(cwd, 'source.wav'), wavOf(pcm))
    await promisify(execFile)('ffmpeg', `-v error -i source.wav ${options} ${name}`.split(/ +/), {
      cwd,
    })
    return readFile(path.join(cwd, name))
  })
}

export function decoded(bytes, ...inputOptions) {
  return inScratchFolder(async (folder) => {
    await writeFile(path.join(folder, 'audio'), bytes)
    return pcmFrom(...inputOptions, '-i', path.join(folder, 'audio'))
  })
}

export async function filesOf(server, note) {
  const entries = await readdir(server.mediaFolder, { recursive: true, withFileTypes: true })
  return entries
    .filter((entry) => entry.isFile() && entry.parentPath.includes(note.id))
    .map(({ name }) => name)
}

export const query = async (server, text, values) =>
  (await server.app.get(Database).pool.query(text, values)).rows

const LOCK_WAITS = `select from pg_stat_activity
  where wait_event_type = 'Lock' and datname = current_database()`

/** Resolves once a statement is waiting for a lock. */
export const someoneWaits = (server) =>
  expect.poll(() => query(server, LOCK_WAITS)).not.toHaveLength(0)

export const minutesLeft = async (account) =>
  (await account.get('/me/entitlement')).body.listenMinutesLeft

export async function signUpWithMinutes(server, minutes) {
  const account = await server.signUp()
  await server.app.get(EntitlementsService).spend(account.user.id, 'listenMinutes', 30 - minutes)
  return account
}

/** A second api process on the same database and store, for the length of a test. */
export async function secondServer(server) {
  const second = await ScratchServer.start({
    environment: { DATABASE_URL: server.database.url, ROLE: 'api' },
    adapters: { media: createFolderStore(server.mediaFolder) },
  })
  onTestFinished(() => second.stop())
  return second
}

/** Options for a server that transcribes nothing, where tests write the text with `dictate`. */
export const WITHOUT_SPEECH = {
  engines: {
    speech: { ...createCannedSpeech(), status: () => ({ state: 'unavailable', detail: '' }) },
  },
}

/** Commits a final segment for each text from the cursor on. An empty one is unclear speech. */
export async function dictate(server, note, texts, lengthMs = 1000) {
  const { revision, transcribedMs: fromMs } = await note.read()
  const segments = texts.map((text, n) => {
    const startMs = fromMs + n * lengthMs
    return { kind: text ? 'speech' : 'unclear', text, startMs, endMs: startMs + lengthMs }
  })
  const toMs = segments.at(-1).endMs
  const isStored = await server.app
    .get(TranscriptService)
    .commit(note.id, { revision, fromMs, toMs, segments })
  if (!isStored) throw new Error('The note has too little audio for this text')
}
