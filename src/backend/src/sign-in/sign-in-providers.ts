/** Who signed in, in the provider's words. `email` is there only if the provider has verified it. */
export type ProviderProfile = {
  issuer: string
  subject: string
  email?: string
  name?: string
  /** When the provider last asked who this is, in epoch milliseconds. Not every provider tells. */
  signedInAt?: number
}

/** The secrets of one sign-in, known only to the server. */
export type Handshake = { state: string; nonce: string; verifier: string }

export type SignInProvider = {
  /** What its button says. */
  name: string
  pageUrl(handshake: Handshake, options: { callbackUrl: string; afresh: boolean }): Promise<string>
  /** `answer` is the callback's address, with the provider's parameters as its query. */
  profileFrom(answer: URL, handshake: Handshake): Promise<ProviderProfile>
}

export abstract class SignInProviders {
  abstract readonly all: SignInProvider[]
  /** Where the browser is sent afterwards. No client can choose it. */
  abstract readonly appLink: string
}
