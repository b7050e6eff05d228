import { useNavigation } from '@react-navigation/native'
import CreditCard from 'lucide-react-native/icons/credit-card'
import KeyRound from 'lucide-react-native/icons/key-round'
import LogOut from 'lucide-react-native/icons/log-out'
import UserRoundX from 'lucide-react-native/icons/user-round-x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon } from '@/components/Icon'
import { Stack } from '@/components/Layout'
import { Row } from '@/components/Row'
import { useSignOut } from '@/features/account/hooks/useSignOut'
import { useUser } from '@/features/auth/hooks/useSession'
import { useEntitlement } from '@/features/plans/api/entitlement'
import { ExportRow } from './ExportRow'

export function AccountRows(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { hasPassword } = useUser()
  const plan = useEntitlement()?.plan
  const signOut = useSignOut()
  return (
    <Stack gap="none">
      <Row
        opens
        leading={<Icon icon={CreditCard} />}
        title={t('settings.plan')}
        detail={plan && t(`plans.names.${plan}`)}
        onPress={() => navigation.navigate('Plans')}
      />
      {hasPassword && (
        <Row
          opens
          leading={<Icon icon={KeyRound} />}
          title={t('settings.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      )}
      <ExportRow />
      <Row
        leading={<Icon icon={LogOut} directional />}
        title={t('account.signOut.confirm')}
        onPress={signOut}
      />
      <Row
        opens
        tone="danger"
        leading={<Icon icon={UserRoundX} tone="danger" />}
        title={t('settings.delete.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
        divided={false}
      />
    </Stack>
  )
}
