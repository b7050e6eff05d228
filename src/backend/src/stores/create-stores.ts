import { existsSync, readFileSync } from 'node:fs'
import * as z from 'zod'
import { type Environment, parseEnvironment } from '@/config/environment'
import type { Store, Stores } from './store'

const fileOf = (what: string): z.ZodString =>
  z.string(`set it to the path of ${what}.`).refine(existsSync, 'there is no such file.')

const appleSchema = z.object({
  APPLE_APP_ID: z.coerce.number("set it to the app's Apple ID in App Store Connect.").int(),
  APPLE_ROOT_CERTIFICATE: fileOf('AppleRootCA-G3.cer'),
})

const googleSchema = z.object({
  GOOGLE_PLAY_KEY_FILE: fileOf("a service account's JSON key"),
  GOOGLE_PLAY_PUSH_ACCOUNT: z.email('set it to the service account that Pub/Sub pushes as.'),
})

/** A store counts as wanted once any of its variables is set, and then needs them all. */
function readIfWanted<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment
): z.infer<Schema> | undefined {
  const isWanted = Object.keys(schema.shape).some((name) => environment[name]?.trim())
  return isWanted ? (parseEnvironment(schema, environment) as z.infer<Schema>) : undefined
}

/** The stores' libraries are large, so only a server that uses one loads it. */
export async function createStores(environment: Environment, publicUrl: string): Promise<Stores> {
  const stores: { apple?: Store; google?: Store } = {}
  const apple = readIfWanted(appleSchema, environment)
  if (apple) {
    const { createAppStore } = await import('./app-store')
    stores.apple = createAppStore({
      rootCertificates: [readFileSync(apple.APPLE_ROOT_CERTIFICATE)],
      appAppleId: apple.APPLE_APP_ID,
      checksRevocation: true,
    })
  }
  const google = readIfWanted(googleSchema, environment)
  if (google) {
    const { connectGooglePlay } = await import('./google-play')
    stores.google = connectGooglePlay(google.GOOGLE_PLAY_KEY_FILE, {
      account: google.GOOGLE_PLAY_PUSH_ACCOUNT,
      audience: `${publicUrl}/stores/google/notifications`,
    })
  }
  return stores
}
