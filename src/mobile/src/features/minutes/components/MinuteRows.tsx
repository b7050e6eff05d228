import Calendar from 'lucide-react-native/icons/calendar'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Plus from 'lucide-react-native/icons/plus'
import User from 'lucide-react-native/icons/user'
import type { LucideIcon } from 'lucide-react-native'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '@/components/Chip'
import { Icon } from '@/components/Icon'
import { QuotedRow } from '@/features/documents/components/QuotedRow'
import { useEdits } from '@/features/documents/hooks/useEdits'
import type { LinePassage } from '@/features/documents/utils/document-passages'
import { useFormat } from '@/i18n/useFormat'
import { useOwnerMenu } from '../hooks/useOwnerMenu'
import { deadlineOf } from '../utils/minutes-outline'
import { DueDateSheet } from './DueDateSheet'

type Props = { passage: LinePassage }

export function DecisionRow({ passage }: Props): ReactNode {
  return <QuotedRow passage={passage} marker={<Icon icon={CircleCheck} tone="accent" />} />
}

export function FollowUpRow({ passage }: Props): ReactNode {
  return <QuotedRow passage={passage} marker={<Icon icon={MessageCircle} tone="waiting" />} />
}

export function ActionRow({ passage }: Props): ReactNode {
  const { line } = passage
  const edits = useEdits()
  const chooseOwner = useOwnerMenu(line)
  const deadline = deadlineOf(line, useFormat())
  const [isDating, setDating] = useState(false)
  return (
    <QuotedRow hasTickBox passage={passage}>
      <AssignmentChip field="owner" icon={User} value={line.owner} onPress={chooseOwner} />
      <AssignmentChip
        field="date"
        icon={Calendar}
        value={deadline}
        onPress={() => setDating(true)}
      />
      {isDating && (
        <DueDateSheet
          value={line.dueDate}
          canRemove={deadline !== ''}
          onChoose={(dueDate) => edits.change(line.id, { dueDate, due: null })}
          onClose={() => setDating(false)}
        />
      )}
    </QuotedRow>
  )
}

type ChipProps = { field: 'owner' | 'date'; icon: LucideIcon; value?: string; onPress(): void }

function AssignmentChip({ field, icon, value, onPress }: ChipProps): ReactNode {
  const { t } = useTranslation()
  if (!value) {
    const label = t(`meeting.${field}.add`)
    return <Chip kind="tag" tone="accent" icon={Plus} label={label} onPress={onPress} />
  }
  const name = t('common.labelled', { label: t(`meeting.${field}.title`), value })
  return <Chip kind="tag" icon={icon} label={value} aria-label={name} onPress={onPress} />
}
