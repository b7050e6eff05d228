import { recipeBodySchema } from '@hearleaf/contracts'
import Flame from 'lucide-react-native/icons/flame'
import Timer from 'lucide-react-native/icons/timer'
import Utensils from 'lucide-react-native/icons/utensils'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '@/components/Chip'
import { Inline } from '@/components/Layout'
import { useMenu } from '@/components/overlays/useMenu'
import { AddLineButton } from '@/features/documents/components/AddButtons'
import { useEdits } from '@/features/documents/hooks/useEdits'
import { usePlayLine } from '@/features/documents/hooks/usePlayLine'
import type { OutlineLine, OutlineSection } from '@/features/documents/utils/outline'
import { useReading } from '@/features/reading/hooks/useReading'

const KINDS = recipeBodySchema.shape.facts.element.shape.kind.options
const ICONS = {
  serves: Utensils,
  makes: Utensils,
  prep: Timer,
  rest: Timer,
  cook: Timer,
  total: Timer,
  oven: Flame,
}
const RANGE = /\d\D+\d/

/** Times and yield, side by side. A plain number of servings is left to the stepper. */
export function FactsRow({ facts }: { facts: readonly OutlineLine[] }): ReactNode {
  const { t } = useTranslation()
  const edits = useEdits()
  const playLine = usePlayLine()
  const stepsServings = useReading().scaling?.unit === 'servings'
  const shown = facts.filter(
    ({ fact, text }) => fact !== 'serves' || !stepsServings || RANGE.test(text)
  )
  return (
    <Inline wrap="tight">
      {shown.map(({ id, fact, text, sources }) => (
        <Chip
          key={id}
          icon={fact && ICONS[fact]}
          label={text}
          onPress={() =>
            sources.length > 0 ? playLine({ id, sources }) : edits.editLine(id, t('common.edit'))
          }
        />
      ))}
    </Inline>
  )
}

export function AddFactButton({ section }: { section: OutlineSection }): ReactNode {
  const { t } = useTranslation()
  const edits = useEdits()
  const showMenu = useMenu()
  const items = KINDS.map((kind) => {
    const label = t(`recipe.facts.${kind}.name`)
    return { label, run: () => edits.addLine(section.list, label, { kind }) }
  })
  return <AddLineButton section={section} onPress={() => showMenu(section.heading, items)} />
}
