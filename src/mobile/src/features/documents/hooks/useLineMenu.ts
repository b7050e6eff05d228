import { type Entry, findEntry, listsOf } from '@hearleaf/contracts'
import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import Copy from 'lucide-react-native/icons/copy'
import CornerDownRight from 'lucide-react-native/icons/corner-down-right'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { useDialogs } from '@/components/overlays/useDialogs'
import { type MenuItem, useMenu } from '@/components/overlays/useMenu'
import { useCopyLine } from '@/features/export/hooks/useCopyLine'
import { useReading } from '@/features/reading/hooks/useReading'
import { useWording } from '@/features/reading/hooks/useWording'
import { outlineOf } from '@/features/reading/utils/page'
import { destinationsFor } from '../utils/destinations'
import type { DocumentPassage } from '../utils/document-passages'
import { useEdits } from './useEdits'

/** What can be done with a line of a document, or with a lecture's section. */
export function useLineMenu(passage: DocumentPassage): { edit(): void; openMenu(): void } {
  const { t } = useTranslation()
  const dialogs = useDialogs()
  const showMenu = useMenu()
  const copyLine = useCopyLine()
  const wording = useWording()
  const edits = useEdits()
  const { body } = useReading().source
  const id = passage.key
  const edit = (): void => edits.editLine(id, t('common.edit'))
  const move = (list: string, before?: Entry) => () =>
    edits.apply({ kind: 'move', id, list, before: before?.id })

  async function remove(what: 'line' | 'section'): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t(`documents.remove.${what}`),
      message: passage.text,
      confirmLabel: t('documents.remove.action'),
      destructive: true,
    })
    if (isConfirmed) edits.apply({ kind: 'remove', id })
  }

  function rearrangements(): (MenuItem | false)[] {
    const found = body && findEntry(body, id)
    if (!found) return []
    const { list, entry } = found
    const peers = listsOf(body)
      .get(list)!
      .filter(({ group }) => group === entry.group)
    const place = peers.indexOf(entry)
    // Their other fields would be lost on the way.
    const staysInList = ['sections', 'terms', 'ingredients', 'facts'].includes(list)
    const others = staysInList ? [] : destinationsFor(outlineOf(body, wording), passage.sources[0])
    return [
      ...others.map(
        (section) =>
          section.list !== list && {
            label: t('documents.moveTo', { heading: section.heading }),
            icon: CornerDownRight,
            run: move(section.list),
          }
      ),
      place > 0 && {
        label: t('documents.moveUp'),
        icon: ArrowUp,
        run: move(list, peers[place - 1]),
      },
      place < peers.length - 1 && {
        label: t('documents.moveDown'),
        icon: ArrowDown,
        run: move(list, peers[place + 2]),
      },
      {
        label: t('documents.remove.action'),
        icon: Trash,
        destructive: true,
        run: () => remove(list === 'sections' ? 'section' : 'line'),
      },
    ]
  }

  return {
    edit,
    openMenu: () =>
      showMenu(passage.section.heading, [
        { label: t('common.edit'), icon: Pencil, run: edit },
        { label: t('common.copy'), icon: Copy, run: () => copyLine(passage.text) },
        ...rearrangements(),
      ]),
  }
}
