import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native'
import { type ReactNode, useMemo, useState } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { StatusBar } from 'react-native'
import { OverlayHost } from '@/components/overlays/OverlayHost'
import { Window } from '@/components/Window'
import { useSession } from '@/features/auth/hooks/useSession'
import { RecordingBar } from '@/features/recording/components/RecordingBar'
import { ErrorScreen } from '@/screens/ErrorScreen'
import { useServices } from '@/services/context'
import { type Theme, useTheme } from '@/theme/theme'
import { Screens } from './Screens'
import type { RouteParams } from './stack'

const SHOWS_ITS_OWN_RECORDING: (string | undefined)[] = [
  'Transcribe',
  'Consent',
] satisfies (keyof RouteParams)[]

const toNavigationTheme = ({ colors, dark }: Theme): NavigationTheme => ({
  ...DefaultTheme,
  dark,
  colors: { ...DefaultTheme.colors, background: colors.page, card: colors.page },
})

/** The screens, and what stays in place around them: the recording bar, sheets and dialogs. */
export function Navigation(): ReactNode {
  const { system, crashes } = useServices()
  const theme = useTheme()
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme])
  const navigation = useNavigationContainerRef<RouteParams>()
  const isSignedIn = useSession().kind === 'signedIn'
  const [routeNames, setRouteNames] = useState<string[]>([])

  function openRecording(): void {
    const reach = routeNames.includes('Transcribe') ? StackActions.popTo : StackActions.push
    navigation.dispatch(reach('Transcribe'))
  }

  return (
    <Window ground="page">
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <NavigationContainer
        ref={navigation}
        theme={navigationTheme}
        direction={theme.direction}
        documentTitle={{ enabled: false }}
        onReady={() => system.hideSplash()}
        onStateChange={(state) => setRouteNames(state?.routes.map(({ name }) => name) ?? [])}
      >
        <ErrorBoundary
          FallbackComponent={ErrorScreen}
          onError={(error) => {
            crashes.report(error)
            system.hideSplash()
            setRouteNames([])
          }}
        >
          {!SHOWS_ITS_OWN_RECORDING.includes(routeNames.at(-1)) && (
            <RecordingBar onOpen={isSignedIn ? openRecording : undefined} />
          )}
          <Screens />
          <OverlayHost />
        </ErrorBoundary>
      </NavigationContainer>
    </Window>
  )
}
