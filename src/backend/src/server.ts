import 'reflect-metadata'
import type { INestApplication } from '@nestjs/common'
import { NestFactory } from '@nestjs/core'
import type { NestExpressApplication } from '@nestjs/platform-express'
import type { Adapters } from '@/adapters'
import type { Settings } from '@/config/settings'
import { SetupError } from '@/config/setup-error'
import { Database } from '@/database/database'
import { migrateDatabase } from '@/database/migrate'
import { configureHttp } from '@/http/configure-http'
import { removeAbandonedScratchFolders } from '@/media/scratch-folder'
import { ServerModule } from '@/server.module'

const DRAIN_MS = 10_000
const SWEEP_MS = 10 * 60_000

export type RunningServer = {
  app: INestApplication
  /** Resolves once every engine is ready, or known to be unavailable. Requests do not wait for it. */
  prepared: Promise<unknown>
  /** Finishes the requests under way, and hands unfinished jobs back. */
  stop(): Promise<void>
}

export async function startServer(settings: Settings, adapters: Adapters): Promise<RunningServer> {
  await migrateDatabase(settings.databaseUrl)
  const database = new Database(settings.databaseUrl, adapters.log)
  const app = await NestFactory.create<NestExpressApplication>(
    ServerModule.with(settings, database, adapters),
    {
      bodyParser: false,
      logger: false,
      abortOnError: false,
    }
  )
  configureHttp(app, settings, adapters.log)
  await app.init()
  if (settings.role !== 'worker') {
    await app.listen(settings.port, settings.host).catch((cause: NodeJS.ErrnoException) => {
      throw new SetupError(
        `Cannot listen on port ${settings.port} (${cause.code}): set PORT to a free one.`
      )
    })
  }

  const sweeper = setInterval(removeAbandonedScratchFolders, SWEEP_MS)
  const engines = Object.values({ ...adapters.engines })
  return {
    app,
    // Speech goes first, so that its download need not share the line with the larger ones.
    prepared: adapters.engines.speech
      .prepare()
      .then(() => Promise.all(engines.map((engine) => engine.prepare()))),
    async stop() {
      clearInterval(sweeper)
      const http = app.getHttpServer()
      // A client that keeps its connection busy would otherwise hold the server until the deadline.
      http.maxRequestsPerSocket = 1
      http.keepAliveTimeout = 1
      const deadline = setTimeout(() => http.closeAllConnections(), DRAIN_MS)
      await app.close()
      clearTimeout(deadline)
      await Promise.all(engines.map((engine) => engine.close()))
      await database.pool.end()
    },
  }
}
