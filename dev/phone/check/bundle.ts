import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { findDevContent } from './find-dev-content'
import { hermesc, MOBILE, reactNative } from './tools'

export function checkBundle(platform: 'android' | 'ios', scratch: string): void {
  const bundle = path.join(scratch, `${platform}.js`)
  reactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in a release build, which leaves that to Hermes.
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  ])
  hermesc(['-O0', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle])

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'))
  assert(sources.includes(path.join(MOBILE, 'src/App.tsx')), 'The source map does not list App.tsx')
  const found = findDevContent(readFileSync(bundle, 'utf8'), sources)
  assert(found.length === 0, `The ${platform} bundle holds ${found.join(', ')}`)
}
