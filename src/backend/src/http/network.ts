import { createParamDecorator } from '@nestjs/common'
import type { Request } from 'express'
import ipaddr from 'ipaddr.js'

/** One IPv6 subscriber holds a whole /64, and could use a new address for every attempt. */
function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.')
}

/** Where a request comes from, for limits on attempts. */
export const Network = createParamDecorator((_, context) =>
  networkOf(context.switchToHttp().getRequest<Request>().ip ?? '')
)
