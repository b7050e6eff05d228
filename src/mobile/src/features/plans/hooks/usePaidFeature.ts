import { useNavigation } from '@react-navigation/native'
import { useEntitlement } from '../api/entitlement'
import { allows, type PaidFeature } from '../utils/allowances'

type Gate = {
  /** Whether to show the plan badge. */
  needsPlan: boolean
  /** Runs the action, or opens Plans in its place. */
  attempt(action: () => void): void
}

/** While the plan is unknown the action goes ahead, since the server checks too. */
export function usePaidFeature(feature: PaidFeature): Gate {
  const navigation = useNavigation()
  const entitlement = useEntitlement()
  const needsPlan = entitlement !== undefined && !allows(entitlement, feature)
  return { needsPlan, attempt: (action) => (needsPlan ? navigation.navigate('Plans') : action()) }
}
