import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ErrorState, LoadingState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { LobbyPage } from '@/features/rooms/components/LobbyPage'
import { NewRoomPage } from '@/features/rooms/components/NewRoomPage'
import { useHostedRoom } from '@/features/rooms/hooks/useHostedRoom'
import type { ScreenProps } from '@/navigation/stack'

export function RoomHostScreen({ navigation, route }: ScreenProps<'RoomHost'>): ReactNode {
  const { t } = useTranslation()
  const { admission, error, refresh, create } = useHostedRoom()
  if (admission === undefined) {
    return (
      <Screen title={t('rooms.host.title')}>
        {error ? <ErrorState error={error} onRetry={refresh} /> : <LoadingState />}
      </Screen>
    )
  }
  if (admission === null) return <NewRoomPage kind={route.params.kind} onCreate={create} />
  return (
    <LobbyPage
      key={admission.token}
      admission={admission}
      onStarted={(started) => navigation.replace('RoomLive', { admission: started })}
      onEnded={refresh}
    />
  )
}
