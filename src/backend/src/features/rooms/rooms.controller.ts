import {
  type Admission,
  admissionSchema,
  hostedRoomsSchema,
  idSchema,
  type JoinRoom,
  joinRoomSchema,
  type NewRoom,
  newRoomSchema,
  type Room,
  roomSchema,
} from '@hearleaf/contracts'
import { Body, Controller, Get, Param, Post, Req } from '@nestjs/common'
import type { Request } from 'express'
import { Access, bearerToken, UserId } from '@/http/access'
import { Gives } from '@/http/gives'
import { Network } from '@/http/network'
import { RoomsService } from './rooms.service'
import { SeatsService } from './seats.service'

const RoomId = (): ParameterDecorator => Param('roomId', { schema: idSchema })

@Controller('rooms')
@Access('user')
export class RoomsController {
  constructor(
    private readonly rooms: RoomsService,
    private readonly seats: SeatsService
  ) {}

  @Post()
  @Gives(roomSchema)
  create(
    @UserId() userId: string,
    @Body({ schema: newRoomSchema }) request: NewRoom
  ): Promise<Room> {
    return this.rooms.create(userId, request)
  }

  @Get()
  @Gives(hostedRoomsSchema)
  async hosted(@UserId() userId: string): Promise<{ rooms: Room[] }> {
    return { rooms: await this.rooms.hostedBy(userId) }
  }

  @Post('join')
  @Access('public')
  @Gives(admissionSchema)
  join(
    @UserId() userId: string | null,
    @Body({ schema: joinRoomSchema }) body: JoinRoom,
    @Req() { headers }: Request,
    @Network() address: string
  ): Promise<Admission> {
    return this.seats.join(body, { userId, token: bearerToken(headers.authorization), address })
  }

  @Post(':roomId/start')
  @Gives(roomSchema)
  start(@UserId() userId: string, @RoomId() id: string): Promise<Room> {
    return this.rooms.start(userId, id)
  }

  @Post(':roomId/end')
  @Gives(roomSchema)
  end(@UserId() userId: string, @RoomId() id: string): Promise<Room> {
    return this.rooms.end(userId, id)
  }
}
