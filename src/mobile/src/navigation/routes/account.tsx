import { ChangePasswordScreen } from '@/screens/ChangePasswordScreen'
import { DeleteAccountScreen } from '@/screens/DeleteAccountScreen'
import { ForgotPasswordScreen } from '@/screens/ForgotPasswordScreen'
import { PlansScreen } from '@/screens/PlansScreen'
import { ResetPasswordScreen } from '@/screens/ResetPasswordScreen'
import { SettingsScreen } from '@/screens/SettingsScreen'
import { SignInScreen } from '@/screens/SignInScreen'
import { RootStack } from '../stack'

export type AccountParams = {
  ForgotPassword: { email: string }
  ResetPassword: { email: string }
  Plans: undefined
  Settings: undefined
  ChangePassword: undefined
  DeleteAccount: undefined
}

export const signInRoutes = (
  <>
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    <RootStack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </>
)

export const accountRoutes = (
  <>
    <RootStack.Screen name="Plans" component={PlansScreen} />
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
)
