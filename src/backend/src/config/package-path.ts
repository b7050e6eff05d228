import { createRequire } from 'node:module'
import path from 'node:path'

/** A path inside an installed package or a workspace, the same from source and from the build. */
export function packagePath(name: string, ...inside: string[]): string {
  const manifest = createRequire(import.meta.url).resolve(`${name}/package.json`)
  return path.join(path.dirname(manifest), ...inside)
}
