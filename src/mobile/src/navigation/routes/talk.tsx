export type TalkParams = {
  Translate: undefined
  LiveChat: undefined
  Contacts: undefined
  Conversation: { friendId: string }
  RoomHost: { kind: 'broadcast' | 'party' }
  JoinRoom: undefined
  RoomLive: { roomId: string }
}

export const talkRoutes = <></>

/** Open to someone without an account too. */
export const guestRoutes = <></>
