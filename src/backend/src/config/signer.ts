import { createHmac, createSecretKey, type KeyObject } from 'node:crypto'
import { Injectable } from '@nestjs/common'
import { jwtVerify, SignJWT } from 'jose'
import { Settings } from './settings'

/** What a token is good for. One of another kind is never taken for it. */
type Audience = 'session' | 'room'

/** All that is done with the server's secret. */
@Injectable()
export class Signer {
  private readonly key: KeyObject

  constructor(settings: Settings) {
    this.key = createSecretKey(settings.sessionSecret, 'utf8')
  }

  tokenFor(audience: Audience, id: string): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({ alg: 'HS256' })
      .setAudience(audience)
      .setJti(id)
      .sign(this.key)
  }

  /** Undefined for a token that is forged, or of another kind. */
  async idIn(audience: Audience, token: string): Promise<string | undefined> {
    const rules = { algorithms: ['HS256'], audience }
    return (await jwtVerify(token, this.key, rules).catch(() => null))?.payload.jti
  }

  /** Stands in for a text that must be recognised, but not stored. */
  digestOf(text: string): string {
    return createHmac('sha256', this.key).update(text).digest('base64url')
  }
}
