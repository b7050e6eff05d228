import type { Logger } from 'pino'
import type { Engines } from '@/engines/engines'
import type { Finder } from '@/features/formatting/finder'
import type { Mailer } from '@/mail/mailer'
import type { MediaStore } from '@/media/media-store'
import type { SignInProviders } from '@/sign-in/sign-in-providers'
import type { Stores } from '@/stores/store'

/** All that the server takes from its entry point, besides settings. */
export type Adapters = {
  log: Logger
  engines: Engines
  finder: Finder
  media: MediaStore
  mailer: Mailer
  stores: Stores
  signInProviders: SignInProviders
}
