import type { Admission, RoomKind } from '@hearleaf/contracts'
import { ContactsScreen } from '@/screens/ContactsScreen'
import { ConversationScreen } from '@/screens/ConversationScreen'
import { JoinRoomScreen } from '@/screens/JoinRoomScreen'
import { LiveChatScreen } from '@/screens/LiveChatScreen'
import { MyVoiceScreen } from '@/screens/MyVoiceScreen'
import { RoomHostScreen } from '@/screens/RoomHostScreen'
import { RoomLiveScreen } from '@/screens/RoomLiveScreen'
import { TranslateScreen } from '@/screens/TranslateScreen'
import { RootStack } from '../stack'

export type TalkParams = {
  Translate: undefined
  LiveChat: undefined
  Contacts: undefined
  Conversation: { friendId: string }
  RoomHost: { kind: RoomKind }
  JoinRoom: undefined
  RoomLive: { admission: Admission }
  MyVoice: undefined
}

export const talkRoutes = (
  <>
    <RootStack.Screen name="Translate" component={TranslateScreen} />
    <RootStack.Screen name="LiveChat" component={LiveChatScreen} />
    <RootStack.Screen name="Contacts" component={ContactsScreen} />
    <RootStack.Screen name="Conversation" component={ConversationScreen} />
    <RootStack.Screen name="RoomHost" component={RoomHostScreen} />
    <RootStack.Screen name="MyVoice" component={MyVoiceScreen} />
  </>
)

/** Open to someone without an account too. */
export const guestRoutes = (
  <>
    <RootStack.Screen name="JoinRoom" component={JoinRoomScreen} />
    <RootStack.Screen name="RoomLive" component={RoomLiveScreen} />
  </>
)
