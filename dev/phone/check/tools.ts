import { execFileSync } from 'node:child_process'
import path from 'node:path'

export const ROOT = path.resolve(import.meta.dirname, '../../..')
export const MOBILE = path.join(ROOT, 'src/mobile')

/** Gives the command's output. A failure throws, with what it wrote to stderr. */
export function reactNative(args: string[], env: NodeJS.ProcessEnv = {}): string {
  const cli = path.join(ROOT, 'node_modules/react-native/cli.js')
  return execFileSync(process.execPath, [cli, ...args], {
    cwd: MOBILE,
    env: { ...process.env, ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  })
}

export function hermesc(args: string[]): void {
  const folders: Record<string, string> = { darwin: 'osx-bin', win32: 'win64-bin' }
  const folder = folders[process.platform] ?? 'linux64-bin'
  execFileSync(path.join(ROOT, 'node_modules/hermes-compiler/hermesc', folder, 'hermesc'), args)
}
