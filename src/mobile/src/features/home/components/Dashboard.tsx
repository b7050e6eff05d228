import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { Stack } from '@/components/Layout'
import { useOnline } from '@/core/context'
import { UsageSummary } from '@/features/plans/components/UsageSummary'
import { RecordingNotices } from '@/features/recording/components/RecordingNotices'
import { JoinRoomButton } from './JoinRoomButton'
import { ModeTiles } from './ModeTiles'

export function Dashboard(): ReactNode {
  const { t } = useTranslation()
  const online = useOnline()
  return (
    <Stack>
      {!online && (
        <Banner
          icon={CloudOff}
          title={t('common.waitingForConnection')}
          message={t('home.offlineHint')}
        />
      )}
      <RecordingNotices />
      <UsageSummary />
      <Stack gap="xs">
        <ModeTiles />
        <JoinRoomButton />
      </Stack>
    </Stack>
  )
}
