import { expect, test } from 'vitest'
import { untilSettled } from '../../bench/simulation/audit'
import { WITHOUT_SPEECH } from '../support/notes'
import { documentOn, phoneFor } from '../support/phone'
import { addNote, scriptOf } from '../support/scripts'
import { serverForFile } from '../support/server'

const server = await serverForFile(WITHOUT_SPEECH)

test('what was meant for an earlier document leaves a newer one alone, and costs nothing', async () => {
  const account = await server.signUp({ plan: 'plus' })
  const { id, path } = await addNote(server, account, scriptOf('recipe'), { docType: 'recipe' })
  const [step] = (await account.post(`${path}/format`)).body.body.steps
  const phone = await phoneFor(server, account)
  const { documents, notes } = phone.account
  await phone.until(() => notes.get(id)?.held.document)

  phone.setAirplaneMode(true)
  const shown = await documentOn(phone, id)
  const edits = [{ kind: 'remove', id: step.id }]
  await documents.edit(notes.get(id), shown, edits)
  await documents.format(notes.get(id), shown)
  await account.post(`${path}/formatted/edits`, { edits })
  await account.post(`${path}/format`)
  const renaming = { edits: [{ kind: 'change', fields: { title: 'Sunday supper' } }] }
  const newer = (await account.post(`${path}/formatted/edits`, renaming)).body

  phone.setAirplaneMode(false)
  const { documentVersion } = (await account.get(path)).body
  await phone.until(() => notes.get(id).held.document === documentVersion)
  await untilSettled(phone)
  expect(await documentOn(phone, id)).toMatchObject({
    body: newer.body,
    refusal: 'document_replaced',
  })
  expect((await account.get('/me/entitlement')).body.formatRunsLeft).toBe(48)
})
