import { useNavigation } from '@react-navigation/native'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import FileUp from 'lucide-react-native/icons/file-up'
import FileX from 'lucide-react-native/icons/file-x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/EmptyState'
import { Stack } from '@/components/Layout'
import { useToast } from '@/components/overlays/useToast'
import { UsageBar } from '@/components/UsageBar'
import { useAccount } from '@/features/account/hooks/useAccount'
import type { ImportStatus } from '../hooks/useImportStatus'

type Props = { noteId: string; status: ImportStatus }

/** Stands in for a note's text while its file is on the way, or after it was refused. */
export function ImportProgress({ noteId, status }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const toast = useToast()
  const { editor, outbox } = useAccount()
  const retry = { label: t('common.retry'), onPress: () => outbox.retry(noteId).catch(toast.error) }
  const remove = {
    label: t('detail.import.remove'),
    onPress(): void {
      navigation.goBack()
      editor.delete(noteId).catch(toast.error)
    },
  }

  switch (status.kind) {
    case 'refused':
      return (
        <EmptyState
          icon={FileX}
          tint="danger"
          title={t(`errors.${status.code}`)}
          message={t('detail.import.nothingCharged')}
          action={status.code === 'storage_full' ? retry : remove}
        />
      )
    case 'offline':
      return (
        <EmptyState
          icon={CloudOff}
          tint="waiting"
          title={status.text}
          message={t('notes.status.savedHere')}
        />
      )
    case 'sending':
      return (
        <Stack fill justify="center">
          <Stack gutter gap="none">
            <EmptyState icon={FileUp} title={status.text} message={t('detail.import.keepOpen')} />
            <UsageBar fraction={status.fraction} />
          </Stack>
        </Stack>
      )
  }
}
