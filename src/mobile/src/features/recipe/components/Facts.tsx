import { recipeBodySchema } from '@hearleaf/contracts'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '@/components/Chip'
import { Inline } from '@/components/Layout'
import { useMenu } from '@/components/overlays/useMenu'
import { AddLineButton } from '@/features/documents/components/AddButtons'
import { useEdits } from '@/features/documents/hooks/useEdits'
import { usePlayLine } from '@/features/documents/hooks/usePlayLine'
import type { OutlineLine, OutlineSection } from '@/features/documents/utils/outline'

const KINDS = recipeBodySchema.shape.facts.element.shape.kind.options

/** Servings and times, side by side. */
export function FactsRow({ facts }: { facts: readonly OutlineLine[] }): ReactNode {
  const { t } = useTranslation()
  const edits = useEdits()
  const playLine = usePlayLine()
  return (
    <Inline wrap="tight">
      {facts.map(({ id, text, sources }) => (
        <Chip
          key={id}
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
