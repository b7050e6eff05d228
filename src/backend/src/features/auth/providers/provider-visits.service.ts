import { createHash, randomBytes } from 'node:crypto'
import type { ProviderGrant, ProviderPage, ProviderStart } from '@hearleaf/contracts'
import { Injectable, type OnModuleInit } from '@nestjs/common'
import { addMinutes } from 'date-fns/addMinutes'
import { Log } from '@/config/log'
import { Settings } from '@/config/settings'
import { AttemptsService, PER_ADDRESS } from '@/features/attempts/attempts.service'
import { Refusal } from '@/http/refusal'
import { Jobs } from '@/jobs/jobs'
import { type SignInProvider, SignInProviders } from '@/sign-in/sign-in-providers'
import { ProvidersRepository } from './providers.repository'
import type { SignInGrant } from './providers.table'

export const CALLBACK_PATH = '/auth/providers/callback'

const VISIT_MINUTES = 15
const GRANT_MINUTES = 2

const drawSecret = (): string => randomBytes(32).toString('base64url')

/** Takes someone to a provider and back. PKCE guards both legs: the app's, and the server's. */
@Injectable()
export class ProviderVisitsService implements OnModuleInit {
  private readonly callbackUrl: string

  constructor(
    private readonly stored: ProvidersRepository,
    private readonly providers: SignInProviders,
    private readonly attempts: AttemptsService,
    private readonly jobs: Jobs,
    private readonly log: Log,
    settings: Settings
  ) {
    this.callbackUrl = settings.publicUrl + CALLBACK_PATH
  }

  onModuleInit(): void {
    this.jobs.every(GRANT_MINUTES * 60_000, () => this.stored.removeExpired())
  }

  async start(start: ProviderStart, address: string): Promise<ProviderPage> {
    await this.attempts.count({ [`provider visits from ${address}`]: PER_ADDRESS })
    const handshake = { state: drawSecret(), nonce: drawSecret(), verifier: drawSecret() }
    const url = await this.providerNamed(start.provider).pageUrl(handshake, {
      callbackUrl: this.callbackUrl,
      afresh: start.isProof,
    })
    const expiresAt = addMinutes(new Date(), VISIT_MINUTES)
    await this.stored.addVisit({ ...handshake, ...start, expiresAt })
    return { url }
  }

  /** Gives the link back to the app, which carries a one-time code if all went well. */
  async finish(parameters: string): Promise<string> {
    const link = new URL(this.providers.appLink)
    try {
      link.searchParams.set('code', await this.grant(new URLSearchParams(parameters)))
    } catch (err) {
      this.log.warn({ err }, 'A sign-in at a provider did not succeed')
    }
    return link.href
  }

  /** A code is gone after its first use, right or wrong. */
  async collect({ code, verifier }: ProviderGrant): Promise<SignInGrant> {
    const grant = await this.stored.takeGrant(code)
    const challenge = createHash('sha256').update(verifier).digest('base64url')
    if (grant?.challenge !== challenge) throw new Refusal('provider_failed')
    return grant
  }

  private async grant(parameters: URLSearchParams): Promise<string> {
    const visit = await this.stored.takeVisit(parameters.get('state') ?? '')
    if (!visit) throw new Refusal('provider_failed')
    const answer = new URL(`${this.callbackUrl}?${parameters}`)
    const profile = await this.providerNamed(visit.provider).profileFrom(answer, visit)
    const wasAskedAfresh = addMinutes(profile.signedInAt ?? Date.now(), VISIT_MINUTES) > new Date()
    const code = drawSecret()
    await this.stored.addGrant({
      code,
      profile,
      challenge: visit.challenge,
      isProof: visit.isProof && wasAskedAfresh,
      expiresAt: addMinutes(new Date(), GRANT_MINUTES),
    })
    return code
  }

  private providerNamed(name: string): SignInProvider {
    const provider = this.providers.all.find((provider) => provider.name === name)
    if (!provider) throw new Refusal('unavailable', 'This server has no such sign-in provider.')
    return provider
  }
}
