import {
  type PasswordChange,
  passwordChangeSchema,
  type PasswordReset,
  passwordResetSchema,
  resetRequestSchema,
} from '@hearleaf/contracts'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { noContent } from '@/api/api-client'
import { useToast } from '@/components/overlays/useToast'
import { type Form, useForm } from '@/components/useForm'
import { useCore } from '@/core/context'
import { useApi } from './useSession'

export function useResetRequestForm(email: string): Form<{ email: string }> {
  const { publicApi } = useCore()
  const navigation = useNavigation()
  return useForm({
    schema: resetRequestSchema,
    initialValues: { email },
    onSubmit: async (request) => {
      await publicApi.post('/auth/forgot-password', request, noContent)
      navigation.navigate('ResetPassword', request)
    },
  })
}

export function useResetForm(email: string): Form<PasswordReset> {
  const { session } = useCore()
  return useForm({
    schema: passwordResetSchema,
    initialValues: { email, code: '', newPassword: '' },
    fieldOfError: { reset_code_wrong: 'code' },
    onSubmit: (reset) => session.resetPassword(reset),
  })
}

export function usePasswordChangeForm(): Form<PasswordChange> {
  const { t } = useTranslation()
  const api = useApi()
  const navigation = useNavigation()
  const toast = useToast()
  return useForm({
    schema: passwordChangeSchema,
    initialValues: { password: '', newPassword: '' },
    fieldOfError: { wrong_password: 'password' },
    onSubmit: async (change) => {
      await api.put('/me/password', change, noContent)
      if (navigation.isFocused()) navigation.goBack()
      toast.show(t('settings.password.changed'))
    },
  })
}
