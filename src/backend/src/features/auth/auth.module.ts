import { Module } from '@nestjs/common'
import { AttemptsModule } from '@/features/attempts/attempts.module'
import { UsersModule } from '@/features/users/users.module'
import { TokenReader } from '@/http/access'
import { AuthController } from './auth.controller'
import { AuthService } from './auth.service'
import { SessionsRepository } from './sessions.repository'
import { SessionsService } from './sessions.service'

@Module({
  imports: [AttemptsModule, UsersModule],
  controllers: [AuthController],
  providers: [
    AuthService,
    SessionsService,
    SessionsRepository,
    { provide: TokenReader, useExisting: SessionsService },
  ],
  exports: [SessionsService, TokenReader],
})
export class AuthModule {}
