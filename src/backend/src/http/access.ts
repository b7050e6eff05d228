import {
  applyDecorators,
  createParamDecorator,
  type ExecutionContext,
  SetMetadata,
} from '@nestjs/common'
import { ApiBearerAuth } from '@nestjs/swagger'
import type { Request } from 'express'

/** `user` needs a session token. `public` takes anyone, and still learns who a signed-in caller is. */
export type AccessRule = 'public' | 'user'

export type Session = { id: string; userId: string }

export type SessionRequest = Request & { session: Session | null }

/** Tells whose token this is, or null for one that is forged, revoked or expired. */
export abstract class TokenReader {
  abstract readToken(token: string): Promise<Session | null>
}

export const ACCESS_RULE = 'hearleaf:access'

/** Declares who may call a route. A route without a rule is refused. */
export const Access = (rule: AccessRule): ClassDecorator & MethodDecorator =>
  applyDecorators(SetMetadata(ACCESS_RULE, rule), ...(rule === 'user' ? [ApiBearerAuth()] : []))

const sessionOf = (context: ExecutionContext): Session | null =>
  context.switchToHttp().getRequest<SessionRequest>().session

export const CurrentSession = createParamDecorator((_, context) => sessionOf(context))

export const UserId = createParamDecorator((_, context) => sessionOf(context)?.userId ?? null)

export const bearerToken = (header: string | undefined): string | undefined =>
  header?.match(/^Bearer +(\S+)$/i)?.[1]
