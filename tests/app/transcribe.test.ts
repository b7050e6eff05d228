import { EntitlementsService } from '@hearleaf/backend/src/features/entitlements/entitlements.service'
import { expect, test } from 'vitest'
import { cannedSentence } from '../../dev/server/canned/speech'
import { inspect, openPage, openPhone } from '../support/app'
import { untilStill } from '../support/reading'
import { finalLines, newestNote, say, startRecording, tapRecord } from '../support/recording'
import { serverForFile } from '../support/server'

const server = await serverForFile()

async function signedIn() {
  const account = await server.signUp()
  return { account, phone: await openPhone(server, { account }) }
}

const finalLine = (phone, n) => finalLines(phone).filter({ hasText: cannedSentence(n) })

const recordingBar = (phone) => phone.button(/^Recording \d+:\d\d$/)

const confirm = (phone, question, name) =>
  phone.role('dialog').filter({ hasText: question }).getByRole('button', { name }).click()

test('check 2: a call interrupts the recording, which resumes by itself after a gap marker', async () => {
  const { account, phone } = await signedIn()
  const state = async () => (await newestNote(account))?.state
  await startRecording(phone, [0, 1])
  await finalLine(phone, 1).waitFor()

  await phone.set({ call: true })
  await phone.text('A call has the microphone').waitFor()
  await expect.poll(state).toBe('interrupted')
  await inspect(phone, 'transcribe-call')

  await say(phone, [2])
  await phone.set({ call: false })
  await expect.poll(state).toBe('recording')
  await phone.text(/^Phone call · \d+ s not recorded$/).waitFor()
  await finalLine(phone, 2).waitFor()
  expect(await finalLines(phone).count()).toBe(3)
  await inspect(phone, 'transcribe-gap')
})

test('check 3: the transcript is unchanged after a visit to Translate', async () => {
  const { phone } = await signedIn()
  await startRecording(phone, [0, 1])
  await finalLine(phone, 1).waitFor()
  const before = await finalLines(phone).allTextContents()

  await phone.button('Back').click()
  await phone.button('Translate').click()
  await phone.role('heading', 'Translate').waitFor()
  await recordingBar(phone).click()
  await finalLine(phone, 1).waitFor()
  expect(await finalLines(phone).allTextContents()).toEqual(before)
})

test('check 4: Clear removes the text and keeps the audio, and Delete removes the note', async () => {
  const { account, phone } = await signedIn()
  await startRecording(phone, [0, 1])
  await phone.heardAll()
  await phone.button('Stop').click()
  await phone.role('tab', 'Raw').click()
  await finalLine(phone, 1).waitFor()

  await phone.button('More').click()
  await phone.text(/^Clear$/).click()
  await confirm(phone, 'Clear the text?', 'Clear')
  await expect.poll(() => finalLines(phone).count()).toBe(0)
  await expect.poll(() => newestNote(account)).toMatchObject({ rawCleared: true, lastIndex: -1 })
  await phone.button('Play').click()
  await expect.poll(phone.playingMs).toBeGreaterThan(200)

  await phone.button('More').click()
  await phone.text(/^Delete$/).click()
  await confirm(phone, 'Delete this note?', 'Delete')
  await phone.text('No notes yet').waitFor()
  await expect.poll(() => newestNote(account)).toBeUndefined()
})

test('check 7: Record waits for consent in a medical appointment, whose text has the draft banner', async () => {
  const { account, phone } = await signedIn()
  await say(phone, [0])
  await phone.button('Transcribe').click()
  await inspect(phone, 'transcribe-ready')
  await phone.button('Type: Lecture').click()
  await phone.text('Medical Appointment').click()
  expect(await phone.button('Continue').isDisabled()).toBe(true)
  await inspect(phone, 'consent')

  await phone.button('Back').click()
  expect(await phone.button('Record').isDisabled()).toBe(true)
  await inspect(phone, 'transcribe-no-consent')
  await phone.button('Review consent').click()
  await phone.role('checkbox', 'All present agreed to recording').click()
  await phone.button('Continue').click()
  await tapRecord(phone)

  await phone.text(cannedSentence(0)).waitFor()
  await phone.text('DRAFT — clinician must verify; not medical advice').waitFor()
  expect((await newestNote(account)).consent.text).toContain('All present agreed to recording')
})

test('check 8: a laptop follows new segments within 3 s, and sees the session end', async () => {
  const { phone } = await signedIn()
  await startRecording(phone, [0])
  await phone.button('Connect Laptop').click()
  await phone.button('Copy link').click()
  await phone.text('Copied').waitFor()
  const laptop = await openPage()
  await laptop.goto((await phone.outputs('copied'))[0].text)
  await laptop.getByText(cannedSentence(0)).waitFor()
  await phone.text('1 viewer').waitFor()
  await inspect(phone, 'connect-laptop')

  await phone.button('Back').click()
  await phone.button('Connect Laptop, 1 viewer').waitFor()
  await say(phone, [1])
  await phone.text(cannedSentence(1)).waitFor()
  await laptop.getByText(cannedSentence(1)).waitFor()
  await inspect(phone, 'transcribe-shared')

  await phone.button('Stop').click()
  await laptop.getByText('Session ended').first().waitFor()
})

test('Stop sharing cuts the laptop off, and the recording goes on', async () => {
  const { phone } = await signedIn()
  await startRecording(phone)
  await phone.button('Connect Laptop').click()
  const laptop = await openPage()
  await laptop.goto(await phone.text(/#\w{32}$/).textContent())
  await phone.text('1 viewer').waitFor()
  await phone.button('Stop sharing').click()
  await laptop.getByText('Session ended').first().waitFor()
  await phone.button('Connect Laptop').waitFor()
  await phone.text('Recording · saved on this phone').waitFor()
})

test('check 12: in airplane mode audio keeps saving, and the text catches up afterwards', async () => {
  const { phone } = await signedIn()
  await startRecording(phone, [0])
  await finalLine(phone, 0).waitFor()

  await phone.set({ airplane: true })
  await phone.text('Saved on this phone. Text will follow.').waitFor()
  const unheard = Array.from({ length: 30 }, (_, n) => n + 1)
  await say(phone, unheard, { speed: 20 })
  await phone.heardAll()
  await phone.button('Pause').click()
  await phone.text('Paused · saved on this phone').waitFor()
  expect(await phone.page.getByRole('timer').textContent()).toMatch(/^[1-9]\d*:\d\d$/)
  expect(await finalLines(phone).count()).toBe(1)
  await inspect(phone, 'transcribe-offline')

  await phone.set({ airplane: false })
  await finalLine(phone, 30).waitFor()
  await phone.text('Waiting for connection').waitFor({ state: 'hidden' })
})

test('a recording goes on behind other screens, and is recovered after a kill', async () => {
  const { phone } = await signedIn()
  await startRecording(phone, [0])
  await finalLine(phone, 0).waitFor()
  await phone.button('Back').click()
  await inspect(phone, 'recording-bar')
  await say(phone, [1])
  await phone.heardAll()
  await recordingBar(phone).click()
  await finalLine(phone, 1).waitFor()
  expect(await finalLines(phone).count()).toBe(2)

  await phone.restart()
  await phone.text('Recording recovered').waitFor()
  await inspect(phone, 'recovered')
  await phone.button('Dismiss').click()
  await phone.text('Recording recovered').waitFor({ state: 'hidden' })
})

test('playing another note offers to pause the recording first', async () => {
  const { phone } = await signedIn()
  await startRecording(phone, [0, 1])
  await phone.heardAll()
  await phone.button('Stop').click()
  await phone.role('tab', 'Raw').waitFor()
  await phone.button('Back').click()
  await phone.button('Transcribe').click()
  await phone.button('Type: Lecture').click()
  await phone.text('General').click()
  await phone.button('Record').click()
  await phone.text('Recording · saved on this phone').waitFor()
  await phone.button('Back').click()
  await phone.text(/^Lecture at /).click()

  await phone.button('Play').click()
  await confirm(phone, 'Pause the recording?', 'Keep recording')
  await recordingBar(phone).waitFor()
  expect(await phone.playingMs()).toBeNull()
  await phone.button('Play').click()
  await confirm(phone, 'Pause the recording?', 'Pause')
  await expect.poll(phone.playingMs).toBeGreaterThan(0)
  await phone.button(/^Paused \d/).waitFor()
})

test('a denied microphone is explained, with a way to the settings', async () => {
  const { phone } = await signedIn()
  await phone.set({ microphoneDenied: true })
  await phone.button('Transcribe').click()
  await phone.button('Record').click()
  await phone.button('Start recording').click()
  await phone.button('Open settings').click()
  expect(await phone.outputs('opened')).toHaveLength(1)
  await inspect(phone, 'transcribe-denied')

  await phone.set({ microphoneDenied: false })
  await phone.button('Record').click()
  await phone.text('Recording · saved on this phone').waitFor()
})

test('at zero minutes the audio goes on behind a Plans prompt, and the rest is transcribed later', async () => {
  const { account, phone } = await signedIn()
  const entitlements = server.app.get(EntitlementsService)
  await entitlements.spend(account.user.id, 'listenMinutes', 29)
  await startRecording(phone)
  await phone.text(/^(1|No) listen minutes? left$/).waitFor()
  await say(
    phone,
    Array.from({ length: 32 }, (_, n) => n),
    { speed: 20 }
  )
  await phone.text('Listen minutes ran out').waitFor()
  await phone.button('See plans').waitFor()
  await phone.text('Recording · saved on this phone').waitFor()
  await inspect(phone, 'transcribe-no-minutes')

  await phone.heardAll()
  await phone.button('Pause').click()
  await entitlements.startPeriod(account.user.id, 'plus', new Date(Date.now() + 86_400_000))
  await phone.button('Transcribe the rest').click()
  await confirm(phone, /This uses \d+ listen minute/, 'Transcribe')
  await finalLine(phone, 31).waitFor()
})

test('in a meeting one tap marks a decision, and Clear and Delete work while recording', async () => {
  const { account, phone } = await signedIn()
  await startRecording(phone, [0])
  await phone.button('Type: Lecture').click()
  await phone.text('Meeting').click()
  await finalLine(phone, 0).waitFor()
  await phone.button('Decision').click()
  await expect
    .poll(async () => (await newestNote(account)).marks)
    .toMatchObject([{ kind: 'decision' }])
  await inspect(phone, 'transcribe-meeting')

  await phone.button('Clear').click()
  await confirm(phone, 'Clear the text?', 'Clear')
  await phone.text('Text cleared').waitFor()
  await say(phone, [1])
  await finalLine(phone, 1).waitFor()
  expect(await finalLines(phone).count()).toBe(1)

  await phone.button('Delete').click()
  await confirm(phone, 'Delete this note?', 'Delete')
  await phone.text('No notes yet').waitFor()
  await expect.poll(() => newestNote(account)).toBeUndefined()
})

test('after 5,000 segments, one more redraws no old row and keeps the reader’s place', async () => {
  const { account, phone } = await signedIn()
  let socket
  await phone.page.routeWebSocket(/socket$/, (opened) => (socket = opened).connectToServer())
  await phone.restart()
  await startRecording(phone, [0])
  await finalLine(phone, 0).waitFor()
  await phone.button('Pause').click()
  await expect.poll(() => newestNote(account)).toMatchObject({ state: 'paused' })
  const note = await newestNote(account)
  function deliver(indexes) {
    for (const index of indexes) {
      const times = { startMs: index * 5000, endMs: index * 5000 + 4000 }
      const words = { kind: 'speech', text: `Line ${index}`, translated: null, final: true }
      const segment = { id: String(index), noteId: note.id, index, ...times, ...words }
      socket.send(JSON.stringify({ kind: 'segment', revision: 0, segment }))
    }
    socket.send(JSON.stringify({ kind: 'progress', noteId: note.id, note }))
  }
  deliver(Array.from({ length: 4999 }, (_, n) => n + 1))
  await phone.text('Line 4999').hover()
  await untilStill(phone.page)
  await phone.page.mouse.wheel(0, -150)
  await phone.button('Jump to latest').waitFor()
  await untilStill(phone.page)

  // React hands an element new props each time that it draws it.
  const row = await phone.text('Line 4994').elementHandle()
  const look = (element) => {
    const props = element[Object.keys(element).find((key) => key.startsWith('__reactProps'))]
    element.firstProps ??= props
    return { top: element.getBoundingClientRect().top, wasRedrawn: props !== element.firstProps }
  }
  const listHeight = () => row.evaluate((element) => element.closest('[tabindex]').scrollHeight)
  const [before, heightBefore] = [await row.evaluate(look), await listHeight()]
  deliver([5000])
  await expect.poll(listHeight).toBeGreaterThan(heightBefore)
  expect(await row.evaluate(look)).toEqual(before)
  await inspect(phone, 'transcribe-long')
  await phone.button('Jump to latest').click()
  await phone.text('Line 5000').waitFor()
})
