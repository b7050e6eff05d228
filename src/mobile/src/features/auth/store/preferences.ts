import {
  idSchema,
  matchLanguage,
  pickUiLanguage,
  preferenceChangesSchema,
  type Preferences,
  preferencesSchema,
  userSchema,
} from '@hearleaf/contracts'
import { type QueryClient, QueryObserver } from '@tanstack/react-query'
import * as z from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { shallow } from 'zustand/vanilla/shallow'
import { StoredValue } from '@/core/stored-value'
import type { Services } from '@/services/types'
import type { Session } from './session'

const unsentSchema = z.object({ userId: idSchema, changes: preferenceChangesSchema })
const keptSchema = z.object({ values: preferencesSchema, unsent: unsentSchema.optional() })

function devicePreferences(tags: string[]): Preferences {
  return {
    nativeLang: tags.map(matchLanguage).find(Boolean) ?? 'en',
    uiLang: pickUiLanguage(tags),
    voicePref: 'standard',
    textScale: 1,
    highContrast: false,
    autoRead: false,
  }
}

/**
 * A change applies at once, and is kept until the server has it. Signing out leaves the last
 * values in force, so that Sign-in stays readable for the same person.
 */
export class AccountPreferences {
  readonly store: StoreApi<Preferences>
  private readonly kept: StoredValue<z.infer<typeof keptSchema>>
  private unsent?: z.infer<typeof unsentSchema>
  private followed?: { userId: string; stop(): void }
  private lastExchange: Promise<unknown> = Promise.resolve()

  constructor(
    { settings, system }: Pick<Services, 'settings' | 'system'>,
    private readonly session: Session,
    private readonly queryClient: QueryClient
  ) {
    this.store = createStore(() => devicePreferences(system.languages()))
    this.kept = new StoredValue(settings, 'preferences', keptSchema)
  }

  async start(): Promise<void> {
    const kept = await this.kept.read()
    this.unsent = kept?.unsent
    if (kept) this.store.setState(kept.values)
    this.session.store.subscribe(() => this.followSession())
    this.followSession()
  }

  change(changes: Partial<Preferences>): void {
    const userId = this.followed?.userId
    if (userId) this.unsent = { userId, changes: { ...this.unsentOf(userId), ...changes } }
    this.apply({ ...this.store.getState(), ...changes })
    // Resetting, unlike invalidating, also restarts a first fetch that is still under way.
    void this.queryClient.resetQueries({ queryKey: ['user'] })
  }

  private followSession(): void {
    const state = this.session.store.getState()
    const user = state.kind === 'signedIn' ? state.user : undefined
    if (user) this.apply({ ...preferencesSchema.parse(user), ...this.unsentOf(user.id) })
    if (user?.id === this.followed?.userId) return
    this.followed?.stop()
    this.followed = user && { userId: user.id, stop: this.keepInStep(user.id) }
  }

  private keepInStep(userId: string): () => void {
    const observer = new QueryObserver(this.queryClient, {
      queryKey: ['user', userId],
      queryFn: async () => {
        // One exchange at a time, so that an older change never lands after a newer one.
        const exchange = (): Promise<void> => this.exchange(userId)
        this.lastExchange = this.lastExchange.then(exchange, exchange)
        await this.lastExchange
        return null
      },
    })
    return observer.subscribe(() => undefined)
  }

  private async exchange(userId: string): Promise<void> {
    const api = this.session.apiFor(userId)
    const changes = this.unsentOf(userId)
    const user = changes
      ? await api.patch('/me', changes, userSchema)
      : await api.get('/me', userSchema)
    if (changes && changes === this.unsentOf(userId)) this.unsent = undefined
    await this.session.updateProfile({ user })
  }

  private unsentOf(userId: string): Partial<Preferences> | undefined {
    return this.unsent?.userId === userId ? this.unsent.changes : undefined
  }

  private apply(values: Preferences): void {
    if (!shallow(values, this.store.getState())) this.store.setState(values)
    void this.kept.write({ values, unsent: this.unsent })
  }
}
