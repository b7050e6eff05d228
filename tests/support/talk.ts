import { randomUUID } from 'node:crypto'
import { EntitlementsService } from '@hearleaf/backend/src/features/entitlements/entitlements.service'
import { LANGUAGES } from '@hearleaf/contracts'
import { beforeEach } from 'vitest'
import { createCannedTranslation } from '../../dev/server/canned/translation'
import { say } from './recording'

/** The canned translator without Swahili. It keeps its calls, and can be made to fail. */
export function watchedTranslator() {
  const canned = createCannedTranslation()
  const languages = LANGUAGES.filter((lang) => lang !== 'sw')
  const requests = []
  const translator = {
    ...canned,
    /** The language of each call for this text. An earlier test's lines can still be arriving. */
    targetsOf: (text) => requests.flatMap((asked) => (asked.text === text ? asked.to : [])).sort(),
    status() {
      if (!translator.isLoading) return canned.status()
      translator.wasFoundLoading = true
      return { state: 'preparing', detail: '' }
    },
    prepare: async () => void (translator.isLoading = false),
    pairs: () =>
      translator.isLoading ? [] : [{ from: languages, to: languages, quality: translator.quality }],
    async translate(request, demand) {
      if (translator.isDown) throw new Error('The translator is down')
      requests.push(request)
      return canned.translate(request, demand)
    },
  }
  const healthy = { isDown: false, isLoading: false, wasFoundLoading: false, quality: 'full' }
  beforeEach(() => void Object.assign(translator, healthy))
  return translator
}

export const left = async (account, allowance) =>
  (await account.get('/me/entitlement')).body[`${allowance}Left`]

export async function leaveOnly(server, account, allowance, amount) {
  const surplus = (await left(account, allowance)) - amount
  await server.app.get(EntitlementsService).spend(account.user.id, allowance, surplus)
}

export async function befriend(account, friend) {
  await account.post('/contacts', { username: friend.user.username })
  await friend.post(`/contacts/${account.user.id}/accept`)
}

export const write = (sender, friend, text, id = randomUUID()) =>
  sender.put(`/contacts/${friend.user.id}/messages/${id}`, { lang: sender.user.nativeLang, text })

export const times = (count, work) => Promise.all(Array.from({ length: count }, (_, n) => work(n)))

export const bubbles = (part) => part.getByTestId('bubble').filter({ visible: true })

export async function typeAndSend(phone, label, text) {
  await phone.field(label).fill(text)
  await phone.button('Send').click()
}

/** On the page's own clock, so that however slow the machine is, a press counts as a hold. */
export const outlastATap = (page) =>
  page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 600)))

/** Holds a talk button down until the microphone has heard these sentences. */
export async function holdAndSay(phone, name, sentences) {
  await say(phone, sentences)
  await phone.button(name).hover()
  await phone.page.mouse.down()
  await outlastATap(phone.page)
  await phone.heardAll()
  await phone.page.mouse.up()
}

/** From Home. Gives the room's code. */
export async function createRoom(phone, tile) {
  await phone.button(tile).click()
  await phone.field('Room name').fill('Old town walk')
  await phone.button('Create room').click()
  return phone.page.getByTestId('room-code').innerText()
}

/** From the Join Room screen. */
export async function joinRoom(phone, code, language) {
  await phone.field('Room code').fill(code)
  await phone.field('Display name').fill('Visitor')
  if (language) {
    await phone.button(/^Listening language/).click()
    await phone.page.getByLabel('Search languages').fill(language)
    await phone.role('radio', new RegExp(`^${language}`)).click()
  }
  await phone.button('Join').click()
}
