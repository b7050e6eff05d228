import { useEffect, useState } from 'react'
import type { Talk } from '@/features/talk/store/talk'
import { type Arrival, AutoReader } from '../store/auto-reader'
import type { Speaker } from '../store/speaker'

type Options = { speaker: Speaker; talk?: Talk; isOn: boolean }

/** `lines` is undefined until the earlier ones have loaded. */
export function useAutoRead(
  lines: readonly Arrival[] | undefined,
  { speaker, talk, isOn }: Options
): void {
  const [reader] = useState(() => new AutoReader(speaker, () => talk?.isBusy ?? false))

  useEffect(() => {
    if (lines) reader.update(lines, isOn)
  }, [reader, lines, isOn])

  useEffect(() => {
    const subscriptions = [speaker.store, talk?.store].map((store) =>
      store?.subscribe(() => void reader.proceed())
    )
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe?.()
      reader.dropWaiting()
    }
  }, [reader, speaker, talk])
}
