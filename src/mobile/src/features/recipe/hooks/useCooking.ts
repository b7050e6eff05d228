import { useState } from 'react'
import { useScreenOn } from '@/components/useScreenOn'
import type { LinePassage } from '@/features/documents/utils/document-passages'
import type { LineLook } from '@/features/documents/utils/outline'
import { useReadAloud } from '@/features/reading/hooks/useReadAloud'
import { useReading } from '@/features/reading/hooks/useReading'

export type Cooking = {
  step: LinePassage | undefined
  ingredients: LinePassage[]
  place: number
  count: number
  goTo(place: number): void
  /** Whether each step is read aloud as it comes. */
  isVoiced: boolean
  setVoiced(isVoiced: boolean): void
}

export function useCooking(): Cooking {
  const { passages, player, speaker } = useReading()
  const { readPassage } = useReadAloud()
  const [reached, setReached] = useState(0)
  const [isVoiced, setVoiced] = useState(false)
  useScreenOn()

  const linesOf = (look: LineLook): LinePassage[] =>
    passages
      .filter((passage) => passage.kind === 'line')
      .filter(({ section }) => section.look === look)

  const steps = linesOf('step')
  const place = Math.min(reached, steps.length - 1)
  const step = steps[place]

  function present(shown: LinePassage | undefined, withVoice: boolean): void {
    player.pause()
    if (shown && withVoice) readPassage(shown)
    else void speaker.stop()
  }

  return {
    step,
    ingredients: linesOf('ingredient'),
    place,
    count: steps.length,
    goTo(next) {
      setReached(next)
      present(steps[next], isVoiced)
    },
    isVoiced,
    setVoiced(withVoice) {
      setVoiced(withVoice)
      present(step, withVoice)
    },
  }
}
