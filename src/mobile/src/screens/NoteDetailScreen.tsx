import type { ReactNode } from 'react'
import { Screen } from '@/components/Screen'
import { useKeyboardOpen } from '@/components/useKeyboardOpen'
import { PlayerBar } from '@/features/playback/components/PlayerBar'
import { NoteBody } from '@/features/reading/components/NoteBody'
import { NoteToolbar } from '@/features/reading/components/NoteToolbar'
import { OpenNote } from '@/features/reading/components/OpenNote'
import { useReading } from '@/features/reading/hooks/useReading'
import type { ScreenProps } from '@/navigation/stack'

export function NoteDetailScreen({ route }: ScreenProps<'NoteDetail'>): ReactNode {
  return (
    <OpenNote {...route.params}>
      <NoteDetail />
    </OpenNote>
  )
}

function NoteDetail(): ReactNode {
  const { note, player } = useReading()
  const showsPlayer = !useKeyboardOpen() && note.durationMs > 0
  return (
    <Screen
      scroll={false}
      actions={<NoteToolbar />}
      footer={showsPlayer && <PlayerBar player={player} durationMs={note.durationMs} />}
    >
      <NoteBody />
    </Screen>
  )
}
