import { useEffect, useState } from 'react'
import { useToast } from '@/components/overlays/useToast'
import { useAccount } from '@/features/account/hooks/useAccount'
import { useAudioClaim } from '@/features/recording/hooks/useAudioClaim'
import { NoteAudio } from '../store/note-audio'
import { NotePlayer } from '../store/note-player'

/** A screen's player for its note, which stops when the screen goes. It waits at `atMs`. */
export function useNotePlayer(noteId: string, atMs?: number): NotePlayer {
  const account = useAccount()
  const claim = useAudioClaim()
  const toast = useToast()
  const [player] = useState(() => {
    const surroundings = { device: account.services.player, claim, onError: toast.error }
    const created = new NotePlayer(new NoteAudio(account, noteId), surroundings)
    if (atMs !== undefined) created.seek(atMs)
    return created
  })
  useEffect(() => account.audioCache.hold(noteId), [account, noteId])
  useEffect(() => () => player.close(), [player])
  return player
}
