import { useStore } from 'zustand'
import { useAccount } from '@/features/account/hooks/useAccount'
import { useNote } from '@/features/notes/hooks/useNotes'
import type { LocalNote } from '@/features/notes/store/local-note'
import type { RecordingView } from '../store/recording'

/** One fact of the recording in progress, so that only its readers redraw four times a second. */
export function useRecording<Key extends keyof RecordingView>(
  key: Key
): RecordingView[Key] | undefined {
  return useStore(useAccount().recorder.store, (view) => view?.[key])
}

export function useRecordedNote(): LocalNote | undefined {
  return useNote(useRecording('noteId'))
}
