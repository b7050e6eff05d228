import { expect, onTestFinished, test } from 'vitest'
import { ApiSeat } from '../../dev/server/api-room'
import { cannedSentence } from '../../dev/server/canned/speech'
import { inspect, openPhone, screenshot } from '../support/app'
import { query } from '../support/notes'
import { say } from '../support/recording'
import { serverForFile } from '../support/server'
import { bubbles, createRoom, holdAndSay, joinRoom, times, typeAndSend } from '../support/talk'

const server = await serverForFile()

async function giveNextRoomTheCode(code) {
  await query(
    server,
    `create function fix_code() returns trigger language plpgsql
       as $$ begin new.code := '${code}'; return new; end $$;
     create trigger fix_code before insert on rooms for each row execute function fix_code()`
  )
  onTestFinished(() => query(server, 'drop function fix_code cascade'))
}

test('check 9: a guest joins the room K7B2QA with a Cyrillic К and В', async () => {
  await giveNextRoomTheCode('K7B2QA')
  const host = await openPhone(server, { account: await server.signUp({ plan: 'lite' }) })
  expect(await createRoom(host, 'Broadcast')).toBe('K7B2QA')

  const guest = await openPhone(server)
  await guest.button('Join a room with a code').click()
  await joinRoom(guest, 'К7В2QB', 'Deutsch')
  await guest.text('Code not found').waitFor()
  await inspect(guest, 'join')
  await joinRoom(guest, 'К7В2QA')
  await guest.text('Waiting for the host to start').waitFor()
  await host.text('1 person has joined').waitFor()
  await inspect(host, 'lobby')

  await host.button('Start').click()
  await say(host, [1])
  await host.button('Hold to talk').click()
  await guest.text(`[de] ${cannedSentence(1)}`).waitFor()
  expect(await guest.button('Hold to talk').count()).toBe(0)
  await screenshot(host.page, 'broadcast-host')

  await guest.set({ airplane: true })
  await guest.text('Waiting for connection').waitFor()
  await say(host, [2])
  await host.heardAll()
  await host.button('End').click()
  await host.button('End room').click()
  await host.text('This room has ended').waitFor()
  await guest.set({ airplane: false })
  await guest.text('This room has ended').waitFor()
  await guest.text(`[de] ${cannedSentence(2)}`).waitFor()
  expect(await bubbles(guest.page).count()).toBe(2)
  await screenshot(guest.page, 'broadcast-ended')
})

test('check 10: in a Party Room, Spanish speech appears in English for the English member', async () => {
  const english = await openPhone(server, { account: await server.signUp({ plan: 'plus' }) })
  const code = await createRoom(english, 'Party Room')
  await english.button('Start').click()
  await english.role('switch', 'Auto-read').click()

  const spanish = await openPhone(server, { account: await server.signUp({ nativeLang: 'es' }) })
  await spanish.button('Join a room with a code').click()
  await joinRoom(spanish, code)
  await holdAndSay(spanish, 'Hold to talk', [3])
  await english.text(`[en] ${cannedSentence(3)}`).waitFor()
  await expect
    .poll(() => english.outputs('spoken'))
    .toMatchObject([{ text: `[en] ${cannedSentence(3)}`, detail: 'en' }])

  await typeAndSend(english, 'Type in English', 'Welcome, everyone.')
  await spanish.text('[es] Welcome, everyone.').waitFor()
  await inspect(spanish, 'party')
  await spanish.button('Leave').click()
  await spanish.button('Leave room').click()
  await english.text('1 person').waitFor()
})

test('a full room and an ended one each say so', async () => {
  const account = await server.signUp({ plan: 'lite' })
  const { room, path } = await ApiSeat.host(account)
  await times(11, () => ApiSeat.join(server.stranger, { code: room.code }))
  const guest = await openPhone(server)
  await guest.button('Join a room with a code').click()
  await joinRoom(guest, room.code)
  await guest.text('This room is full').waitFor()
  await account.post(`${path}/end`)
  await guest.button('Join').click()
  await guest.text('This room has ended').waitFor()
})
