import { useEffect, useEffectEvent } from 'react'
import { useAccount } from '@/features/account/hooks/useAccount'

/** Tells when the recording has become a note, and forgets the choices, consent above all, after it. */
export function useTranscribeVisit(onStopped: (noteId: string) => void): void {
  const { recorder, notes } = useAccount()
  const handOver = useEffectEvent(onStopped)

  useEffect(() => {
    const unsubscribe = recorder.store.subscribe((view, before) => {
      if (!view && before && notes.get(before.noteId)) handOver(before.noteId)
    })
    return () => {
      unsubscribe()
      recorder.choices.setState({}, true)
    }
  }, [recorder, notes])
}
