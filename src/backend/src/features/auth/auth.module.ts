import { Module } from '@nestjs/common'
import { AttemptsModule } from '@/features/attempts/attempts.module'
import { UsersModule } from '@/features/users/users.module'
import { TokenReader } from '@/http/access'
import { AuthController } from './auth.controller'
import { AuthService } from './auth.service'
import { PasswordsController } from './passwords/passwords.controller'
import { PasswordsService } from './passwords/passwords.service'
import { ResetCodesRepository } from './passwords/reset-codes.repository'
import { IdentitiesService } from './providers/identities.service'
import { ProviderVisitsService } from './providers/provider-visits.service'
import { ProvidersController } from './providers/providers.controller'
import { ProvidersRepository } from './providers/providers.repository'
import { SessionsRepository } from './sessions.repository'
import { SessionsService } from './sessions.service'

@Module({
  imports: [AttemptsModule, UsersModule],
  controllers: [AuthController, PasswordsController, ProvidersController],
  providers: [
    AuthService,
    IdentitiesService,
    PasswordsService,
    ProvidersRepository,
    ProviderVisitsService,
    ResetCodesRepository,
    SessionsService,
    SessionsRepository,
    { provide: TokenReader, useExisting: SessionsService },
  ],
  exports: [AuthService, IdentitiesService, SessionsService, TokenReader],
})
export class AuthModule {}
