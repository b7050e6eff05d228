import { expect, test } from 'vitest'
import { cannedSentence } from '../../dev/server/canned/speech'
import { inspect, openPhone } from '../support/app'
import { encoded, minutesLeft, saying } from '../support/notes'
import { positionOf } from '../support/reading'
import { serverForFile } from '../support/server'

const server = await serverForFile()

const PICTURE = '-f lavfi -i color=size=32x32:duration=3 -c:v mpeg4'
const FILES = [
  ['talk.m4a'],
  ['talk.m4a'],
  ['talk.mp3'],
  ['talk.wav', '-ar 48000 -ac 2'],
  ['talk.ogg'],
  ['talk.webm'],
  ['talk.mp4', PICTURE],
]

async function pick(phone, name, buffer) {
  const chooser = phone.page.waitForEvent('filechooser')
  await phone.button('Import a recording').click()
  await (await chooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' })
}

test('each kind of file, and a second of the same name, becomes a note of its own', async () => {
  const account = await server.signUp()
  const phone = await openPhone(server, { account })
  for (const [n, [name, options]] of FILES.entries()) {
    if (n > 0) await phone.button('Back').click()
    await pick(phone, name, await encoded(saying(n), name, options))
    await phone.button('Import').click()
    await phone.text(cannedSentence(n)).waitFor()
  }
  await phone.button('Play').click()
  await expect.poll(() => positionOf(phone)).toBeGreaterThan(0)
  expect((await account.get('/sync')).body.notes.map(({ title }) => title)).toEqual(
    FILES.map(() => 'talk')
  )
})

test('an empty file and a video without sound get their cause, also after a wait offline', async () => {
  const account = await server.signUp()
  const phone = await openPhone(server, { account })
  await pick(phone, 'empty.mp3', Buffer.alloc(0))
  await phone.text('This recording is empty.').waitFor()
  await phone.button('OK').click()

  await phone.set({ airplane: true })
  await pick(phone, 'Slides.mp4', await encoded(saying(0), 'slides.mp4', `${PICTURE} -an`))
  await phone.field('Title').waitFor()
  await inspect(phone, 'import')
  await phone.button('Import').click()
  await phone.text('Saved on this phone. Text will follow.').waitFor()
  await phone.restart()

  let letThrough
  const held = new Promise((resolve) => (letThrough = resolve))
  await phone.page.route('**/import', (route) => held.then(() => route.continue()))
  await phone.set({ airplane: false })
  await phone.button(/^Slides Uploading/).click()
  await inspect(phone, 'import-sending')
  letThrough()
  await phone.text('This file has no sound.').waitFor()
  await inspect(phone, 'import-refused')
  await phone.button('Remove this note').click()
  await phone.text('No notes yet').waitFor()
  expect(await minutesLeft(account)).toBe(30)
})
