import NativeSystem, { type BuildSettings } from './specs/NativeSystem'

export function readBuildSettings(): BuildSettings {
  const { serverUrl, sentryDsn } = NativeSystem.buildSettings()
  return { serverUrl: serverUrl.replace(/\/+$/, ''), sentryDsn }
}
