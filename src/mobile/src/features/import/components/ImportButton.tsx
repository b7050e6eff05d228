import { LIMITS } from '@hearleaf/contracts'
import FileUp from 'lucide-react-native/icons/file-up'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'
import { useDialogs } from '@/components/overlays/useDialogs'
import { useToast } from '@/components/overlays/useToast'
import { useServices } from '@/services/context'
import type { PickedFile } from '@/services/system'
import { ImportSheet } from './ImportSheet'

export function ImportButton(): ReactNode {
  const { t } = useTranslation()
  const { exchange, files } = useServices()
  const dialogs = useDialogs()
  const toast = useToast()
  const [picked, setPicked] = useState<PickedFile | null>(null)

  async function obstacleTo({ bytes }: PickedFile): Promise<string | undefined> {
    if (bytes === null) return undefined
    if (bytes === 0) return t('errors.audio_empty')
    if (bytes > LIMITS.importBytes) return t('errors.import_too_large')
    if (bytes > (await files.freeBytes())) return t('detail.import.noRoom')
  }

  async function pick(): Promise<void> {
    const file = await exchange.pickRecording()
    const obstacle = file && (await obstacleTo(file))
    if (obstacle) await dialogs.alert({ title: t('detail.import.failed'), message: obstacle })
    else setPicked(file)
  }

  return (
    <>
      <IconButton
        kind="outlined"
        icon={FileUp}
        label={t('detail.import.title')}
        onPress={() => void pick().catch(toast.error)}
      />
      {picked && <ImportSheet file={picked} onClose={() => setPicked(null)} />}
    </>
  )
}
