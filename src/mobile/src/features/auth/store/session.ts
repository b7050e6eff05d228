import {
  idSchema,
  type PasswordReset,
  providerSignedInSchema,
  type ProviderSignIn,
  type SignedIn,
  signedInSchema,
  type SignIn,
  type SignUp,
  type User,
  userSchema,
} from '@hearleaf/contracts'
import * as z from 'zod'
import { createStore } from 'zustand/vanilla'
import type { ApiClient } from '@/api/api-client'
import { StoredValue } from '@/core/stored-value'
import type { Services } from '@/services/types'

export type SessionState =
  | { kind: 'restoring' }
  | { kind: 'signedOut' }
  /** The server refused the token. The account's recording and outbox wait for a new sign-in. */
  | { kind: 'expired'; user: User }
  /** `isNew` holds until a new account has picked its languages. */
  | { kind: 'signedIn'; user: User; token: string; isNew: boolean }

const profileSchema = z.object({ user: userSchema, isNew: z.boolean() })
const secretSchema = z.object({ userId: idSchema, token: z.string() })

/** Who is signed in. It is kept on the phone, so that the app starts without the server. */
export class Session {
  readonly store = createStore<SessionState>(() => ({ kind: 'restoring' }))
  private readonly profile: StoredValue<z.infer<typeof profileSchema>>
  private readonly secret: StoredValue<z.infer<typeof secretSchema>>

  constructor(
    { settings, secrets }: Pick<Services, 'settings' | 'secrets'>,
    private readonly publicApi: ApiClient
  ) {
    this.profile = new StoredValue(settings, 'profile', profileSchema)
    this.secret = new StoredValue(secrets, 'session', secretSchema)
  }

  async restore(): Promise<void> {
    const [profile, secret] = await Promise.all([this.profile.read(), this.secret.read()])
    if (!profile) {
      // The iOS keychain outlives an uninstall.
      await this.secret.write(undefined)
      this.become({ kind: 'signedOut' })
    } else if (secret?.userId === profile.user.id) {
      this.become({ kind: 'signedIn', ...profile, token: secret.token })
    } else {
      this.become({ kind: 'expired', user: profile.user })
    }
  }

  /** Null unless this user is signed in. */
  tokenOf(userId: string): string | null {
    const state = this.store.getState()
    return state.kind === 'signedIn' && state.user.id === userId ? state.token : null
  }

  /** A client that only ever carries this user's token, whoever signs in later. */
  apiFor(userId: string): ApiClient {
    return this.publicApi.withCredentials({
      token: () => this.tokenOf(userId),
      onRefused: (token) => this.expire(token),
    })
  }

  async signIn(form: SignIn): Promise<void> {
    await this.admit(await this.publicApi.post('/auth/sign-in', form, signedInSchema))
  }

  async signUp(form: SignUp): Promise<void> {
    const signedIn = await this.publicApi.post('/auth/sign-up', form, signedInSchema)
    await this.admit(signedIn, { isNew: true })
  }

  async signInWithProvider(form: ProviderSignIn): Promise<void> {
    const signedIn = await this.publicApi.post(
      '/auth/providers/sign-in',
      form,
      providerSignedInSchema
    )
    await this.admit(signedIn, { isNew: signedIn.isNew })
  }

  async resetPassword(form: PasswordReset): Promise<void> {
    await this.admit(await this.publicApi.post('/auth/reset-password', form, signedInSchema))
  }

  async admit({ user, token }: SignedIn, { isNew } = { isNew: false }): Promise<void> {
    await this.secret.write({ userId: user.id, token })
    await this.profile.write({ user, isNew })
    this.become({ kind: 'signedIn', user, token, isNew })
  }

  /** Ignores a profile that arrives after its user has left. */
  async updateProfile(changes: { user?: User; isNew?: boolean }): Promise<void> {
    const state = this.store.getState()
    if (state.kind !== 'signedIn') return
    const { user, isNew } = { ...state, ...changes }
    if (user.id !== state.user.id) return
    this.become({ ...state, user, isNew })
    await this.profile.write({ user, isNew })
  }

  /** Ignores a late refusal of an earlier token. */
  expire(token: string): void {
    const state = this.store.getState()
    if (state.kind !== 'signedIn' || state.token !== token) return
    this.become({ kind: 'expired', user: state.user })
    void this.secret.write(undefined)
  }

  /** Only forgets the token. `Accounts.signOut` also ends it on the server. */
  async signOut(): Promise<void> {
    this.become({ kind: 'signedOut' })
    await Promise.all([this.secret.write(undefined), this.profile.write(undefined)])
  }

  private become(state: SessionState): void {
    this.store.setState(state, true)
  }
}
