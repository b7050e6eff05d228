import { type Admission, ownNameOf, roomSchema } from '@hearleaf/contracts'
import { useMutation } from '@tanstack/react-query'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Copy from 'lucide-react-native/icons/copy'
import Users from 'lucide-react-native/icons/users'
import { type ReactNode, useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { IconTile } from '@/components/IconTile'
import { Inline, Stack } from '@/components/Layout'
import { useToast } from '@/components/overlays/useToast'
import { Row } from '@/components/Row'
import { Screen } from '@/components/Screen'
import { Text } from '@/components/Text'
import { useCopy } from '@/components/useCopy'
import { useApi } from '@/features/auth/hooks/useSession'
import { ReadScreenButton } from '@/features/voice/components/ReadScreenButton'
import { spellOut } from '@/features/voice/utils/spell-out'
import { SPACE } from '@/theme/metrics'
import { useVisit } from '../hooks/useVisit'
import { EndRoomButton } from './EndRoomButton'

type Props = { admission: Admission; onStarted(admission: Admission): void; onEnded(): void }

/** Where the host gives out the code and sees people arrive. */
export function LobbyPage({ admission, onStarted, onEnded }: Props): ReactNode {
  const { t } = useTranslation()
  const api = useApi()
  const copy = useCopy()
  const toast = useToast()
  const visit = useVisit(admission)
  const { room, link } = useStore(visit.store)
  const guests = room.memberCount - 1
  const start = useMutation({
    mutationFn: () => api.post(`/rooms/${room.id}/start`, undefined, roomSchema),
    onSuccess: (started) => onStarted({ ...admission, room: started }),
    onError: toast.error,
  })

  const reportEnd = useEffectEvent(onEnded)
  useEffect(() => {
    if (room.state === 'ended') reportEnd()
  }, [room.state])

  return (
    <Screen
      title={t(`home.modes.${room.kind}`)}
      actions={<ReadScreenButton lines={() => [t('rooms.host.share'), spellOut(room.code)]} />}
      footer={
        <Inline wrap>
          <EndRoomButton visit={visit} />
          <Button
            grow
            label={t(room.state === 'live' ? 'rooms.host.resume' : 'rooms.host.start')}
            busy={start.isPending}
            onPress={() => start.mutate()}
          />
        </Inline>
      }
    >
      {link === 'lost' && <Banner icon={CloudOff} message={t('common.waitingForConnection')} />}
      <Text variant="title">{room.name}</Text>
      <Card tint="accent" style={styles.codeCard}>
        <Text variant="caption" centered>
          {t('rooms.host.share')}
        </Text>
        <Text
          testID="room-code"
          variant="timer"
          tone="accent"
          lang="en"
          centered
          selectable
          style={styles.code}
        >
          {room.code}
        </Text>
        <Button
          kind="plain"
          icon={Copy}
          label={t('rooms.copyCode')}
          onPress={() => copy(room.code)}
        />
      </Card>
      <Stack role="status" aria-live="polite">
        <Row
          bold
          divided={false}
          leading={<IconTile icon={Users} tint={guests > 0 ? 'accent' : 'neutral'} />}
          title={guests > 0 ? t('rooms.host.joined', { count: guests }) : t('rooms.host.nobody')}
          detail={t('rooms.host.speaks', { language: ownNameOf(room.sourceLang) })}
        />
      </Stack>
    </Screen>
  )
}

const styles = StyleSheet.create({
  codeCard: { paddingTop: SPACE.lg, paddingBottom: SPACE.xs },
  code: { marginTop: SPACE.sm, letterSpacing: 6 },
})
