import { useNavigation } from '@react-navigation/native'
import type { LucideIcon } from 'lucide-react-native'
import HardDrive from 'lucide-react-native/icons/hard-drive'
import Mic from 'lucide-react-native/icons/mic'
import MicOff from 'lucide-react-native/icons/mic-off'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import type { ButtonProps } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Scroll } from '@/components/Scroll'
import { MedicalBanner } from '@/features/notes/components/MedicalBanner'
import { useServices } from '@/services/context'
import { SPACE } from '@/theme/metrics'
import { useNextSetupForm } from '../hooks/useSetup'
import type { StartRefusal } from '../store/recorder'
import { MinutesBanner } from './RecordingBanners'
import { SetupControls } from './SetupControls'

const ICONS: Record<StartRefusal, LucideIcon> = {
  consent_required: ShieldCheck,
  denied: MicOff,
  disk_full: HardDrive,
  microphone_busy: MicOff,
}

/** The body of Transcribe before recording starts. */
export function NextRecording({ refusal }: { refusal: StartRefusal | null }): ReactNode {
  const { t } = useTranslation()
  const form = useNextSetupForm()
  return (
    <Scroll contentContainerStyle={styles.content}>
      <SetupControls form={form} />
      <MinutesBanner />
      {form.setup.docType === 'medical' && !refusal && <MedicalBanner />}
      {refusal ? (
        <Refusal refusal={refusal} />
      ) : (
        <EmptyState
          icon={Mic}
          title={t('recording.ready.title')}
          message={t('recording.ready.message')}
        />
      )}
    </Scroll>
  )
}

function Refusal({ refusal }: { refusal: StartRefusal }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { microphone } = useServices()
  const remedies: Partial<Record<StartRefusal, ButtonProps>> = {
    consent_required: {
      label: t('recording.refusal.consent_required.action'),
      onPress: () => navigation.navigate('Consent'),
    },
    denied: {
      label: t('recording.refusal.denied.action'),
      onPress: () => void microphone.openSettings(),
    },
  }
  return (
    <EmptyState
      icon={ICONS[refusal]}
      tint="waiting"
      title={t(`recording.refusal.${refusal}.title`)}
      message={t(`recording.refusal.${refusal}.message`)}
      action={remedies[refusal]}
    />
  )
}

const styles = StyleSheet.create({ content: { gap: SPACE.sm, paddingTop: 0 } })
