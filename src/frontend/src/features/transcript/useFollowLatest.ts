import { type RefObject, useLayoutEffect, useRef, useState } from 'react'

const NEAR_END_PX = 8

type Following = {
  scroller: RefObject<HTMLDivElement | null>
  isFollowing: boolean
  jumpToLatest(): void
}

/** Keeps a scrolling element at its end, until the reader scrolls up. */
export function useFollowLatest(): Following {
  const scroller = useRef<HTMLDivElement>(null)
  const [isFollowing, setFollowing] = useState(true)

  useLayoutEffect(() => {
    const element = scroller.current!
    let follows = true
    let lastTop = 0

    function noteScroll(): void {
      const { scrollTop, scrollHeight, clientHeight } = element
      // New text also moves the end away, so only scrolling up counts as leaving it.
      if (scrollHeight - scrollTop - clientHeight < NEAR_END_PX) follows = true
      else if (scrollTop < lastTop) follows = false
      lastTop = scrollTop
      setFollowing(follows)
    }

    const growth = new ResizeObserver(() => {
      if (follows) element.scrollTop = element.scrollHeight
      lastTop = element.scrollTop
    })
    growth.observe(element)
    growth.observe(element.firstElementChild!)
    element.addEventListener('scroll', noteScroll)
    return () => {
      growth.disconnect()
      element.removeEventListener('scroll', noteScroll)
    }
  }, [])

  function jumpToLatest(): void {
    const element = scroller.current!
    element.scrollTo({ top: element.scrollHeight })
    element.focus()
  }

  return { scroller, isFollowing, jumpToLatest }
}
