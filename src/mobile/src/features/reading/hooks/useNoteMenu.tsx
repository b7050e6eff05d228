import { useNavigation } from '@react-navigation/native'
import Eraser from 'lucide-react-native/icons/eraser'
import Pencil from 'lucide-react-native/icons/pencil'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Sparkles from 'lucide-react-native/icons/sparkles'
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { PlanBadge } from '@/components/Badge'
import { useMenu } from '@/components/overlays/useMenu'
import { useFormatting } from '@/features/documents/hooks/useFormatting'
import { useNoteActions } from '@/features/notes/hooks/useNoteActions'
import { DOC_TYPE_ICONS } from '@/features/notes/utils/doc-types'
import { useReading } from './useReading'
import { useTranscribeAgain } from './useTranscribeAgain'

export function useNoteMenu(): () => void {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const showMenu = useMenu()
  const actions = useNoteActions()
  const formatting = useFormatting()
  const transcribeAgain = useTranscribeAgain()
  const { note, document, source, choose } = useReading()
  const isFormatted = Boolean(document?.body)
  const mayHaveText = source.transcript.lines.length > 0 || note.transcription === 'pending'

  return () =>
    showMenu(t('detail.menu.title'), [
      isFormatted && {
        label: t('detail.menu.edit'),
        icon: Pencil,
        run: () => choose({ tab: 'formatted', isEditing: true }),
      },
      { label: t('notes.rename'), icon: TextCursorInput, run: () => actions.rename(note) },
      {
        label: t('detail.menu.changeType'),
        icon: DOC_TYPE_ICONS[note.docType],
        run: () => actions.changeType(note),
      },
      isFormatted && {
        label: t('documents.format.again'),
        icon: Sparkles,
        badge: formatting.needsPlan && <PlanBadge />,
        run: formatting.format,
      },
      note.state === 'stopped' &&
        note.audioMs > 0 && {
          label: t('notes.transcribe.again.action'),
          icon: RefreshCw,
          run: transcribeAgain,
        },
      mayHaveText &&
        note.durationMs > 0 && {
          label: t('common.clear'),
          icon: Eraser,
          run: () => actions.clear(note),
        },
      {
        label: t('common.delete'),
        icon: Trash,
        destructive: true,
        run: async () => (await actions.delete(note)) && navigation.goBack(),
      },
    ])
}
