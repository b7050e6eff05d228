import AudioLines from 'lucide-react-native/icons/audio-lines'
import Captions from 'lucide-react-native/icons/captions'
import Copy from 'lucide-react-native/icons/copy'
import FileText from 'lucide-react-native/icons/file-text'
import Type from 'lucide-react-native/icons/type'
import { useTranslation } from 'react-i18next'
import { useMenu } from '@/components/overlays/useMenu'
import { useReading } from '@/features/reading/hooks/useReading'
import { useExport } from './useExport'

export function useShareMenu(): () => void {
  const { t } = useTranslation()
  const showMenu = useMenu()
  const exports = useExport()
  const { note, passages } = useReading()
  const isAudioWhole = note.audioMs > 0 && note.audioMs >= note.durationMs

  const texts = [
    { label: t('detail.share.copy'), icon: Copy, run: exports.copy },
    { label: t('detail.share.text'), icon: Type, run: exports.shareText },
    { label: t('detail.share.markdown'), icon: FileText, run: exports.shareMarkdown },
    { label: t('detail.share.subtitles'), icon: Captions, run: exports.shareSubtitles },
  ]
  return () =>
    showMenu(t('common.share'), [
      ...texts.map((item) => ({ ...item, disabled: passages.length === 0 })),
      {
        label: t('detail.share.audio'),
        icon: AudioLines,
        detail: isAudioWhole ? undefined : t('detail.share.afterUpload'),
        disabled: !isAudioWhole,
        run: exports.shareAudio,
      },
    ])
}
