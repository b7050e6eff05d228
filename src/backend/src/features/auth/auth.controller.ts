import {
  type SignedIn,
  signedInSchema,
  type SignIn,
  type SignInOptions,
  signInOptionsSchema,
  signInSchema,
  type SignUp,
  signUpSchema,
} from '@hearleaf/contracts'
import { Body, Controller, Get, Post } from '@nestjs/common'
import { Access, CurrentSession, type Session } from '@/http/access'
import { Gives } from '@/http/gives'
import { Network } from '@/http/network'
import { AuthService } from './auth.service'
import { SessionsService } from './sessions.service'

@Controller('auth')
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly sessions: SessionsService
  ) {}

  @Get('options')
  @Access('public')
  @Gives(signInOptionsSchema)
  options(): SignInOptions {
    return this.auth.options()
  }

  @Post('sign-up')
  @Access('public')
  @Gives(signedInSchema)
  signUp(
    @Body({ schema: signUpSchema }) body: SignUp,
    @Network() address: string
  ): Promise<SignedIn> {
    return this.auth.signUp(body, address)
  }

  @Post('sign-in')
  @Access('public')
  @Gives(signedInSchema)
  signIn(
    @Body({ schema: signInSchema }) body: SignIn,
    @Network() address: string
  ): Promise<SignedIn> {
    return this.auth.signIn(body, address)
  }

  @Post('sign-out')
  @Access('user')
  @Gives()
  signOut(@CurrentSession() session: Session): Promise<void> {
    return this.sessions.end(session.id)
  }
}
