import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/EmptyState'
import { Scroll } from '@/components/Scroll'
import { RecordingBar } from '@/features/recording/components/RecordingBar'

export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation()
  return (
    <>
      {/* If the bar is what failed, a second failure here would end the app, and the recording. */}
      <ErrorBoundary fallback={null}>
        <RecordingBar />
      </ErrorBoundary>
      <Scroll>
        <EmptyState
          icon={TriangleAlert}
          tint="danger"
          title={t('errors.screen.title')}
          message={t('errors.screen.message')}
          action={{
            label: t('errors.screen.restart'),
            kind: 'primary',
            onPress: () => resetErrorBoundary(),
          }}
        />
      </Scroll>
    </>
  )
}
