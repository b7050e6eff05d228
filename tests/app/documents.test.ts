import { describe, expect, test } from 'vitest'
import { createCannedWording } from '../../dev/server/canned/wording'
import { inspect, openPhone } from '../support/app'
import { dictate, WITHOUT_SPEECH } from '../support/notes'
import { documentOf, openNote, outputOf, scrollTo, share } from '../support/reading'
import { newestNote, say, tapRecord } from '../support/recording'
import { scriptOf, SENTENCE_MS } from '../support/scripts'
import { serverForFile } from '../support/server'

const server = await serverForFile(WITHOUT_SPEECH)

const LECTURE = scriptOf('lecture')
const VISIT = [
  'I have had a headache for three days, and it is worse in the morning.',
  'Do you have any allergies?',
  'No, I do not have any allergies.',
  'Take ibuprofen twice a day, and come back in two weeks.',
]
const DRAFT_BANNER = 'DRAFT — clinician must verify; not medical advice'

const runsLeft = async (account) => (await account.get('/me/entitlement')).body.formatRunsLeft

test('check 5: for a free user, Format with AI has a plan badge and opens Plans without a request', async () => {
  const spoken = ['Um, so the the sun lifts water, uh, into the air.', ...LECTURE]
  const { phone } = await openNote(server, spoken, { title: 'The water cycle', plan: 'free' })
  const requests = []
  phone.page.on('request', (request) => requests.push(request.url()))

  await phone.role('tab', 'Formatted').click()
  await phone.text(/^So the sun lifts water into the air\./).waitFor()
  await inspect(phone, 'clean-notes')
  await phone.button('Format with AI Plan').click()
  await phone.role('heading', 'Plans').first().waitFor()
  expect(requests.filter((url) => url.includes('/format'))).toEqual([])
})

test('lecture notes play their moments, are edited offline, and are replaced only after a question', async () => {
  const { account, note, phone } = await openNote(server, LECTURE, { title: 'The water cycle' })
  await phone.text(LECTURE[0]).waitFor()
  await phone.set({ airplane: true })
  await phone.role('tab', 'Formatted').click()
  await phone.button('Format with AI').click()
  await phone.text('Waiting for connection').waitFor()
  await inspect(phone, 'format-offline')
  await phone.set({ airplane: false })
  await phone.text("In the speakers' own words").waitFor()

  const pointsOf = ({ sections }) => sections.flatMap(({ points }) => points)
  const { body } = await documentOf(note)
  const point = pointsOf(body).find(({ text }) => !body.summary.some((line) => line.text === text))
  const tapPoint = async () =>
    (await scrollTo(phone, phone.page.getByText(point.text, { exact: true }))).click()
  await tapPoint()
  await expect.poll(phone.playingMs).toBeGreaterThanOrEqual(point.sources[0] * SENTENCE_MS)
  await phone.button('Pause').click()
  await inspect(phone, 'lecture')

  await phone.set({ airplane: true })
  await phone.button('Edit').click()
  await inspect(phone, 'lecture-editing')
  await phone.button('Add to Summary').click()
  await phone.button('Save').click()
  await phone.text('Fill this in.').waitFor()
  await phone.field('Text').fill('  My own\nline ')
  await inspect(phone, 'line-form')
  await phone.button('Close').click()
  await phone.button('Keep editing').click()
  await phone.button('Save').click()
  await tapPoint()
  await phone.field('Text').fill('Mended on the train.')
  await phone.button('Save').click()
  await phone.button('Done').click()

  await phone.restart()
  await phone.text('The water cycle').click()
  await phone.text('My own line').waitFor()
  await phone.set({ airplane: false })
  await expect
    .poll(async () => pointsOf((await documentOf(note)).body).find(({ id }) => id === point.id))
    .toMatchObject({ text: 'Mended on the train.' })
  expect((await documentOf(note)).body.summary.at(-1).text).toBe('My own line')

  await phone.button('More').click()
  await inspect(phone, 'note-menu')
  await phone.button('Format again').click()
  await phone.text('Replace your edits?').waitFor()
  expect(await runsLeft(account)).toBe(49)
  await phone.button('Replace').click()
  await expect.poll(() => phone.text('My own line').count()).toBe(0)
  await expect.poll(() => runsLeft(account)).toBe(48)
  await scrollTo(phone, phone.role('heading', 'To do and exam hints'))
  await inspect(phone, 'lecture-end')
})

test('a lecture formatted as a recipe says so, costs nothing, and offers another type', async () => {
  const { account, phone } = await openNote(server, LECTURE, { title: 'Water', docType: 'recipe' })
  await phone.role('tab', 'Formatted').click()
  await phone.button('Format with AI').click()
  await phone.text('No recipe was found in this recording. Nothing was charged.').waitFor()
  expect(await runsLeft(account)).toBe(50)
  await inspect(phone, 'format-refused')

  await phone.button('Change type').click()
  await phone.role('radio', /^General/).click()
  await phone.button('Format with AI').click()
  await phone.role('heading', 'Key points').waitFor()
})

test('check 7: a medical note needs consent, and its draft banner goes wherever its text goes', async () => {
  const account = await server.signUp({ plan: 'plus', nativeLang: 'de' })
  const phone = await openPhone(server, { account })
  await say(phone, [0, 1, 2])
  await phone.button('Transcribe').click()
  await phone.button(/^Languages/).click()
  await phone.field('Search languages').fill('english')
  await phone.role('radio', 'English').click()
  await phone.button('Type: Lecture').click()
  await phone.text('Medical Appointment').click()
  expect(await phone.button('Continue').isDisabled()).toBe(true)
  await phone.role('checkbox', 'All present agreed to recording').click()
  await phone.button('Continue').click()
  await tapRecord(phone)
  await phone.heardAll()
  await phone.button('Stop').click()

  await phone.role('tab', 'Formatted').click()
  await phone.button('Format with AI').click()
  await phone.text('Formatting starts when the transcript is done').waitFor()
  await inspect(phone, 'format-waiting')
  await expect
    .poll(() => newestNote(account))
    .toMatchObject({ state: 'stopped', audioUrl: expect.any(String) })
  const { id, audioMs } = await newestNote(account)
  const note = { id, read: () => newestNote(account) }
  await dictate(server, note, VISIT)
  await dictate(server, note, ['Can I still drive to work?'], audioMs - 1000 * VISIT.length)

  await phone.role('heading', 'Complaint').waitFor()
  await phone.text(DRAFT_BANNER).waitFor()
  await phone.text('This is not a medical record.').waitFor()
  await inspect(phone, 'medical')
  expect((await share(phone, 'Share as text')).text).toContain(DRAFT_BANNER)
  expect((await share(phone, 'Share as Markdown')).content).toContain(DRAFT_BANNER)
  expect((await share(phone, 'Share subtitles (SRT)')).content).toContain(DRAFT_BANNER)
  const first = await outputOf(phone, 'spoken', () => phone.button('Read aloud').click())
  expect(first.text).toBe(DRAFT_BANNER)

  await phone.role('tab', 'Translated').click()
  await phone.button('Translate to Deutsch').click()
  await phone.text(/^\[de\] .*headache/).waitFor()
  await phone.text(DRAFT_BANNER).waitFor()
})

describe('with a wording model', async () => {
  let fail
  const failing = new Promise((resolve) => (fail = resolve))
  const wording = createCannedWording(() =>
    failing.then(() => Promise.reject(new Error('The model stopped')))
  )
  const worded = await serverForFile({ engines: { ...WITHOUT_SPEECH.engines, wording } })

  test('the found document shows at once under the progress, and stands if the model fails', async () => {
    const { phone } = await openNote(worded, LECTURE, { title: 'The water cycle' })
    await phone.role('tab', 'Formatted').click()
    await phone.button('Format with AI').click()
    await phone.text(/^Improving the wording: 0 of \d+$/).waitFor()
    await phone.role('heading', 'Summary').waitFor()
    await inspect(phone, 'format-progress')

    fail()
    await phone.text('Some parts couldn’t be reworded').waitFor()
    await phone.text("In the speakers' own words").waitFor()
    expect(await phone.button('Try again').count()).toBe(1)
  })
})
