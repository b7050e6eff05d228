import type { SignedIn, SignIn, SignUp, User } from '@hearleaf/contracts'
import { Injectable } from '@nestjs/common'
import { AttemptsService } from '@/features/attempts/attempts.service'
import { UsersService } from '@/features/users/users.service'
import { SessionsService } from './sessions.service'

/** A whole lecture hall can share one network address. */
const PER_ADDRESS = 300

@Injectable()
export class AuthService {
  constructor(
    private readonly users: UsersService,
    private readonly sessions: SessionsService,
    private readonly attempts: AttemptsService
  ) {}

  async signUp(signUp: SignUp, address: string): Promise<SignedIn> {
    await this.attempts.count({ [`sign-up from ${address}`]: PER_ADDRESS })
    return this.admit(await this.users.create(signUp))
  }

  async signIn(signIn: SignIn, address: string): Promise<SignedIn> {
    // The tightest limit comes first, so that one stranger cannot lock the owner out everywhere.
    const limits = {
      [`sign-in as ${signIn.email} from ${address}`]: 10,
      [`sign-in from ${address}`]: PER_ADDRESS,
      [`sign-in as ${signIn.email}`]: 100,
    }
    return this.admit(
      await this.attempts.limitFailures(limits, () => this.users.getByCredentials(signIn))
    )
  }

  private async admit(user: User): Promise<SignedIn> {
    return { token: await this.sessions.begin(user.id), user }
  }
}
