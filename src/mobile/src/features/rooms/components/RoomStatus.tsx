import { ownNameOf } from '@hearleaf/contracts'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Copy from 'lucide-react-native/icons/copy'
import DoorClosed from 'lucide-react-native/icons/door-closed'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Chip } from '@/components/Chip'
import { Inline, Stack } from '@/components/Layout'
import { Switch } from '@/components/Switch'
import { Text } from '@/components/Text'
import { useCopy } from '@/components/useCopy'
import { useKeyboardOpen } from '@/components/useKeyboardOpen'
import { useFormat } from '@/i18n/useFormat'
import { useTheme } from '@/theme/theme'
import type { LiveRoom } from '../hooks/useLiveRoom'

export function RoomStatus({ live }: { live: LiveRoom }): ReactNode {
  const { t } = useTranslation()
  const isTyping = useKeyboardOpen()
  const { room, link, isOver } = live
  return (
    <Stack gutter gap="sm">
      {!isOver && !isTyping && <RoomFacts live={live} />}
      {!isOver && link === 'lost' && (
        <Banner icon={CloudOff} message={t('common.waitingForConnection')} />
      )}
      {isOver && (
        <Banner
          icon={DoorClosed}
          message={t(room.state === 'ended' ? 'errors.room_ended' : 'rooms.unseated')}
        />
      )}
    </Stack>
  )
}

function RoomFacts({
  live: { room, visit, autoRead, setAutoRead },
}: {
  live: LiveRoom
}): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const copy = useCopy()
  const { isCramped } = useTheme()
  const { listenLang, isHost } = visit.admission
  const hearsOthers = room.kind === 'party' || !isHost
  return (
    <Stack gap="none">
      <Inline wrap gap="none" justify="space-between">
        <Text variant="caption" tone="muted">
          {format.facts(
            t('rooms.people', { count: room.memberCount }),
            !isCramped && ownNameOf(listenLang)
          )}
        </Text>
        <Chip
          icon={Copy}
          label={room.code}
          accessibilityHint={t('rooms.copyCode')}
          onPress={() => copy(room.code)}
        />
      </Inline>
      {hearsOthers && (
        <Switch label={t('settings.autoRead')} value={autoRead} onChange={setAutoRead} />
      )}
    </Stack>
  )
}
