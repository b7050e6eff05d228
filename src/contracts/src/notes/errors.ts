export const NOTE_ERRORS = {
  audio_empty: [400, 'The audio is empty.'],
  audio_unreadable: [400, 'The audio cannot be read.'],
  no_sound_track: [400, 'The file has no sound.'],
  consent_required: [403, 'A medical recording needs consent first.'],
  chunk_conflict: [409, 'This chunk was already stored with other bytes.'],
  chunk_too_large: [413, 'A chunk may hold at most 2 MB.'],
  import_too_large: [413, 'An imported file may hold at most 1 GB.'],
  note_too_long: [413, 'A note may last at most 12 hours.'],
} as const
