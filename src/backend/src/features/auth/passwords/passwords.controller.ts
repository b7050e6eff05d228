import {
  type PasswordChange,
  passwordChangeSchema,
  type PasswordReset,
  passwordResetSchema,
  resetRequestSchema,
  type SignedIn,
  signedInSchema,
} from '@hearleaf/contracts'
import { Body, Controller, Post, Put } from '@nestjs/common'
import { Access, CurrentSession, type Session } from '@/http/access'
import { Gives } from '@/http/gives'
import { Network } from '@/http/network'
import { PasswordsService } from './passwords.service'

@Controller()
export class PasswordsController {
  constructor(private readonly passwords: PasswordsService) {}

  @Put('me/password')
  @Access('user')
  @Gives()
  change(
    @CurrentSession() session: Session,
    @Body({ schema: passwordChangeSchema }) body: PasswordChange
  ): Promise<void> {
    return this.passwords.change(session, body)
  }

  @Post('auth/forgot-password')
  @Access('public')
  @Gives()
  requestReset(
    @Body({ schema: resetRequestSchema }) { email }: { email: string },
    @Network() address: string
  ): Promise<void> {
    return this.passwords.requestReset(email, address)
  }

  @Post('auth/reset-password')
  @Access('public')
  @Gives(signedInSchema)
  reset(
    @Body({ schema: passwordResetSchema }) body: PasswordReset,
    @Network() address: string
  ): Promise<SignedIn> {
    return this.passwords.reset(body, address)
  }
}
