import { setTimeout as sleep } from 'node:timers/promises'
import { Injectable, type OnApplicationShutdown, type OnModuleInit } from '@nestjs/common'
import { sql } from 'drizzle-orm'
import { Client } from 'pg'
import type * as z from 'zod'
import { Log } from '@/config/log'
import { Settings } from '@/config/settings'
import { connectionTo, Database } from '@/database/database'

/** A kind of event between servers. PostgreSQL caps a payload at 8,000 bytes, so send ids. */
export type Topic<Payload> = { name: string; payload: z.ZodType<Payload> }

type Subscriber<Payload> = {
  onEvent(payload: Payload): unknown
  /** The connection to PostgreSQL was down, and events may be lost: read the state again. */
  onMissed(): unknown
}

const CHANNEL = 'hearleaf'

/** Carries events to every server process, this one included, over LISTEN and NOTIFY. */
@Injectable()
export class Bus implements OnModuleInit, OnApplicationShutdown {
  private readonly subscribers = new Map<string, Set<Subscriber<unknown>>>()
  private client?: Client
  private closed = false

  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
    private readonly log: Log
  ) {}

  onModuleInit(): Promise<void> {
    return this.listen()
  }

  async onApplicationShutdown(): Promise<void> {
    this.closed = true
    await this.client?.end()
  }

  /** Delivered when the surrounding transaction commits, in the order of commits. */
  async publish<Payload>(topic: Topic<Payload>, key: string, payload: Payload): Promise<void> {
    const message = JSON.stringify([`${topic.name}:${key}`, payload])
    await this.database.orm.execute(sql`select pg_notify(${CHANNEL}, ${message})`)
  }

  /** Gives the function that ends the subscription. */
  subscribe<Payload>(
    topic: Topic<Payload>,
    key: string,
    subscriber: Subscriber<Payload>
  ): () => void {
    const address = `${topic.name}:${key}`
    const parsing: Subscriber<unknown> = {
      onEvent: (payload) => subscriber.onEvent(topic.payload.parse(payload)),
      onMissed: () => subscriber.onMissed(),
    }
    const group = this.subscribers.get(address) ?? new Set()
    this.subscribers.set(address, group.add(parsing))
    return () => {
      if (group.delete(parsing) && group.size === 0) this.subscribers.delete(address)
    }
  }

  private async listen(): Promise<void> {
    const client = new Client(connectionTo(this.settings.databaseUrl))
    this.client = client
    client.on('error', (err) => this.log.warn({ err }, 'The event connection dropped'))
    client.on('notification', ({ payload = '[]' }) => {
      const [address, event] = JSON.parse(payload) as [string, unknown]
      for (const subscriber of this.subscribers.get(address) ?? []) {
        void this.deliver(() => subscriber.onEvent(event))
      }
    })
    await client.connect()
    await client.query(`listen ${CHANNEL}`)
    client.once('end', () => void this.listenAgain())
  }

  private async listenAgain(): Promise<void> {
    while (!this.closed) {
      try {
        await this.listen()
      } catch {
        await sleep(1000)
        continue
      }
      for (const group of this.subscribers.values()) {
        for (const subscriber of group) void this.deliver(subscriber.onMissed)
      }
      return
    }
  }

  private async deliver(call: () => unknown): Promise<void> {
    try {
      await call()
    } catch (err) {
      if (!this.closed) this.log.error({ err }, 'An event subscriber failed')
    }
  }
}
