import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { checkBundles, installAndBuild } from './build'
import { checkSecretIsNeeded, whileServing } from './serve'
import { checkNoStandIns, checkTranscription, checkViewer } from './use'

async function check(claim: string, work: () => unknown): Promise<void> {
  await work()
  console.log(`✓ ${claim}`)
}

// vite-node sets "development", which the build would inherit.
process.env.NODE_ENV = 'production'
const release = mkdtempSync(path.join(tmpdir(), 'hearleaf-release-'))
try {
  await check('It builds without dev/, tests/, bench/ or a development dependency', () =>
    installAndBuild(release)
  )
  await check('No bundle holds a test login', () => checkBundles(release))
  await check('It refuses to start without its secret', () => checkSecretIsNeeded(release))
  await whileServing(release, async (stranger) => {
    await check('It serves the viewer', () => checkViewer(stranger))
    await check('It has no test login, test store or test provider', () =>
      checkNoStandIns(stranger)
    )
    await check('It transcribes a recording, and plays it back', () => checkTranscription(stranger))
  })
} finally {
  rmSync(release, { recursive: true })
}
