import path from 'node:path'
import logins from '../../logins.json'
import { ROOT } from './tools'

const UNSHIPPED = ['dev', 'tests', 'bench'].map((folder) => path.join(ROOT, folder, path.sep))

/** Lists the unshipped files among a bundle's sources, and the test logins in its code. */
export function findDevContent(code: string, sources: string[]): string[] {
  const files = sources.filter((source) => UNSHIPPED.some((folder) => source.startsWith(folder)))
  const credentials = logins.flatMap(({ email, password }) => [email, password])
  return [...files, ...credentials.filter((credential) => code.includes(credential))]
}
