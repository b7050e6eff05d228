import { useNavigation } from '@react-navigation/native'
import CookingPot from 'lucide-react-native/icons/cooking-pot'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { useReading } from '@/features/reading/hooks/useReading'
import { SPACE } from '@/theme/metrics'

/** Opens the cooking view in the language, and for the servings, that are on show. */
export function CookButton(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { note, choices, player, speaker } = useReading()

  function start(): void {
    player.pause()
    void speaker.stop()
    navigation.navigate('Cooking', { noteId: note.id, choices })
  }

  return (
    <Button
      kind="soft"
      icon={CookingPot}
      label={t('recipe.cooking.start')}
      onPress={start}
      style={{ marginVertical: SPACE.sm }}
    />
  )
}
