import { lineTextSchema, mainFieldOf, type Segment } from '@hearleaf/contracts'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import type { MenuItem } from '@/components/overlays/useMenu'
import { useToast } from '@/components/overlays/useToast'
import { useAccount } from '@/features/account/hooks/useAccount'
import { useReading } from '@/features/reading/hooks/useReading'
import { useWording } from '@/features/reading/hooks/useWording'
import { outlineOf } from '@/features/reading/utils/page'
import { destinationsFor } from '../utils/destinations'
import type { OutlineSection } from '../utils/outline'

/** Gives the menu items that make a line of the transcript a line of the document. */
export function useAddFromSpeech(): (segment: Segment) => MenuItem[] {
  const { t } = useTranslation()
  const account = useAccount()
  const toast = useToast()
  const wording = useWording()
  const { note, document } = useReading()

  async function add({ index, text }: Segment, section: OutlineSection): Promise<void> {
    const { list, heading, lines } = section
    const before = lines.find(({ sources: [first = -1] }) => first > index)?.id
    const fields = { [mainFieldOf(list)]: lineTextSchema.parse(text), sources: [index] }
    await account.documents.edit(note, document, [
      { kind: 'add', id: account.newId(), list, before, fields },
    ])
    toast.show(t('documents.addedTo', { heading }))
  }

  return (segment) => {
    if (!document?.body || segment.kind !== 'speech') return []
    return destinationsFor(outlineOf(document.body, wording), segment.index).map((section) => ({
      label: t('documents.addTo', { heading: section.heading }),
      icon: Plus,
      run: () => add(segment, section),
    }))
  }
}
