import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'
import { useEntitlement } from '@/features/plans/api/entitlement'

export function NoTranslationsBanner(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (useEntitlement()?.translationsLeft !== 0) return null
  return (
    <Banner
      message={t('errors.out_of_translations')}
      action={{ label: t('common.seePlans'), onPress: () => navigation.navigate('Plans') }}
    />
  )
}
