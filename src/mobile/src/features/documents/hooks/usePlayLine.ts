import type { Line } from '@hearleaf/contracts'
import { useReading } from '@/features/reading/hooks/useReading'
import { segmentsOf, toExcerpts } from '@/features/reading/utils/moments'

/**
 * Plays what a line rests on. A point of a lecture leads into its explanation, so that plays on.
 * An item of the minutes or of a recipe is checked against its own words, so that stops after them.
 */
export function usePlayLine(): (line: Pick<Line, 'id' | 'sources'>) => void {
  const { player, source, choose } = useReading()
  const stopsAfter = source.body?.kind === 'meeting' || source.body?.kind === 'recipe'
  return ({ id, sources }) => {
    choose({ tappedKey: id })
    const excerpts = toExcerpts(segmentsOf(source.transcript.segments, sources))
    if (stopsAfter) player.playExcerpts(excerpts)
    else if (excerpts[0]) player.play(excerpts[0].startMs)
  }
}
