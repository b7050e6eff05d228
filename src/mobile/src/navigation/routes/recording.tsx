import { ConnectLaptopScreen } from '@/screens/ConnectLaptopScreen'
import { ConsentScreen } from '@/screens/ConsentScreen'
import { TranscribeScreen } from '@/screens/TranscribeScreen'
import { RootStack } from '../stack'

export type RecordingParams = {
  Transcribe: undefined
  /** Without a note, the consent is for the next recording. */
  Consent: { noteId: string } | undefined
  ConnectLaptop: undefined
}

export const recordingRoutes = (
  <>
    <RootStack.Screen name="Transcribe" component={TranscribeScreen} />
    <RootStack.Screen name="Consent" component={ConsentScreen} />
    <RootStack.Screen name="ConnectLaptop" component={ConnectLaptopScreen} />
  </>
)
