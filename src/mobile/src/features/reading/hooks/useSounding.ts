import { useStore } from 'zustand'
import type { NotePlayer } from '@/features/playback/store/note-player'
import type { Speaker } from '@/features/voice/store/speaker'
import { segmentAt } from '../utils/moments'
import { isTimeline } from '../utils/page'
import type { Page } from './usePage'

/** A device can land just short of the moment that it was sent to. */
const SEEK_SLACK_MS = 80

export type Sounding = {
  isSounding: boolean
  /** The index of the segment that the player is at, once it has been used. */
  playingIndex: number | undefined
  /** The row that is being read aloud, or else the one that the player is at. */
  soundingKey: string | undefined
}

export function useSounding(
  { source, passages }: Page,
  { player, speaker }: { player: NotePlayer; speaker: Speaker },
  tappedKey: string | undefined
): Sounding {
  const spokenKey = useStore(speaker.store)
  const isPlaying = useStore(player.store, (state) => state.isPlaying)
  // An excerpt runs a little into the next sentence, whose row must not light up for that.
  const playsTappedLine = useStore(player.store, ({ excerpts }) => isPlaying && excerpts.length > 0)
  const playingIndex = useStore(player.store, ({ cues, positionMs }) =>
    cues > 0 ? segmentAt(source.transcript.segments, positionMs + SEEK_SLACK_MS)?.index : undefined
  )

  const showsPlayer = playingIndex !== undefined && (isPlaying || isTimeline(source))
  const rows = showsPlayer ? passages.filter(({ sources }) => sources.includes(playingIndex)) : []
  const playing =
    rows.find(({ key }) => key === tappedKey) ?? rows.find(({ role }) => role !== 'prose')
  return {
    isSounding: isPlaying || spokenKey !== null,
    playingIndex,
    soundingKey: spokenKey ?? (playsTappedLine ? tappedKey : playing?.key),
  }
}
