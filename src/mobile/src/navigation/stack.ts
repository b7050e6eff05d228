import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack'
import type { AccountParams } from './routes/account'
import type { NotesParams } from './routes/notes'
import type { RecordingParams } from './routes/recording'
import type { TalkParams } from './routes/talk'

type EntryParams = { SignIn: undefined; Welcome: undefined; Home: undefined }

export type RouteParams = EntryParams & RecordingParams & NotesParams & TalkParams & AccountParams

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>

export const RootStack = createNativeStackNavigator<RouteParams>()

type RootStackType = typeof RootStack

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this types useNavigation
  interface RootNavigator extends RootStackType {}
}
