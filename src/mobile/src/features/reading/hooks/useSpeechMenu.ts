import { clockTime, type Mark, noteInputSchema } from '@hearleaf/contracts'
import Bookmark from 'lucide-react-native/icons/bookmark'
import BookmarkMinus from 'lucide-react-native/icons/bookmark-minus'
import Copy from 'lucide-react-native/icons/copy'
import { useTranslation } from 'react-i18next'
import { type MenuItem, useMenu } from '@/components/overlays/useMenu'
import { useAccount } from '@/features/account/hooks/useAccount'
import { useAddFromSpeech } from '@/features/documents/hooks/useAddFromSpeech'
import { useCopyLine } from '@/features/export/hooks/useCopyLine'
import { marksOn } from '../utils/moments'
import type { ParagraphPassage, SegmentPassage } from '../utils/spoken-passages'
import { useReading } from './useReading'

/** What can be done with a line of the transcript, or a paragraph of the clean notes. */
export function useSpeechMenu(passage: SegmentPassage | ParagraphPassage): () => void {
  const { t } = useTranslation()
  const { editor } = useAccount()
  const { note, marks } = useReading()
  const showMenu = useMenu()
  const copyLine = useCopyLine()
  const additionsFor = useAddFromSpeech()
  const { startMs = 0, sources } = passage

  const changeMarks = (change: (marks: Mark[]) => Mark[]): Promise<void> =>
    editor.change(note.id, (current) => ({
      marks: noteInputSchema.shape.marks.parse(change(current.marks)),
    }))

  function bookmarkItem(): MenuItem {
    const times = marksOn(marks, sources).map(({ atMs }) => atMs)
    const isOwn = ({ kind, atMs }: Mark): boolean => kind === 'bookmark' && times.includes(atMs)
    if (marks.some(isOwn)) {
      const run = () => changeMarks((all) => all.filter((mark) => !isOwn(mark)))
      return { label: t('detail.line.removeBookmark'), icon: BookmarkMinus, run }
    }
    const run = () => changeMarks((all) => [...all, { kind: 'bookmark', atMs: startMs }])
    return { label: t('detail.line.addBookmark'), icon: Bookmark, run }
  }

  return () =>
    showMenu(t('detail.line.at', { time: clockTime(startMs) }), [
      ...(passage.kind === 'segment' && passage.line.final ? additionsFor(passage.line) : []),
      bookmarkItem(),
      { label: t('common.copy'), icon: Copy, run: () => copyLine(passage.text) },
    ])
}
