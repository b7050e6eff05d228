import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { build } from 'vite'
import { buildBrowserApp } from '../../dev/browser/serve'

/** Builds the app and the viewer once, in a way that does not disturb another run. */
export default async function buildApp(project) {
  const outDir = await mkdtemp(path.join(tmpdir(), 'hearleaf-app-'))

  // Vite takes React's build from this variable, which Vitest has set to "test".
  const { NODE_ENV } = process.env
  process.env.NODE_ENV = 'production'
  await buildBrowserApp(outDir)
  await build({ root: 'src/frontend', logLevel: 'error', build: { emptyOutDir: false } })
  process.env.NODE_ENV = NODE_ENV

  project.provide('appFolder', outDir)
  return () => rm(outDir, { recursive: true, force: true })
}
