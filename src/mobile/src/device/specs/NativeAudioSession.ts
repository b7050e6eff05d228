import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native'

export type SessionChange = {
  kind: 'began' | 'ended' | 'route' | 'reset'
  inCall: boolean
}

export interface Spec extends TurboModule {
  /** Starts reporting changes. On Android it starts the foreground service, with this notice. */
  begin(title: string, text: string): Promise<void>
  end(): Promise<void>
  /** Android starts a second foreground service, with this notice, and iOS a background task. */
  beginUploads(title: string, text: string): Promise<void>
  endUploads(): void
  /** Comes just before each start of the recorder, so that Android can tell which recording is ours. */
  prepareRun(): Promise<void>
  isMicrophoneAvailable(): Promise<boolean>
  showReminder(title: string, text: string): void
  hideReminder(): void
  readonly onEvent: CodegenTypes.EventEmitter<SessionChange>
}

export default TurboModuleRegistry.getEnforcing<Spec>('HearleafAudioSession')
