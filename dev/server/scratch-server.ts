import { randomUUID } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import type { Adapters } from '@hearleaf/backend/src/adapters'
import type { Environment } from '@hearleaf/backend/src/config/environment'
import { createLog } from '@hearleaf/backend/src/config/log'
import { readSettings } from '@hearleaf/backend/src/config/settings'
import type { Engines } from '@hearleaf/backend/src/engines/engines'
import { EntitlementsService } from '@hearleaf/backend/src/features/entitlements/entitlements.service'
import { Finder } from '@hearleaf/backend/src/features/formatting/finder'
import { createFinding } from '@hearleaf/backend/src/features/formatting/finding'
import { createMailer } from '@hearleaf/backend/src/mail/mailer'
import { type RunningServer, startServer } from '@hearleaf/backend/src/server'
import { createFolderStore } from '@hearleaf/backend/src/media/folder-store'
import { createSignInProviders } from '@hearleaf/backend/src/sign-in/openid-provider'
import { type Plan, signedInSchema, type SignUp, type User } from '@hearleaf/contracts'
import type { INestApplication } from '@nestjs/common'
import { addMonths } from 'date-fns/addMonths'
import { ApiClient } from './api-client'
import { createCannedEngines } from './canned/engines'
import { reservePort } from './reserve-port'
import { createScratchDatabase, type ScratchDatabase } from './scratch-database'
import { testStore } from './test-store'

/** Whatever is not named here is a stand-in. */
export type ScratchOptions = {
  engines?: Partial<Engines>
  adapters?: Partial<Adapters>
  environment?: Environment
}

export type ScratchAccount = ApiClient & { user: User; password: string }

/** The real server on a database, a folder and a port of its own, for tests and benchmarks. */
export class ScratchServer {
  readonly logLines: string[] = []
  private running?: RunningServer

  private constructor(
    readonly url: string,
    readonly database: ScratchDatabase,
    readonly mediaFolder: string,
    private readonly options: ScratchOptions
  ) {}

  static async start(options: ScratchOptions = {}): Promise<ScratchServer> {
    const database = await createScratchDatabase()
    const mediaFolder = await mkdtemp(path.join(tmpdir(), 'hearleaf-media-'))
    const server = new ScratchServer(
      `http://127.0.0.1:${await reservePort()}`,
      database,
      mediaFolder,
      options
    )
    await server.comeBack()
    return server
  }

  get app(): INestApplication {
    if (!this.running) throw new Error('The server is away')
    return this.running.app
  }

  /** A client without a token. */
  get stranger(): ApiClient {
    return new ApiClient(this.url)
  }

  async signUp({
    plan = 'free',
    ...fields
  }: Partial<SignUp> & { plan?: Plan } = {}): Promise<ScratchAccount> {
    const username = `user-${randomUUID().slice(0, 8)}`
    const form = {
      email: `${username}@hearleaf.test`,
      password: randomUUID(),
      username,
      nativeLang: 'en',
      uiLang: 'en',
      ...fields,
    }
    const { token, user } = signedInSchema.parse(
      (await this.stranger.post('/auth/sign-up', form)).body
    )
    if (plan !== 'free') {
      await this.app.get(EntitlementsService).startPeriod(user.id, plan, addMonths(new Date(), 1))
    }
    return Object.assign(new ApiClient(this.url, token), { user, password: form.password })
  }

  /** Shuts down, and keeps the data and the address for `comeBack`. */
  async goAway(): Promise<void> {
    await this.running?.stop()
    this.running = undefined
  }

  async comeBack({ engines, adapters, environment }: ScratchOptions = this.options): Promise<void> {
    const settings = readSettings({
      DATABASE_URL: this.database.url,
      SESSION_SECRET: 'a secret for tests and benchmarks only',
      HOST: '127.0.0.1',
      PORT: new URL(this.url).port,
      PUBLIC_URL: this.url,
      ...environment,
    })
    const write = (line: string): void => {
      this.logLines.push(line)
      if (line.startsWith('{"level":50')) process.stderr.write(line)
    }
    this.running = await startServer(settings, {
      log: createLog(settings.logLevel, { write }),
      engines: { ...createCannedEngines(), ...engines },
      finder: new Finder({ run: createFinding(), close: async () => {} }),
      media: createFolderStore(this.mediaFolder),
      mailer: createMailer({}),
      stores: { apple: testStore },
      signInProviders: createSignInProviders({}),
      ...adapters,
    })
    await this.running.prepared
  }

  async stop(): Promise<void> {
    await this.goAway()
    await Promise.all([
      this.database.drop(),
      rm(this.mediaFolder, { recursive: true, force: true, maxRetries: 3 }),
    ])
  }
}
