/** A token that could follow the beam at place `parent`. */
export type Choice = { parent: number; token: number; logOdds: number }

/** Extends each beam by its token, and gives what could follow. */
export type Step = (beams: readonly Omit<Choice, 'logOdds'>[]) => Promise<Choice[]>

export type Search = {
  width: number
  maxLength: number
  startToken: number
  endToken: number
  isAllowed(token: number): boolean
  signal: AbortSignal
}

/** `confidence` is the mean log-probability of its tokens. */
export type Written = { tokens: number[]; confidence: number }

type Beam = Choice & { tokens: number[] }

/** A beam this far behind the best one is dropped, so an easy sentence costs little more than one beam. */
const HOPELESS_GAP = 4

/** Gives the texts that ended within `maxLength`, the most confident first. */
export async function beamSearch(step: Step, search: Search): Promise<Written[]> {
  const written: Written[] = []
  let beams: Beam[] = [{ parent: 0, token: search.startToken, logOdds: 0, tokens: [] }]

  for (let length = 1; length <= search.maxLength && beams.length > 0; length++) {
    search.signal.throwIfAborted()
    const extended = (await step(beams))
      .filter(({ token }) => search.isAllowed(token))
      .map(({ parent, token, logOdds }): Beam => {
        const before = beams[parent]!
        const tokens = [...before.tokens, token]
        return { parent, token, tokens, logOdds: before.logOdds + logOdds }
      })
      .sort((a, b) => b.logOdds - a.logOdds)
      .slice(0, search.width - written.length)
    const hopeful = extended.filter(({ logOdds }) => extended[0]!.logOdds - logOdds < HOPELESS_GAP)

    for (const { token, tokens, logOdds } of hopeful) {
      if (token !== search.endToken) continue
      written.push({ tokens: tokens.slice(0, -1), confidence: logOdds / length })
    }
    beams = hopeful.filter(({ token }) => token !== search.endToken)
  }
  return written.sort((a, b) => b.confidence - a.confidence)
}
