import { clockTime } from '@hearleaf/contracts'
import Bookmark from 'lucide-react-native/icons/bookmark'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '@/components/Chip'
import { Inline } from '@/components/Layout'
import { useMenu } from '@/components/overlays/useMenu'
import { MARK_ICONS } from '@/features/notes/utils/marks'
import { useFormat } from '@/i18n/useFormat'
import { useReading } from '../hooks/useReading'

/** Lists the moments that were marked, and plays the one that is chosen. */
export function MarksChip(): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const showMenu = useMenu()
  const { marks, player } = useReading()
  if (marks.length === 0) return null

  const label = t('detail.marks', { count: marks.length })
  const open = (): void =>
    showMenu(
      label,
      marks.map(({ kind, atMs, segment }) => ({
        label: format.facts(clockTime(atMs), t(`notes.mark.${kind}`)),
        detail: segment?.text,
        icon: MARK_ICONS[kind],
        run: () => player.play(Math.min(atMs, segment?.startMs ?? atMs)),
      }))
    )
  return (
    <Inline>
      <Chip opens icon={Bookmark} label={label} onPress={open} />
    </Inline>
  )
}
