import type { RecipeScale } from '@hearleaf/contracts'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Stepper } from '@/components/Stepper'
import { useReading } from '@/features/reading/hooks/useReading'

/** Editing shows the stored amounts, so it has no stepper. */
export function ScaleStepper(): ReactNode {
  const { t } = useTranslation()
  const { scaling, source, choose } = useReading()
  if (!scaling || source.isEditing) return null

  const { from, to } = scaling.scale
  const stepTo = (scale?: RecipeScale) => scale && (() => choose({ scale }))
  return (
    <Stepper
      text={
        scaling.unit === 'servings'
          ? t('recipe.scale.servings', { count: to })
          : t('recipe.scale.batches', { factor: to / from })
      }
      less={{ label: t('recipe.scale.less'), onPress: stepTo(scaling.less) }}
      more={{ label: t('recipe.scale.more'), onPress: stepTo(scaling.more) }}
    />
  )
}
