import { type ReactNode, useEffect } from 'react'
import { useOverlays } from '@/components/overlays/overlays'
import { useAccountReady } from '@/features/account/hooks/useAccount'
import { useSession } from '@/features/auth/hooks/useSession'
import type { SessionState } from '@/features/auth/store/session'
import { HomeScreen } from '@/screens/HomeScreen'
import { WelcomeScreen } from '@/screens/WelcomeScreen'
import { accountRoutes, signInRoutes } from './routes/account'
import { notesRoutes } from './routes/notes'
import { recordingRoutes } from './routes/recording'
import { guestRoutes, talkRoutes } from './routes/talk'
import { RootStack } from './stack'

// From iOS 26, a drag anywhere would go back, even one along the player's slider.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false }

const STAGES = {
  guest: signInRoutes,
  newcomer: <RootStack.Screen name="Welcome" component={WelcomeScreen} />,
  member: (
    <>
      <RootStack.Screen name="Home" component={HomeScreen} />
      {recordingRoutes}
      {notesRoutes}
      {talkRoutes}
      {accountRoutes}
    </>
  ),
}

function stageOf(session: SessionState, isAccountReady: boolean): keyof typeof STAGES | null {
  if (session.kind === 'restoring') return null
  if (session.kind !== 'signedIn') return 'guest'
  if (session.isNew) return 'newcomer'
  return isAccountReady ? 'member' : null
}

export function Screens(): ReactNode {
  const overlays = useOverlays()
  const stage = stageOf(useSession(), useAccountReady())

  // A question must not outlive the screens that asked it.
  useEffect(() => () => overlays.cancelQuestions(), [overlays, stage])

  if (!stage) return null
  return (
    <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
      {STAGES[stage]}
      <RootStack.Group navigationKey={stage}>{guestRoutes}</RootStack.Group>
    </RootStack.Navigator>
  )
}
