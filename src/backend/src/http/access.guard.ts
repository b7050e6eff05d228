import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common'
import { Reflector } from '@nestjs/core'
import {
  ACCESS_RULE,
  type AccessRule,
  bearerToken,
  type SessionRequest,
  TokenReader,
} from './access'
import { Refusal } from './refusal'

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly tokens: TokenReader
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const rule = this.reflector.getAllAndOverride<AccessRule | undefined>(ACCESS_RULE, [
      context.getHandler(),
      context.getClass(),
    ])
    if (!rule) throw new Refusal('forbidden')
    const request = context.switchToHttp().getRequest<SessionRequest>()
    const token = bearerToken(request.headers.authorization)
    request.session = token ? await this.tokens.readToken(token) : null
    if (rule === 'user' && !request.session) throw new Refusal('unauthorized')
    return true
  }
}
