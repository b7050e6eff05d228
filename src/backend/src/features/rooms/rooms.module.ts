import { Module } from '@nestjs/common'
import { AttemptsModule } from '@/features/attempts/attempts.module'
import { EntitlementsModule } from '@/features/entitlements/entitlements.module'
import { InterpreterModule } from '@/features/interpreter/interpreter.module'
import { UsersModule } from '@/features/users/users.module'
import { MembersRepository } from './members.repository'
import { RoomFeeds } from './room-feeds'
import { RoomTranslator } from './room-translator'
import { RoomsController } from './rooms.controller'
import { RoomsGateway } from './rooms.gateway'
import { RoomsRepository } from './rooms.repository'
import { RoomsService } from './rooms.service'
import { SeatController } from './seat.controller'
import { SeatsService } from './seats.service'
import { UtterancesRepository } from './utterances.repository'
import { UtterancesService } from './utterances.service'

@Module({
  imports: [AttemptsModule, EntitlementsModule, InterpreterModule, UsersModule],
  controllers: [RoomsController, SeatController],
  providers: [
    MembersRepository,
    RoomFeeds,
    RoomsGateway,
    RoomsRepository,
    RoomsService,
    RoomTranslator,
    SeatsService,
    UtterancesRepository,
    UtterancesService,
  ],
  exports: [RoomsService, UtterancesService],
})
export class RoomsModule {}
