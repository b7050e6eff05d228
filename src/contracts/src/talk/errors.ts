export const TALK_ERRORS = {
  not_friends: [403, 'Messages need an accepted friendship.'],
  user_not_found: [404, 'Nobody with this username can be added.'],
  room_not_found: [404, 'Code not found.'],
  friend_is_self: [409, 'This is your own username.'],
  friend_blocked: [409, 'Unblock this person first.'],
  broadcast_full: [409, 'This room is full: a Broadcast has at most 200 listeners.'],
  party_full: [409, 'This room is full: a Party has at most 12 speakers.'],
  room_not_started: [409, 'The host has not started this room yet.'],
  room_out_of_minutes: [402, 'The host has no listen minutes left. Typing still works.'],
  room_ended: [410, 'This room has ended.'],
  clip_too_long: [413, 'A spoken turn may last at most 60 seconds, and hold at most 2 MB.'],
  nothing_heard: [422, 'No speech was heard, and nothing was charged.'],
} as const
