/** Gives undefined for anything that is not JSON, and leaves the refusal to a schema. */
export function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '')
  } catch {
    return undefined
  }
}
