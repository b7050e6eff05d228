import Laptop from 'lucide-react-native/icons/laptop-minimal'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { useRecordedNote } from '@/features/recording/hooks/useRecording'
import { ShareActions } from '@/features/sharing/components/ShareActions'
import { ReadShareButton, ShareDetails } from '@/features/sharing/components/ShareDetails'
import { useShare } from '@/features/sharing/hooks/useShare'
import type { ScreenProps } from '@/navigation/stack'

export function ConnectLaptopScreen({ navigation }: ScreenProps<'ConnectLaptop'>): ReactNode {
  const { t } = useTranslation()
  const note = useRecordedNote()
  const share = useShare(note?.id)
  return (
    <Screen
      title={t('sharing.title')}
      actions={share && <ReadShareButton share={share} />}
      footer={share && <ShareActions share={share} />}
    >
      {note ? (
        <ShareDetails note={note} />
      ) : (
        <EmptyState
          icon={Laptop}
          title={t('sharing.idle.title')}
          message={t('sharing.idle.message')}
          action={{ label: t('common.ok'), onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  )
}
