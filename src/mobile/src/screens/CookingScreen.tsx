import type { ReactNode } from 'react'
import { Screen } from '@/components/Screen'
import { OpenNote } from '@/features/reading/components/OpenNote'
import { usePageTitle } from '@/features/reading/hooks/usePageTitle'
import {
  CookingActions,
  CookingControls,
  CookingStep,
} from '@/features/recipe/components/CookingParts'
import { useCooking } from '@/features/recipe/hooks/useCooking'
import type { ScreenProps } from '@/navigation/stack'

export function CookingScreen({ route }: ScreenProps<'Cooking'>): ReactNode {
  return (
    <OpenNote noteId={route.params.noteId} initialChoices={route.params.choices}>
      <Cooking />
    </OpenNote>
  )
}

function Cooking(): ReactNode {
  const cooking = useCooking()
  return (
    <Screen
      scroll={false}
      title={usePageTitle()}
      actions={<CookingActions cooking={cooking} />}
      footer={<CookingControls cooking={cooking} />}
    >
      <CookingStep cooking={cooking} />
    </Screen>
  )
}
