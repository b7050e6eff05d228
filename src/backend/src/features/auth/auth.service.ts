import type { IdentityProof, SignedIn, SignIn, SignInOptions, SignUp } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { AttemptsService, emailLimits, PER_ADDRESS } from '@/features/attempts/attempts.service'
import { UsersService } from '@/features/users/users.service'
import { Mailer } from '@/mail/mailer'
import { SignInProviders } from '@/sign-in/sign-in-providers'
import { PasswordsService } from './passwords/passwords.service'
import { IdentitiesService } from './providers/identities.service'
import { SessionsService } from './sessions.service'

@Injectable()
export class AuthService {
  constructor(
    private readonly users: UsersService,
    private readonly sessions: SessionsService,
    private readonly passwords: PasswordsService,
    private readonly identities: IdentitiesService,
    private readonly attempts: AttemptsService,
    private readonly mailer: Mailer,
    private readonly providers: SignInProviders
  ) {}

  options(): SignInOptions {
    return {
      passwordReset: this.mailer.isAvailable,
      providers: this.providers.all.map(({ name }) => name),
    }
  }

  async signUp(signUp: SignUp, address: string): Promise<SignedIn> {
    await this.attempts.count({ [`sign-up from ${address}`]: PER_ADDRESS })
    return this.sessions.admit(await this.users.create(signUp))
  }

  signIn({ email, password }: SignIn, address: string): Promise<SignedIn> {
    return this.attempts.limitFailures(emailLimits('sign-in', email, address), () =>
      this.users.withPassword('email', email, password, (user) => this.sessions.admit(user))
    )
  }

  /** For what a token alone must not allow. */
  requireProof(userId: string, proof: IdentityProof): Promise<void> {
    return 'password' in proof
      ? this.passwords.withProof(userId, proof.password, async () => {})
      : this.identities.requireProof(userId, proof)
  }
}
