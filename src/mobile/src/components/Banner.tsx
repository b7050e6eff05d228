import type { LucideIcon } from 'lucide-react-native'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { makeStyles } from '@/theme/make-styles'
import { SPACE } from '@/theme/metrics'
import { type Tint, TINTS } from '@/theme/palettes'
import { useTheme } from '@/theme/theme'
import { Card } from './Card'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { Inline } from './Layout'
import { Text } from './Text'
import { Touchable } from './Touchable'

type Props = {
  message: string
  title?: string
  tint?: Tint
  icon?: LucideIcon
  action?: { label: string; onPress(): void }
  onDismiss?(): void
}

export function Banner({
  message,
  title,
  tint = 'waiting',
  icon,
  action,
  onDismiss,
}: Props): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const { isCramped } = useTheme()
  const { ink } = TINTS[tint]
  return (
    <Card tint={tint} style={styles.banner}>
      <Inline fill align="flex-start">
        {icon && !isCramped && (
          <View style={styles.icon}>
            <Icon icon={icon} size={20} tone={ink} />
          </View>
        )}
        <View style={styles.content}>
          <View
            role={tint === 'danger' ? 'alert' : 'status'}
            aria-live="polite"
            style={[styles.words, Boolean(title) && styles.fullLine]}
          >
            {title ? (
              <Text variant="caption" weight="bold" tone={ink}>
                {title}
              </Text>
            ) : null}
            <Text variant="caption" tone={ink}>
              {message}
            </Text>
          </View>
          {action && (
            <Touchable onPress={() => action.onPress()} style={styles.action}>
              <Text variant="caption" weight="bold" tone={ink} style={styles.actionLabel}>
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      </Inline>
      {onDismiss && (
        <IconButton
          icon={X}
          size={18}
          tone={ink}
          label={t('common.dismiss')}
          onPress={() => onDismiss()}
          style={styles.dismiss}
        />
      )}
    </Card>
  )
}

const useStyles = makeStyles(({ scale }) => ({
  banner: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: 0 },
  icon: { paddingTop: 10 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 170 * scale, paddingVertical: 10 },
  fullLine: { flexBasis: '100%' },
  action: { maxWidth: '100%', marginVertical: -SPACE.xs },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: { alignSelf: 'flex-start', marginEnd: -SPACE.md },
}))
