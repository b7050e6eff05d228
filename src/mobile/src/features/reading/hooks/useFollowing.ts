import { type RefObject, useEffect, useEffectEvent, useState } from 'react'
import { useStore } from 'zustand'
import type { ListRef } from '@/components/List'
import { useReading } from './useReading'

/** Where in the window a line lands that was out of sight: a little below the top. */
export const LANDING = 0.25
const MARGINS = { start: 8, end: 96 }

type Following = {
  /** The row to open the page at. */
  firstKey: string | undefined
  /** Something is sounding, and the reader has scrolled away from it. */
  hasLeft: boolean
  leave(): void
  resume(): void
}

/** Keeps the line that sounds, or that was found, in view. Scrolling by hand lets go of it. */
export function useFollowing(list: RefObject<ListRef | null>): Following {
  const { passages, source, places, pageKey, player, playingIndex, speaker, spokenKey, find } =
    useReading()
  const isPlaying = useStore(player.store, (state) => state.isPlaying)
  // A document is not in the order of speech, so following it would jump up and down.
  const isTimeline = source.view.text === 'transcript' || !source.body
  const playingKey =
    isTimeline && playingIndex !== undefined
      ? passages.find(({ sources }) => sources.includes(playingIndex))?.key
      : undefined
  const soundingKey = spokenKey ?? playingKey

  const [keptKey] = useState(() => {
    const place = places.get(pageKey)
    return !isTimeline || place?.cues === player.store.getState().cues ? place?.key : undefined
  })
  const [firstKey] = useState(find.hit ?? (isPlaying ? playingKey : null) ?? keptKey ?? playingKey)
  const [isFollowing, setFollowing] = useState(isPlaying && !find.hit)

  const reveal = useEffectEvent((key: string | undefined) => {
    const index = passages.findIndex((passage) => passage.key === key)
    if (index < 0 || !list.current) return
    const { start, end } = list.current.getState()
    if (index >= start - 1 && index <= end + 1) {
      void list.current.scrollIndexIntoView({ index, viewportMargin: MARGINS })
    } else {
      void list.current.scrollToIndex({ index, viewPosition: LANDING, animated: false })
    }
  })

  useEffect(
    () => player.store.subscribe(({ cues }, before) => cues !== before.cues && setFollowing(true)),
    [player]
  )
  useEffect(
    () =>
      speaker.store.subscribe((key, before) => {
        if (!key || !before) setFollowing(key !== null || player.store.getState().isPlaying)
      }),
    [player, speaker]
  )
  const isFinding = find.hit !== undefined
  const followedKey = isFollowing && !isFinding ? soundingKey : undefined
  useEffect(() => reveal(followedKey), [followedKey])
  useEffect(() => reveal(find.hit), [find.hit])

  return {
    firstKey,
    hasLeft: !isFollowing && !isFinding && Boolean(spokenKey ?? (isPlaying && playingKey)),
    leave: () => setFollowing(false),
    resume: () => setFollowing(true),
  }
}
