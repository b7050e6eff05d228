import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react'
import { useStore } from 'zustand'
import type { ListRef } from '@/components/List'
import { isTimeline } from '../utils/page'
import { useReading } from './useReading'

/** Where in the window a line lands that was out of sight: a little below the top. */
const LANDING = 0.25
const MARGINS = { start: 8, end: 96 }

type Following = {
  /** Where the page opens: at a hit, at the player, or where the reader left it. */
  start: { index: number; viewPosition: number } | undefined
  /** Something is sounding, and the reader has scrolled away from it. */
  hasLeft: boolean
  onStarted(): void
  leave(): void
  resume(): void
}

/** Keeps the line that sounds, or that was found, in view. Scrolling by hand lets go of it. */
export function useFollowing(list: RefObject<ListRef | null>): Following {
  const { passages, source, places, pageKey, player, speaker, isSounding, soundingKey, find } =
    useReading()
  const [isFollowing, setFollowing] = useState(isSounding)
  const [shownHit, setShownHit] = useState(find.hit)
  if (shownHit !== find.hit) {
    setShownHit(find.hit)
    setFollowing(false)
  }
  const [start] = useState(() => {
    const place = places.get(pageKey)
    const hasPlayerMoved = isSounding || place?.cues !== player.store.getState().cues
    const wanted = find.hit ?? (isTimeline(source) && hasPlayerMoved ? soundingKey : undefined)
    const index = passages.findIndex(({ key }) => key === (wanted ?? place?.key))
    return index > 0 ? { index, viewPosition: wanted ? LANDING : 0 } : undefined
  })

  // A scroll while the list is still finding its start would take the place of that start.
  const hasStarted = useRef(start === undefined)
  const reveal = useEffectEvent((key: string | undefined) => {
    const index = passages.findIndex((passage) => passage.key === key)
    if (index < 0 || !list.current || !hasStarted.current) return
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

  // The player would lead up and down a document, so there only the voice is followed.
  const isReadingAloud = useStore(speaker.store, (key) => key !== null)
  const followable = isTimeline(source) || isReadingAloud ? soundingKey : undefined
  const followedKey = isFollowing ? followable : undefined
  useEffect(() => reveal(followedKey), [followedKey])
  useEffect(() => reveal(find.hit), [find.hit])

  return {
    start,
    hasLeft: !isFollowing && isSounding && followable !== undefined,
    onStarted: () => void (hasStarted.current = true),
    leave: () => setFollowing(false),
    resume: () => setFollowing(true),
  }
}
