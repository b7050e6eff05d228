import { type TurboModule, TurboModuleRegistry } from 'react-native'

/** A setting that the build was not given is an empty string. */
export type BuildSettings = {
  serverUrl: string
  sentryDsn: string
}

export interface Spec extends TurboModule {
  buildSettings(): BuildSettings
  /** The absolute path of a private folder that no backup includes. */
  dataFolder(): string
  randomBase64(byteCount: number): string
  keepScreenOn(isOn: boolean): void
  openSignInPage(url: string): Promise<string | null>
}

export default TurboModuleRegistry.getEnforcing<Spec>('HearleafSystem')
