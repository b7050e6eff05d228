import { expect, test } from 'vitest'
import { isBehind } from '../../src/mobile/src/features/notes/store/note-part'
import { NOTE_PARTS } from '../../src/mobile/src/features/account/registry'
import { notesWith } from '../../src/mobile/src/features/search/store/search-index'
import { searchNotes } from '../../src/mobile/src/features/search/store/search-notes'
import { termsOf } from '../../src/mobile/src/features/search/utils/terms'
import { WITHOUT_SPEECH } from '../support/notes'
import { documentOn, phoneFor } from '../support/phone'
import { addNote, scriptOf } from '../support/scripts'
import { serverForFile } from '../support/server'

const server = await serverForFile(WITHOUT_SPEECH)

async function syncedPhone(account, noteCount) {
  const phone = await phoneFor(server, account)
  const isSynced = (note) => NOTE_PARTS.every((part) => !isBehind(note, part))
  await phone.until(
    () => phone.account.notes.store.getState().filter(isSynced).length === noteCount
  )
  return phone
}

async function search(phone, query) {
  const { results } = await searchNotes(phone.account, termsOf(query, 'wordStart'))
  return results.map(({ note, hits }) => [note.title, ...hits.map(({ atMs }) => atMs)])
}

test('words are found whatever their case, accents or script, and a query is only ever words', async () => {
  const account = await server.signUp()
  const notes = {
    Économie: ['Bonjour à tous.', 'Le CAFÉ coûte 20 µg d’or, dit García.'],
    Straßen: ['Die Straße ist naß.', 'Лёд тает в Москве.'],
    物理: ['今天我们讲热力学第二定律。', '我们用DNA做实验。', 'エントロピーは増大します。'],
    Energy: ['نتحدث عن الطَّاقَة اليوم.', 'It is NOT (really) "free" or cheap.'],
  }
  for (const [title, sentences] of Object.entries(notes)) {
    await addNote(server, account, sentences, { title })
  }
  const phone = await syncedPhone(account, 4)

  const expected = {
    cafe: [['Économie', 2000]],
    'GARCI\u0301A  caf': [['Économie', 2000]],
    economie: [['Économie']],
    'economie bonjour': [['Économie', 0]],
    'strasse nass': [['Straßen', 0]],
    ЛЕД: [['Straßen', 2000]],
    力学: [['物理', 0]],
    热: [['物理', 0]],
    学力: [],
    ｄｎａ做: [['物理', 2000]],
    えんとろぴー: [['物理', 4000]],
    ｴﾝﾄﾛﾋﾟｰ: [['物理', 4000]],
    طاقة: [['Energy', 0]],
    'NOT (really "free* OR': [['Energy', 2000]],
    'cafe москве': [],
    jour: [],
  }
  const found = {}
  for (const query of Object.keys(expected)) found[query] = await search(phone, query)
  expect(found).toEqual(expected)
})

test('an edit is found before it is sent, and Clear empties the index at once', async () => {
  const account = await server.signUp({ plan: 'plus' })
  const { id, path } = await addNote(server, account, scriptOf('lecture'), { title: 'Water' })
  await account.post(`${path}/format`)
  const phone = await syncedPhone(account, 1)
  const { database, documents, editor, notes } = phone.account
  const indexed = (word) => database.read((sql) => notesWith(sql, termsOf(word, 'wordStart')[0]))

  phone.setAirplaneMode(true)
  const line = { kind: 'add', id: 'own', list: 'hints', fields: { text: 'Bring a calculator' } }
  await documents.edit(notes.get(id), await documentOn(phone, id), [line])
  expect(await search(phone, 'calculator')).toHaveLength(1)
  phone.setAirplaneMode(false)
  await phone.until(async () => (await indexed('calculator')).has(id))

  phone.setAirplaneMode(true)
  await documents.format(notes.get(id), await documentOn(phone, id))
  await editor.clear(id)
  expect([...(await indexed('aquifer')), ...(await search(phone, 'calculator'))]).toEqual([])
  phone.setAirplaneMode(false)
  await phone.until(() => !notes.get(id).isClearing)
  expect((await account.get('/me/entitlement')).body.formatRunsLeft).toBe(49)
})
