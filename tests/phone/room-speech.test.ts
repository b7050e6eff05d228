import { randomUUID } from 'node:crypto'
import { ApiError } from '../../src/mobile/src/api/api-error'
import { PhraseSender } from '../../src/mobile/src/features/rooms/store/phrase-sender'
import { SendQueue } from '../../src/mobile/src/features/talk/store/send-queue'
import { Take } from '../../src/mobile/src/features/talk/store/take'
import { expect, test } from 'vitest'
import { ApiSeat, utterancesOf } from '../../dev/server/api-room'
import { encoded, saying } from '../support/notes'
import { serverForFile } from '../support/server'

const server = await serverForFile()

const POINTS = Array.from({ length: 36 }, (_, n) => n)
const TICKS = 54
const OUTAGE = { from: 10, to: 45 }

test.each(['aac', 'wav'])(
  'an open microphone (%s) loses and doubles nothing through lost answers and a 70-second outage',
  async (format) => {
    const host = await ApiSeat.host(await server.signUp({ plan: 'lite' }), { kind: 'broadcast' })
    const recording = await encoded(saying(...POINTS), `talk.${format}`)
    let tick = 0
    const take = new Take(
      {
        size: async () => Math.floor((recording.length * tick) / TICKS),
        read: async (_, offset, length) => recording.subarray(offset, offset + length),
        remove: async () => {},
      },
      `talk.${format}`
    )
    const sender = new PhraseSender(take, {
      newId: randomUUID,
      queue: new SendQueue(),
      clock: {
        after(_, wake) {
          tick += 1
          if (tick === TICKS) take.close()
          wake()
        },
      },
      async put(id, { bytes, continues }) {
        if (tick >= OUTAGE.from && tick < OUTAGE.to) throw new ApiError('offline')
        const path = `${host.path}/utterances/${id}/audio?continues=${continues}`
        const { body } = await host.client.put(path, bytes)
        if (tick % 4 === 0) throw new ApiError('offline')
        return body
      },
    })
    await sender.run('en')

    const lines = utterancesOf(await host.listen())
    expect(lines.flatMap(({ text }) => text.match(/(?<=Point )\d+/g)).map(Number)).toEqual(POINTS)
    expect(lines.length).toBeGreaterThan(8)
  }
)
