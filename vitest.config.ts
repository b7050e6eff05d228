import { availableParallelism } from 'node:os'
import { defineConfig, type TestProjectConfiguration } from 'vitest/config'
import base from './vite.config.ts'

/** Groups run one after another, so that the real engines have the cores to themselves. */
const group = (
  groupOrder: number,
  name: string,
  include: string[],
  options = {}
): TestProjectConfiguration => ({
  extends: true,
  test: { name, include, sequence: { groupOrder }, ...options },
})

export default defineConfig({
  ...base,
  test: {
    // Tests mostly wait, so two cores should not leave them one worker.
    maxWorkers: Math.max(3, availableParallelism() - 1),
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 60_000 } },
    projects: [
      group(1, 'unit', ['{src,dev,bench}/**/*.test.ts']),
      group(1, 'server', ['tests/{server,phone}/**/*.test.ts']),
      group(2, 'engines', ['tests/engines/**/*.test.ts'], { maxWorkers: 1, testTimeout: 600_000 }),
      group(3, 'app', ['tests/app/**/*.test.ts'], { globalSetup: 'tests/support/build-app.ts' }),
    ],
  },
})
