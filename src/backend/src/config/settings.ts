import type { LegalPages } from '@hearleaf/contracts'
import * as z from 'zod'
import { type Environment, parseEnvironment } from './environment'

const SECRET_ADVICE =
  'set it to at least 32 random characters, such as `openssl rand -hex 32` gives.'

const webAddress = z.url({ protocol: /^https?$/, error: 'write it as https://HOST.' })

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('set it to the address of a PostgreSQL database.')
    .regex(/^postgres(ql)?:\/\//, 'write it as postgres://USER:PASSWORD@HOST:PORT/NAME.'),
  SESSION_SECRET: z.string(SECRET_ADVICE).min(32, SECRET_ADVICE),
  ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: webAddress.regex(/^\w+:\/\/[^/?#]+\/*$/, 'leave the path out.').optional(),
  TERMS_URL: webAddress.optional(),
  PRIVACY_URL: webAddress.optional(),
  STORE_TESTERS: z.string().toLowerCase().default(''),
  TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
})

export abstract class Settings {
  abstract readonly databaseUrl: string
  abstract readonly sessionSecret: string
  abstract readonly role: 'all' | 'api' | 'worker'
  abstract readonly host: string
  abstract readonly port: number
  /** Where people reach this server, without a trailing slash. Links are built on it. */
  abstract readonly publicUrl: string
  abstract readonly legalPages: LegalPages
  /** The emails of the accounts whose test purchases count, or `*`. */
  abstract readonly storeTesters: string[]
  abstract readonly trustedProxies: number
  abstract readonly logLevel: string
}

export function readSettings(environment: Environment): Settings {
  const given = parseEnvironment(environmentSchema, environment)
  return {
    databaseUrl: given.DATABASE_URL,
    sessionSecret: given.SESSION_SECRET,
    role: given.ROLE,
    host: given.HOST,
    port: given.PORT,
    publicUrl: given.PUBLIC_URL?.replace(/\/+$/, '') ?? `http://localhost:${given.PORT}`,
    legalPages: { terms: given.TERMS_URL, privacy: given.PRIVACY_URL },
    storeTesters: given.STORE_TESTERS.split(/[\s,]+/),
    trustedProxies: given.TRUSTED_PROXIES,
    logLevel: given.LOG_LEVEL,
  }
}
