import type { QueryClient } from '@tanstack/react-query'
import type { i18n as I18n } from 'i18next'
import { ApiClient } from '@/api/api-client'
import { Connection } from '@/api/connection'
import { createQueryClient } from '@/api/query-client'
import { AccountPreferences } from '@/features/auth/store/preferences'
import { Session } from '@/features/auth/store/session'
import { createI18n } from '@/i18n/create-i18n'
import type { Services } from '@/services/types'

/** The objects that every feature builds on. They are plain TypeScript, and outlive every screen. */
export type Core = {
  services: Services
  /** Carries no token. `session.apiFor` gives an account's client. */
  publicApi: ApiClient
  connection: Connection
  queryClient: QueryClient
  session: Session
  preferences: AccountPreferences
  i18n: I18n
}

export function createCore(services: Services): Core {
  const { files, network } = services
  const connection = new Connection()
  const publicApi = new ApiClient({ serverUrl: network.serverUrl, files, connection })
  const queryClient = createQueryClient(services, connection)
  const session = new Session(services, publicApi)
  const preferences = new AccountPreferences(services, session, queryClient)

  const i18n = createI18n(preferences.store.getState().uiLang)
  preferences.store.subscribe(({ uiLang }, before) => {
    if (uiLang !== before.uiLang) void i18n.changeLanguage(uiLang)
  })
  session.store.subscribe(({ kind }, before) => {
    if (before.kind !== 'signedIn' || kind === 'signedIn') return
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'capabilities' })
  })
  return { services, publicApi, connection, queryClient, session, preferences, i18n }
}
