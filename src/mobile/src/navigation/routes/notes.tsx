import type { Hit } from '@/features/reading/components/ReadingProvider'
import type { Choices } from '@/features/reading/hooks/usePage'
import { CookingScreen } from '@/screens/CookingScreen'
import { NoteDetailScreen } from '@/screens/NoteDetailScreen'
import { SearchScreen } from '@/screens/SearchScreen'
import { RootStack } from '../stack'

export type NotesParams = {
  NoteDetail: { noteId: string; hit?: Hit }
  Cooking: { noteId: string; choices: Choices }
  Search: undefined
}

export const notesRoutes = (
  <>
    <RootStack.Screen name="NoteDetail" component={NoteDetailScreen} />
    <RootStack.Screen name="Cooking" component={CookingScreen} />
    <RootStack.Screen name="Search" component={SearchScreen} />
  </>
)
