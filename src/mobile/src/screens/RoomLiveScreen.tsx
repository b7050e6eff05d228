import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Screen } from '@/components/Screen'
import { EndRoomButton } from '@/features/rooms/components/EndRoomButton'
import { RoomControls } from '@/features/rooms/components/RoomControls'
import { RoomStatus } from '@/features/rooms/components/RoomStatus'
import { RoomStream } from '@/features/rooms/components/RoomStream'
import { useLiveRoom } from '@/features/rooms/hooks/useLiveRoom'
import type { ScreenProps } from '@/navigation/stack'

export function RoomLiveScreen({ navigation, route }: ScreenProps<'RoomLive'>): ReactNode {
  const { t } = useTranslation()
  const { admission } = route.params
  const live = useLiveRoom(admission)
  return (
    <Screen
      title={live.room.name}
      scroll={false}
      actions={
        admission.isHost && !live.isOver ? (
          <EndRoomButton inHeader visit={live.visit} talk={live.talk} />
        ) : (
          <Button
            kind="plain"
            label={t('rooms.leave.action')}
            onPress={() => navigation.goBack()}
          />
        )
      }
      footer={live.mayTalk && <RoomControls live={live} />}
    >
      <RoomStatus live={live} />
      <RoomStream live={live} />
    </Screen>
  )
}
