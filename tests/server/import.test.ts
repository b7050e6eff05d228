import { expect, test } from 'vitest'
import { ApiNote } from '../../dev/server/api-note'
import { encoded, filesOf, minutesLeft, outcome, pointsOf, saying, wavOf } from '../support/notes'
import { serverForFile } from '../support/server'

const server = await serverForFile()

const PICTURE = '-f lavfi -i color=size=32x32:duration=6 -c:v mpeg4'

test.each([
  ['talk.m4a', ''],
  ['talk.mp3', ''],
  ['talk.wav', '-ar 48000 -ac 2'],
  ['talk.ogg', ''],
  ['talk.webm', '-live 1'],
  ['talk.mp4', PICTURE],
])('%s becomes a stopped note with text and audio', async (name, options) => {
  const note = await ApiNote.create(await server.signUp())
  const { body } = await note.client.put(
    `${note.path}/import`,
    await encoded(saying(1, 2), name, options)
  )
  expect(body).toMatchObject({
    state: 'stopped',
    durationSec: 6,
    audioUrl: `${server.url}${note.path}/audio`,
  })
  expect(pointsOf(await note.transcript())).toEqual([1, 2])
})

test('the same file again is harmless, and another one is refused', async () => {
  const account = await server.signUp()
  const [note, twin] = [await ApiNote.create(account), await ApiNote.create(account)]
  const file = wavOf(saying(1))
  await Promise.all([note.import(file), note.import(file), twin.import(file)])
  expect(outcome(await account.put(`${note.path}/import`, wavOf(saying(2))))).toBe(
    '409 note_has_audio'
  )
  expect([pointsOf(await note.transcript()), pointsOf(await twin.transcript())]).toEqual([[1], [1]])
  expect(await minutesLeft(account)).toBe(28)
})

test('a file that cannot be imported gets its cause, costs nothing and leaves nothing', async () => {
  const account = await server.signUp()
  const note = await ApiNote.create(account)
  const thirteenHours = Buffer.from(wavOf(new Int16Array(13 * 3600)))
  thirteenHours.writeUInt32LE(1, 24)
  thirteenHours.writeUInt32LE(2, 28)
  for (const [file, refusal] of [
    [Buffer.alloc(0), '400 audio_empty'],
    [Buffer.from('%PDF-1.7 These are the slides.'), '400 audio_unreadable'],
    [Buffer.from("ffconcat version 1.0\nfile 'sound'\n"), '400 audio_unreadable'],
    [(await encoded(saying(1), 'talk.m4a')).subarray(0, 5000), '400 audio_unreadable'],
    [await encoded(saying(1), 'mute.mp4', `${PICTURE} -an`), '400 no_sound_track'],
    [thirteenHours, '413 note_too_long'],
  ]) {
    expect(outcome(await account.put(`${note.path}/import`, file))).toBe(refusal)
  }
  expect(await minutesLeft(account)).toBe(30)
  expect(await filesOf(server, note)).toEqual([])
})
