import Stethoscope from 'lucide-react-native/icons/stethoscope'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/Banner'

/** Goes wherever a medical note's text is shown. */
export function MedicalBanner(): ReactNode {
  const { t } = useTranslation()
  return (
    <Banner
      icon={Stethoscope}
      title={t('notes.medical.draft')}
      message={t('notes.medical.notARecord')}
    />
  )
}
