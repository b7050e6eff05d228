import { PlansScreen } from '@/screens/PlansScreen'
import { RootStack } from '../stack'

export type AccountParams = { Plans: undefined; Settings: undefined }

export const accountRoutes = (
  <>
    <RootStack.Screen name="Plans" component={PlansScreen} />
  </>
)
