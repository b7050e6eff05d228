import { useNavigation } from '@react-navigation/native'
import LogIn from 'lucide-react-native/icons/log-in'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'

export function JoinRoomButton(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Button
      kind="plain"
      icon={LogIn}
      directionalIcon
      label={t('home.joinRoom')}
      onPress={() => navigation.navigate('JoinRoom')}
    />
  )
}
