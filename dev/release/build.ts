import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { cpSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { findDevContent } from '../phone/check/find-dev-content'
import { ROOT } from '../phone/check/tools'

const LEFT_BEHIND = /^(dev|tests|bench|\.git|\.data)$|(^|\/)(node_modules|dist)$/
const BUILDS = ['src/backend/dist', 'src/frontend/dist']

export function installAndBuild(release: string): void {
  const filter = (source: string): boolean => !LEFT_BEHIND.test(path.relative(ROOT, source))
  cpSync(ROOT, release, { recursive: true, filter })
  const npm = (...args: string[]): unknown =>
    execFileSync('npm', args, { cwd: release, stdio: 'pipe' })
  npm('ci', '--omit=dev', '--prefer-offline', '--no-audit')
  npm('run', 'build')
}

/** No stand-in's file was there to be bundled, so only copied logins are left to look for. */
export function checkBundles(release: string): void {
  for (const folder of BUILDS.map((build) => path.join(release, build))) {
    const code = readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith('.js'))
      .map((file) => readFileSync(path.join(folder, file), 'utf8'))
    assert(code.length > 0, `${folder} holds no code`)
    assert.deepEqual(findDevContent(code.join('\n'), []), [])
  }
}
