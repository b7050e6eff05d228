import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useDialogs } from '@/components/overlays/useDialogs'

/** Asks before the screen is left with typed text, whether by its button, a swipe or Android's. */
export function useDiscardGuard(hasUnsavedText: boolean): void {
  const navigation = useNavigation()
  const dialogs = useDialogs()
  usePreventRemove(hasUnsavedText, async ({ data }) => {
    if (await dialogs.confirmDiscard()) navigation.dispatch(data.action)
  })
}
