import {
  type CanActivate,
  createParamDecorator,
  type ExecutionContext,
  Injectable,
} from '@nestjs/common'
import type { Request } from 'express'
import { bearerToken } from '@/http/access'
import { Refusal } from '@/http/refusal'
import { type Member, SeatsService } from './seats.service'

const requestOf = (context: ExecutionContext): Request & { member?: Member } =>
  context.switchToHttp().getRequest()

export const SeatHolder = createParamDecorator((_, context) => requestOf(context).member)

/** Lets in only the token of a seat in the room that the address names. */
@Injectable()
export class SeatGuard implements CanActivate {
  constructor(private readonly seats: SeatsService) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = requestOf(context)
    const member = await this.seats.holderOf(bearerToken(request.headers.authorization))
    if (!member || member.roomId !== request.params.roomId)
      throw new Refusal('unauthorized', 'Join this room first.')
    request.member = member
    return true
  }
}
