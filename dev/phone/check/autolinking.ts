import assert from 'node:assert/strict'
import { reactNative } from './tools'

type Config = {
  project: { android?: { packageName: string }; ios?: { xcodeProject: { name: string } } }
  dependencies: Record<string, { platforms: { android: unknown; ios: unknown } }>
}

export function checkAutolinking(): void {
  const { project, dependencies }: Config = JSON.parse(reactNative(['config']))

  assert.equal(project.android?.packageName, 'app.hearleaf')
  assert.match(project.ios?.xcodeProject.name ?? '', /^Hearleaf\./)
  assert('react-native-nitro-sound' in dependencies, 'The hoisted libraries were not found')
  for (const [name, { platforms }] of Object.entries(dependencies)) {
    assert(platforms.android && platforms.ios, `${name} links on one platform only`)
  }
}
