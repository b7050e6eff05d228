import { randomUUID } from 'node:crypto'
import { RoomsService } from '@hearleaf/backend/src/features/rooms/rooms.service'
import { CODE_ALPHABET, SAMPLES_PER_MS } from '@hearleaf/contracts'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { ApiSeat, utterancesOf } from '../../dev/server/api-room'
import { cannedSentence, cannedTone } from '../../dev/server/canned/speech'
import { silence } from '../../dev/server/pcm'
import { eventsOf, outcome, query, saying, secondServer } from '../support/notes'
import { serverForFile } from '../support/server'
import { leaveOnly, left, times, watchedTranslator } from '../support/talk'

const translator = watchedTranslator()
const server = await serverForFile({ engines: { translation: translator } })

async function openRoom(kind = 'party') {
  const account = await server.signUp({ plan: 'lite' })
  const host = await ApiSeat.host(account, { kind })
  const { code, id } = host.room
  const join = (fields, client = server.stranger) => ApiSeat.join(client, { code, ...fields })
  return { account, host, code, id, join }
}

const knock = (code, client = server.stranger) =>
  client.post('/rooms/join', { code, displayName: 'Guest', listenLang: 'en' })

const shown = (socket) =>
  utterancesOf(socket).map((line) => line.problem ?? line.translated ?? line.text)

const tally = (answers) =>
  answers
    .map(outcome)
    .reduce((counts, kind) => ({ ...counts, [kind]: (counts[kind] ?? 0) + 1 }), {})

const lastSeen = (roomId, name, minutes) =>
  query(
    server,
    `update room_members set seen_at = now() - $2 * interval '1 minute'
     where room_id = $1 and display_name = $3`,
    [roomId, minutes, name]
  )

describe('joining', () => {
  test('a code works on any keyboard, pasted or typed', async () => {
    const { id } = await openRoom('broadcast')
    const setCode = (code) => query(server, 'update rooms set code = $2 where id = $1', [id, code])
    await setCode('K7B2QA')
    for (const typed of ['К7В2QA', 'к7в2qа', 'Ｋ７Ｂ２ＱＡ', 'k٧b-۲qa', 'K7B\u200b2QA\0']) {
      expect((await knock(typed)).body.room).toMatchObject({ id, code: 'K7B2QA' })
    }

    const keyboards = [
      CODE_ALPHABET,
      CODE_ALPHABET.toLowerCase(),
      'авенкмртху2з456789',
      'ΑΒΕΗΚΜΡΤΧΥ۲۳۴۵۶۷۸۹',
    ]
    const stroke = fc.record({
      key: fc.nat(CODE_ALPHABET.length - 1),
      keyboard: fc.constantFrom(...keyboards),
      gap: fc.constantFrom('', ' ', '–', '\u200d', '\u0301'),
    })
    const anyCodeOpens = fc.asyncProperty(
      fc.array(stroke, { minLength: 6, maxLength: 6 }),
      async (strokes) => {
        await setCode(strokes.map(({ key }) => CODE_ALPHABET[key]).join(''))
        const typed = strokes.map(({ key, keyboard, gap }) => keyboard[key] + gap).join('')
        expect((await knock(typed)).body.room.id).toBe(id)
      }
    )
    await fc.assert(anyCodeOpens, { seed: 15, numRuns: 40 })
  })

  test('200 listeners from one address all get in past 40 mistyped codes, on two servers', async () => {
    const { code } = await openRoom('broadcast')
    const doors = [server.stranger, (await secondServer(server)).stranger]
    const answers = await times(245, (n) => knock(n % 6 === 5 ? 'ZZZZZZ' : code, doors[n % 2]))
    expect(tally(answers)).toEqual({ 200: 200, '404 room_not_found': 40, '409 broadcast_full': 5 })
  })

  test('an address that keeps guessing is stopped', async () => {
    await knock('ZZZZZZ')
    await query(server, 'update attempts set points = 600')
    expect(outcome(await knock('ZZZZZZ'))).toBe('429 too_many_attempts')
    await query(server, 'delete from attempts')
  })

  test('a Party seats 12 with its host, and coming back takes no new seat', async () => {
    const { account, code, id, join } = await openRoom()
    const guestId = randomUUID()
    const guest = await join({ guestId })
    expect(tally(await times(15, () => knock(code)))).toEqual({ 200: 10, '409 party_full': 5 })
    for (const back of [
      await join({ guestId }),
      await join({}, guest.client),
      await join({}, account),
    ]) {
      expect(back.room.memberCount).toBe(12)
    }

    await guest.client.post(`${guest.path}/leave`)
    expect(tally(await times(2, () => knock(code)))).toEqual({ 200: 1, '409 party_full': 1 })
    await lastSeen(id, 'Guest', 16)
    expect((await join()).room.memberCount).toBe(12)
  })
})

describe('hosting', () => {
  test('needs a plan, and a room goes from open to live to ended at its host’s word only', async () => {
    const [account, free] = [await server.signUp({ plan: 'lite' }), await server.signUp()]
    const request = { id: randomUUID(), kind: 'party', name: 'Dinner', sourceLang: 'en' }
    expect(outcome(await free.post('/rooms', request))).toBe('402 plan_required')
    await times(2, () => account.post('/rooms', request))
    const [room, ...others] = (await account.get('/rooms')).body.rooms
    expect(others).toEqual([])
    expect(room.code).toMatch(/^[ABEHKMPTXY2-9]{6}$/)

    const member = await ApiSeat.join(free, { code: room.code })
    const socket = await member.listen()
    const states = () => eventsOf(socket, 'room').map((event) => event.room.state)
    expect(outcome(await member.type('Hello?'))).toBe('409 room_not_started')
    expect(outcome(await free.post(`${member.path}/start`))).toBe('404 not_found')
    await account.post(`${member.path}/start`)
    await expect.poll(states).toEqual(['open', 'live'])
    expect(outcome(await member.client.post(`${member.path}/end`))).toBe('401 unauthorized')
    await account.post(`${member.path}/end`)
    await expect.poll(states).toEqual(['open', 'live', 'ended'])
    for (const late of [
      member.type('Wait!'),
      knock(room.code),
      account.post(`${member.path}/start`),
    ]) {
      expect(outcome(await late)).toBe('410 room_ended')
    }
  })

  test('a room outlives its host’s lost signal for 15 minutes', async () => {
    const { code, id } = await openRoom()
    for (const [minutes, answer] of [
      [14, '200'],
      [16, '410 room_ended'],
    ]) {
      await lastSeen(id, 'Host', minutes)
      await server.app.get(RoomsService).tidy()
      expect(outcome(await knock(code))).toBe(answer)
    }
  })

  test('the host pays for everyone’s speech, summed, and typing works at zero', async () => {
    const { account, host, join } = await openRoom()
    const member = await server.signUp()
    const seat = await join({ listenLang: 'es' }, member)
    await leaveOnly(server, account, 'listenMinutes', 1)
    const speech = cannedTone(1, 25_000)
    const id = randomUUID()
    expect(tally(await times(3, () => seat.speak(speech, { id })))).toEqual({ 200: 3 })
    expect((await seat.speak(silence(20_000))).body.index).toBeNull()
    expect((await host.speak(speech)).body.index).toBe(1)
    expect(outcome(await seat.speak(speech))).toBe('402 room_out_of_minutes')
    expect((await seat.type('Hola.')).body.index).toBe(2)
    expect([await left(account, 'listenMinutes'), await left(account, 'translations')]).toEqual([
      0, 500,
    ])
    expect([await left(member, 'listenMinutes'), await left(member, 'translations')]).toEqual([
      30, 50,
    ])
  })
})

describe('talking', () => {
  test('only the host talks in a Broadcast, and each line is translated once a language', async () => {
    const { host, join } = await openRoom('broadcast')
    const doors = [server.stranger, (await secondServer(server)).stranger]
    const languages = ['de', 'de', 'fr', 'en', 'sw']
    const seats = await times(5, (n) => join({ listenLang: languages[n] }, doors[n % 2]))
    const sockets = await Promise.all(seats.map((seat) => seat.listen()))
    expect(outcome(await seats[0].type('Me too!'))).toBe('403 forbidden')
    expect(outcome(await seats[0].speak(saying(1)))).toBe('403 forbidden')

    const id = randomUUID()
    await times(3, () => host.type('Follow me.', id))
    await expect
      .poll(() => sockets.flatMap(shown))
      .toEqual([
        '[de] Follow me.',
        '[de] Follow me.',
        '[fr] Follow me.',
        'Follow me.',
        'pair_unsupported',
      ])
    expect(translator.targetsOf('Follow me.')).toEqual(['de', 'fr'])
  })

  test('12 people talk at once, and all get all of it in one order', async () => {
    const { host, join } = await openRoom()
    const seats = [host, ...(await times(11, () => join()))]
    const sockets = await Promise.all(seats.map((seat) => seat.listen()))
    await times(12, (n) => seats[n].speak(saying(n)))
    await expect.poll(() => sockets.flatMap(shown)).toHaveLength(144)
    sockets.forEach((socket, n) => {
      expect(shown(socket)).toEqual(shown(sockets[0]))
      expect(utterancesOf(socket).filter(({ isMine }) => isMine)).toMatchObject([
        { text: cannedSentence(n) },
      ])
    })
  })

  test('a speaker who goes on is heard up to the last pause, and the rest follows', async () => {
    const { host } = await openRoom('broadcast')
    const socket = await host.listen()
    const speech = saying(1, 2)
    const until = (ms) => speech.subarray(0, ms * SAMPLES_PER_MS)
    expect((await host.speak(until(2000), { continues: true })).body.index).toBeNull()
    const id = randomUUID()
    const { takenMs } = (await host.speak(until(4500), { id, continues: true })).body
    expect((await host.speak(speech, { id })).body).toEqual({ index: 0, takenMs })
    await host.speak(speech.subarray(takenMs * SAMPLES_PER_MS))
    await expect.poll(() => shown(socket)).toEqual([cannedSentence(1), cannedSentence(2)])
  })

  test('latecomers and those who reconnect get what they missed', async () => {
    const { host, join } = await openRoom()
    const early = await join({ listenLang: 'de' })
    const dropped = await early.listen()
    await host.type('First stop.')
    await expect.poll(() => shown(dropped)).toEqual(['[de] First stop.'])
    dropped.raw.close()
    for (const text of ['Second stop.', 'Third stop.']) await host.type(text)
    const resumed = await early.listen(0)
    const late = await (await join({ listenLang: 'it' })).listen()
    await expect.poll(() => shown(resumed)).toEqual(['[de] Second stop.', '[de] Third stop.'])
    await expect
      .poll(() => shown(late))
      .toEqual(['[it] First stop.', '[it] Second stop.', '[it] Third stop.'])
  })

  test('a line waits for a translator that is still loading', async () => {
    const { host, join } = await openRoom()
    const socket = await (await join({ listenLang: 'de' })).listen()
    translator.isLoading = true
    await host.type('Mind the step.')
    await expect.poll(() => translator.wasFoundLoading).toBe(true)
    translator.isLoading = false
    await expect.poll(() => shown(socket)).toEqual(['[de] Mind the step.'])
  })

  test('a failed translation shows its reason, and can be tried again', async () => {
    const { host, join } = await openRoom()
    const guest = await join({ listenLang: 'de' })
    const socket = await guest.listen()
    const id = randomUUID()
    translator.isDown = true
    await host.type('Mind the step.', id)
    await expect.poll(() => shown(socket)).toEqual(['translation_failed'])
    translator.isDown = false
    await guest.client.post(`${guest.path}/utterances/${id}/translation`)
    await expect.poll(() => shown(socket)).toEqual(['[de] Mind the step.'])
  })

  test('a guest’s token opens its room only, and nothing once the guest has left', async () => {
    const [mine, other] = [await openRoom(), await openRoom()]
    const guest = await mine.join()
    const [socket, hostSocket] = [await guest.listen(), await mine.host.listen()]
    const line = (seat) => [`${seat.path}/utterances/${randomUUID()}`, { text: 'Hello.' }]
    expect(outcome(await guest.client.put(...line(other.host)))).toBe('401 unauthorized')
    expect(outcome(await other.account.put(...line(mine.host)))).toBe('401 unauthorized')
    expect(outcome(await guest.client.get('/me'))).toBe('401 unauthorized')
    expect(outcome(await mine.host.client.get('/me'))).toBe('401 unauthorized')

    await other.host.type('For the other room.')
    await guest.client.post(`${guest.path}/leave`)
    await mine.host.type('Now that we are alone.')
    await expect.poll(() => shown(hostSocket)).toEqual(['Now that we are alone.'])
    expect(outcome(await guest.type('Back again.'))).toBe('401 unauthorized')
    expect((await guest.listen()).events).toMatchObject([{ kind: 'refused' }])
    expect(socket.events).toMatchObject([{ kind: 'room' }, { kind: 'refused' }])
  })
})
