import { LIMITS } from '@hearleaf/contracts'
import type { NestExpressApplication } from '@nestjs/platform-express'
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger'
import type { Request, Response } from 'express'
import helmet from 'helmet'
import type { Logger } from 'pino'
import { pinoHttp } from 'pino-http'
import { describeError } from '@/config/describe-error'
import type { Settings } from '@/config/settings'
import { RefusalFilter } from './refusal.filter'
import { createValidationPipe } from './validation.pipe'

/** Node's own five minutes would cut off a large import on a slow line. */
const UPLOAD_MS = 2 * 60 * 60 * 1000
/** Longer than proxies keep an idle connection. Node's five seconds can close one under a request. */
const IDLE_MS = 11 * 60 * 1000

export function configureHttp(app: NestExpressApplication, settings: Settings, log: Logger): void {
  app.getHttpServer().requestTimeout = UPLOAD_MS
  app.getHttpServer().keepAliveTimeout = IDLE_MS
  app.set('trust proxy', settings.trustedProxies)
  app.use(
    pinoHttp({
      logger: log,
      customLogLevel: (_request, { statusCode }) => (statusCode < 400 ? 'debug' : 'info'),
      // The filter logs the real cause of a failure.
      customErrorObject: (_request, _response, _error, { err, ...entry }) => entry,
      wrapSerializers: false,
      // Only the route's pattern is logged: addresses and headers can carry secrets.
      serializers: {
        err: describeError,
        req: ({ method }: Request) => ({ method }),
        res: ({ statusCode, req }: Response) => ({ statusCode, route: req.route?.path }),
      },
    })
  )
  // Upgrading requests would break the viewer on a server that is reached over plain HTTP.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }))
  app.useBodyParser('json', { limit: LIMITS.jsonBodyBytes })
  app.useGlobalPipes(createValidationPipe())
  app.useGlobalFilters(new RefusalFilter(log))

  const heading = new DocumentBuilder().setTitle('Hearleaf').addBearerAuth().build()
  SwaggerModule.setup('openapi', app, () => SwaggerModule.createDocument(app, heading), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  })
}
