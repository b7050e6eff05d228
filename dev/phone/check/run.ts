import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { checkAutolinking } from './autolinking'
import { checkBundle } from './bundle'
import { checkCodegen } from './codegen'

const scratch = mkdtempSync(path.join(tmpdir(), 'hearleaf-phone-'))

const checks = {
  'Native libraries link on both platforms': checkAutolinking,
  'Native modules match their specs': () => checkCodegen(scratch),
  'The Android bundle compiles and holds only shipped code': () => checkBundle('android', scratch),
  'The iOS bundle compiles and holds only shipped code': () => checkBundle('ios', scratch),
}

try {
  for (const [claim, check] of Object.entries(checks)) {
    check()
    console.log(`✓ ${claim}`)
  }
} catch (error) {
  console.error(String(error))
  process.exitCode = 1
} finally {
  rmSync(scratch, { recursive: true })
}
