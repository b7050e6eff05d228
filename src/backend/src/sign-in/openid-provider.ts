import * as openid from 'openid-client'
import * as z from 'zod'
import { type Environment, parseEnvironment } from '@/config/environment'
import type { SignInProvider, SignInProviders } from './sign-in-providers'

const TIMEOUT_SECONDS = 10

const registrationSchema = z.object({
  name: z.string().min(1),
  issuer: z.url({ protocol: /^https$/ }),
  clientId: z.string(),
  clientSecret: z.string(),
  scope: z.string().optional(),
  responseMode: z.enum(['query', 'form_post']).optional(),
})
export type Registration = z.infer<typeof registrationSchema>

const claimsSchema = z.object({
  iss: z.string(),
  sub: z.string(),
  auth_time: z.number().optional(),
  email: z.string().optional(),
  // Apple sends a string.
  email_verified: z
    .unknown()
    .optional()
    .transform((said) => said === true || said === 'true'),
  preferred_username: z.string().optional(),
})

export function createOpenIdProvider(
  registration: Registration,
  options?: openid.DiscoveryRequestOptions
): SignInProvider {
  const { name, issuer, clientId, clientSecret } = registration
  const { scope = 'openid email', responseMode = 'query' } = registration
  // Asked for each sign-in, so that a provider that is away cannot stop the server from starting.
  const discover = (): Promise<openid.Configuration> =>
    openid.discovery(new URL(issuer), clientId, clientSecret, undefined, {
      timeout: TIMEOUT_SECONDS,
      ...options,
    })

  return {
    name,

    async pageUrl({ state, nonce, verifier }, { callbackUrl, afresh }) {
      return openid.buildAuthorizationUrl(await discover(), {
        redirect_uri: callbackUrl,
        response_mode: responseMode,
        scope,
        state,
        nonce,
        code_challenge: await openid.calculatePKCECodeChallenge(verifier),
        code_challenge_method: 'S256',
        ...(afresh && { max_age: '0' }),
      }).href
    },

    async profileFrom(answer, { state, nonce, verifier }) {
      const provider = await discover()
      const tokens = await openid.authorizationCodeGrant(provider, answer, {
        expectedState: state,
        expectedNonce: nonce,
        pkceCodeVerifier: verifier,
      })
      const signed = tokens.claims()!
      const asksMore = !signed.email && provider.serverMetadata().userinfo_endpoint
      const more =
        asksMore && (await openid.fetchUserInfo(provider, tokens.access_token, signed.sub))
      const claims = claimsSchema.parse({ ...more, ...signed })
      return {
        issuer: claims.iss,
        subject: claims.sub,
        email: claims.email_verified ? claims.email : undefined,
        name: claims.preferred_username,
        signedInAt: claims.auth_time && claims.auth_time * 1000,
      }
    },
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

const environmentSchema = z.object({
  OIDC_PROVIDERS: z
    .string()
    .default('[]')
    .transform(parseJson)
    .pipe(
      z.array(registrationSchema, 'write it as JSON: [{name, issuer, clientId, clientSecret}].')
    ),
})

export function createSignInProviders(environment: Environment): SignInProviders {
  const { OIDC_PROVIDERS } = parseEnvironment(environmentSchema, environment)
  return {
    all: OIDC_PROVIDERS.map((registration) => createOpenIdProvider(registration)),
    appLink: 'hearleaf://signed-in',
  }
}
