import Check from 'lucide-react-native/icons/check'
import CircleDashed from 'lucide-react-native/icons/circle-dashed'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '@/components/Chip'
import { Icon } from '@/components/Icon'
import { useEdits } from '../hooks/useEdits'
import type { LinePassage } from '../utils/document-passages'
import { QuotedRow } from './QuotedRow'

export function SuggestionRow({ passage }: { passage: LinePassage }): ReactNode {
  const { t } = useTranslation()
  const edits = useEdits()
  const { id, text } = passage.line
  const named = (label: string) => ({
    label,
    'aria-label': t('common.labelled', { label, value: text }),
  })
  return (
    <QuotedRow passage={passage} marker={<Icon icon={CircleDashed} tone="muted" />}>
      <Chip
        {...named(t('documents.alsoHeard.keep'))}
        kind="tag"
        tone="accent"
        icon={Check}
        onPress={() => edits.apply({ kind: 'keep', id })}
      />
      <Chip
        {...named(t('common.dismiss'))}
        kind="tag"
        icon={X}
        onPress={() => edits.apply({ kind: 'remove', id })}
      />
    </QuotedRow>
  )
}
