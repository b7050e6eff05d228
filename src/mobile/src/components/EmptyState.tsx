import type { LucideIcon } from 'lucide-react-native'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { failedWith } from '@/api/api-error'
import { errorMessage } from '@/i18n/messages'
import { SPACE } from '@/theme/metrics'
import type { Tint } from '@/theme/palettes'
import { Button, type ButtonProps } from './Button'
import { IconTile } from './IconTile'
import { Spinner } from './Spinner'
import { Text } from './Text'

type Props = {
  icon: LucideIcon
  tint?: Tint
  title: string
  message?: string
  action?: ButtonProps
}

export function EmptyState({ icon, tint, title, message, action }: Props): ReactNode {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tint={tint} size={56} />
      <View style={styles.words}>
        <Text weight="bold" centered>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" tone="muted" centered>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button kind="soft" {...action} />}
    </View>
  )
}

export function LoadingState({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation()
  return (
    <View role="status" style={styles.state}>
      <Spinner />
      <Text variant="caption" tone="muted" centered>
        {message ?? t('common.loading')}
      </Text>
    </View>
  )
}

/** What stands in for content that failed to load. Being offline is shown as waiting. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const { t } = useTranslation()
  const offline = failedWith(error, 'offline')
  return (
    <EmptyState
      icon={offline ? CloudOff : TriangleAlert}
      tint={offline ? 'waiting' : 'danger'}
      title={t(offline ? 'common.waitingForConnection' : 'errors.screen.title')}
      message={errorMessage(t, error)}
      action={{ label: t('common.retry'), onPress: () => onRetry() }}
    />
  )
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.xl,
    paddingHorizontal: SPACE.md,
  },
  words: { alignSelf: 'stretch', gap: SPACE.xs },
})
