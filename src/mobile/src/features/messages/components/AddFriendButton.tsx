import { usernameSchema } from '@hearleaf/contracts'
import UserPlus from 'lucide-react-native/icons/user-plus'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { useDialogs } from '@/components/overlays/useDialogs'
import { useAccount } from '@/features/account/hooks/useAccount'
import { useUser } from '@/features/auth/hooks/useSession'

export function AddFriendButton(): ReactNode {
  const { t } = useTranslation()
  const dialogs = useDialogs()
  const { contacts } = useAccount()
  const { username } = useUser()
  const ask = (): void =>
    void dialogs.prompt({
      title: t('messages.add.title'),
      field: {
        label: t('messages.add.username'),
        hint: t('messages.add.yours', { name: username }),
        autoCapitalize: 'none',
        autoCorrect: false,
      },
      initialValue: '',
      confirmLabel: t('messages.add.confirm'),
      schema: usernameSchema,
      onSubmit: (name) => contacts.request(name),
    })
  return <Button icon={UserPlus} label={t('messages.add.title')} onPress={ask} />
}
