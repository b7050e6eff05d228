import { expect, test } from 'vitest'
import { inspect } from '../support/app'
import { WITHOUT_SPEECH } from '../support/notes'
import { documentOf, longPress, openNote, outputOf, positionOf, scrollTo } from '../support/reading'
import { finalLines } from '../support/recording'
import { scriptOf } from '../support/scripts'
import { serverForFile } from '../support/server'

const server = await serverForFile(WITHOUT_SPEECH)

const MEETING = { title: 'Science fair', docType: 'meeting' }
const SHORT_MEETING = [
  'Thanks for coming, everyone, we have the date of the fair and the hall to get through today.',
  'We have decided to hold the fair on the nineteenth of May.',
  'David, can you book the hall by Friday?',
  'Yes, I will book the hall by Friday.',
  'The posters were lovely last year.',
  'I will order the vouchers.',
]

test('check 6: a Plus user formats a meeting into minutes, and the Raw tab stays as it was', async () => {
  const script = scriptOf('meeting')
  const { note, phone } = await openNote(server, script, MEETING)
  const firstLines = () =>
    Promise.all(
      script.slice(0, 5).map((hasText) => finalLines(phone).filter({ hasText }).innerText())
    )
  const [shown, stored] = [await firstLines(), await note.segments()]

  await phone.role('tab', 'Formatted').click()
  await phone.button('Format with AI').click()
  await phone.role('heading', 'Decisions').waitFor()
  await phone.text(/fair on the nineteenth of May/).waitFor()
  await inspect(phone, 'minutes')
  await scrollTo(phone, phone.role('heading', 'Actions'))
  await scrollTo(phone, phone.role('checkbox', /book the hall/i))
  await scrollTo(phone, phone.role('heading', 'Follow-ups'))
  await scrollTo(phone, phone.text(/sell food/))
  await inspect(phone, 'minutes-end')

  await phone.role('tab', 'Raw').click()
  expect(await firstLines()).toEqual(shown)
  expect(await note.segments()).toEqual(stored)
})

test('minutes are checked against their quotes, put right, and copied in either language', async () => {
  const { account, note, phone } = await openNote(server, SHORT_MEETING, {
    ...MEETING,
    formatted: true,
    translate: true,
    targetLang: 'nl',
    createdAt: '2026-01-07T10:00:00Z',
    timeZone: 'UTC',
  })
  const suggest = (id, text) => ({
    kind: 'add',
    id,
    list: 'suggestions',
    fields: { text, list: 'followUps', sources: [4] },
  })
  await account.post(`${note.path}/formatted/edits`, {
    edits: [suggest('a', 'New posters?'), suggest('b', 'A raffle?'), suggest('c', 'Music?')],
  })

  await phone.page.getByRole('button', { name: /book the hall/i, expanded: false }).click()
  await phone.text('“David, can you book the hall by Friday?”').waitFor()
  await inspect(phone, 'minutes-quote')
  await expect.poll(() => positionOf(phone)).toBeGreaterThanOrEqual(8000)

  await phone.button('Add owner').click()
  await phone.button('David').waitFor()
  await inspect(phone, 'minutes-owner')
  await phone.button('Someone else').click()
  await phone.field('Name').fill(' Zoë ')
  await phone.button('Save').click()
  await phone.button(/^Due date: by Friday/).click()
  await inspect(phone, 'minutes-date')
  await phone.role('radio', /^Fri,? 16 Jan$/).click()
  await phone.role('checkbox', /book the hall/i).click()
  await (await scrollTo(phone, phone.button('Keep: New posters?'))).click()
  await (await scrollTo(phone, phone.button('Dismiss: A raffle?'))).click()
  await inspect(phone, 'minutes-also-heard')

  await phone.role('tab', 'Raw').click()
  await longPress(phone, phone.text(SHORT_MEETING[4]))
  await inspect(phone, 'speech-menu')
  await phone.button('Add to Decisions').click()
  await phone.role('tab', 'Formatted').click()
  await longPress(phone, phone.text(SHORT_MEETING[4]))
  await inspect(phone, 'line-menu')
  await phone.button('Move to Actions').click()
  await scrollTo(phone, phone.role('checkbox', SHORT_MEETING[4]))

  const copyMinutes = () =>
    outputOf(phone, 'copied', async () =>
      (await scrollTo(phone, phone.button('Copy minutes'))).click()
    )
  const { text } = await copyMinutes()
  expect(text).toMatch(/^Science fair\nMeeting · 7 January 2026 · 12 s\n\n/)
  expect(text).toMatch(/\nDecisions\n• .*nineteenth of May.*\n\nActions\n/)
  expect(text).toMatch(/\n☑ .*the hall.* \(David · Fri,? 16 Jan\)\n☐ .*the vouchers.* \(Zoë\)\n/)
  expect(text).toMatch(/\n☐ The posters were lovely last year\.\n\nFollow-ups\n• New posters\?$/)
  await expect.poll(async () => (await documentOf(note)).body.actions.length).toBe(3)

  await phone.role('tab', 'Translated').click()
  await scrollTo(phone, phone.role('checkbox', `[nl] ${SHORT_MEETING[4]}`))
  await phone.text('Translated from English').waitFor()
  expect((await copyMinutes()).text).toMatch(/\n☐ \[nl\] .*the vouchers.* \(Zoë\)\n/)

  await phone.button('Back').click()
  await phone.text(/· 2 open actions ·/).waitFor()
})
