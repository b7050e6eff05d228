import { expect, test } from 'vitest'
import { inspect, openPhone } from '../support/app'
import { serverForFile } from '../support/server'
import { befriend, bubbles, leaveOnly, times, typeAndSend, write } from '../support/talk'

const server = await serverForFile()

test('friends are added, accepted, declined and blocked', async () => {
  const account = await server.signUp()
  const [asked, welcome, unwelcome] = await times(3, (n) =>
    server.signUp({ username: `person${n}` })
  )
  const phone = await openPhone(server, { account })
  const answer = (name, choice) =>
    phone.role('group', name).getByRole('button', { name: choice }).click()
  await phone.button('Messages').click()
  await phone.text('No friends yet').waitFor()
  await phone.button('Add a friend').click()
  await phone.field('Their username').fill('nobody')
  await phone.button('Send request').click()
  await phone.text('Nobody with this username').waitFor()
  await phone.field('Their username').fill(' @Person0')
  await phone.button('Send request').click()
  for (const other of [welcome, unwelcome])
    await other.post('/contacts', { username: account.user.username })

  await answer('person1', 'Accept')
  await phone.role('heading', 'Friends').waitFor()
  await inspect(phone, 'contacts')
  await answer('person2', 'Decline')
  await phone.button(/^person1/).click()
  await phone.button('More').click()
  await phone.button('Block').click()
  await phone.text('Block person1?').waitFor()
  await phone.button('Block').click()
  await phone.button('Unblock').waitFor()
  const contactsOf = async (other) => (await other.get('/contacts')).body.contacts
  await expect
    .poll(() => Promise.all([asked, welcome, unwelcome].map(contactsOf)))
    .toMatchObject([[{ status: 'incoming' }], [], []])
})

test('messages arrive live in the reader’s language, and wait out an outage and a restart', async () => {
  const account = await server.signUp()
  const friend = await server.signUp({ username: 'amigo', nativeLang: 'es' })
  await befriend(account, friend)
  await account.patch('/me', { autoRead: true })
  const phone = await openPhone(server, { account })
  await phone.button('Messages').waitFor()
  await write(friend, account, '¿Cenamos esta noche?')
  await phone.button(/^Messages\s*1 new/).click()
  await phone.button(/^amigo.*1 new/).click()
  await phone.text('[en] ¿Cenamos esta noche?').waitFor()
  await phone.button('Show original').click()
  await phone.text(/^¿Cenamos esta noche\?/).waitFor()
  await typeAndSend(phone, 'Message', 'Yes, gladly.')
  await write(friend, account, 'A las ocho.')
  await expect
    .poll(async () => (await phone.outputs('spoken')).at(-1)?.text)
    .toBe('[en] A las ocho.')
  await leaveOnly(server, friend, 'translations', 0)
  await write(friend, account, 'Trae pan.')
  await phone.text('the sender had no translations left').waitFor()
  await inspect(phone, 'conversation')

  await phone.set({ airplane: true })
  await typeAndSend(phone, 'Message', 'On my way.')
  const lastBubble = bubbles(phone.page).filter({ hasText: 'On my way.' })
  await lastBubble.getByText('Waiting for connection').waitFor()
  await phone.restart()
  await phone.button(/^Messages/).click()
  await phone.button(/^amigo/).click()
  await phone.text('On my way.').waitFor()
  await phone.set({ airplane: false })
  const received = async () =>
    (await friend.get(`/contacts/${account.user.id}/messages`)).body.messages
  await expect.poll(async () => (await received()).at(-1).translated).toBe('[es] On my way.')
  expect(await received()).toHaveLength(5)
  await expect.poll(() => lastBubble.allInnerTexts()).toEqual(['On my way.'])
  await expect
    .poll(async () => (await account.get('/contacts')).body.contacts)
    .toMatchObject([{ unread: 0 }])
})
