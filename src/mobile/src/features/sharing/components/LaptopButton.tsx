import { useNavigation } from '@react-navigation/native'
import Laptop from 'lucide-react-native/icons/laptop-minimal'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '@/components/Chip'
import { IconButton } from '@/components/IconButton'
import { useFormat } from '@/i18n/useFormat'
import { useShare } from '../hooks/useShare'

/** Opens Connect Laptop. While the note is shared, it shows how many are watching. */
export function LaptopButton({ noteId }: { noteId: string | undefined }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useNavigation()
  const share = useShare(noteId)
  const open = (): void => navigation.navigate('ConnectLaptop')
  if (!share) return <IconButton icon={Laptop} label={t('sharing.title')} onPress={open} />
  return (
    <Chip
      kind="soft"
      icon={Laptop}
      label={format.number(share.viewerCount)}
      aria-label={t('sharing.buttonLabel', { count: share.viewerCount })}
      onPress={open}
    />
  )
}
