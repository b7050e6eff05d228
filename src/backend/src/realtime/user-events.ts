import { type StaleData, staleDataSchema } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import * as z from 'zod'
import type { Session } from '@/http/access'
import { Bus, type Topic } from './bus'
import type { Peer } from './peer'

const STALE: Topic<StaleData> = { name: 'stale', payload: staleDataSchema }
const SESSION_ENDED: Topic<null> = { name: 'session-ended', payload: z.null() }

/** Reaches every socket of one account, on whichever server holds it. */
@Injectable()
export class UserEvents {
  constructor(private readonly bus: Bus) {}

  markStale(userId: string, data: StaleData): Promise<void> {
    return this.bus.publish(STALE, userId, data)
  }

  disconnect(sessionId: string): Promise<void> {
    return this.bus.publish(SESSION_ENDED, sessionId, null)
  }

  attach(peer: Peer, session: Session): void {
    peer.session = session
    // Reconnecting checks the token again, and makes the phone catch up.
    const onMissed = (): void => peer.close('failed')
    peer.hold(
      'user',
      this.bus.subscribe(STALE, session.userId, {
        onEvent: (data) => peer.send({ kind: 'stale', data }),
        onMissed,
      })
    )
    peer.hold(
      'session',
      this.bus.subscribe(SESSION_ENDED, session.id, {
        onEvent: () => peer.close('unauthorized'),
        onMissed,
      })
    )
  }
}
