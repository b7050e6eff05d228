import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { makeStyles } from '@/theme/make-styles'
import { GUTTER, RADIUS, SPACE } from '@/theme/metrics'
import { IconButton } from '../IconButton'
import { Stack } from '../Layout'
import { Scroll } from '../Scroll'
import { Text } from '../Text'
import { useBottomInset } from '../useBottomInset'
import { Entrance } from './Entrance'
import { Overlay } from './Overlay'

type Props = {
  title: string
  onClose(): void
  /** Takes the whole height, for content that scrolls by itself and keeps its own gutters. */
  tall?: boolean
  /** Stays in view under the content. */
  footer?: ReactNode
  children: ReactNode
}

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, tall, footer, children }: Props): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const paddingBottom = useBottomInset()
  return (
    <Overlay title={title} onClose={onClose}>
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
        style={[styles.outside, !tall && styles.fill]}
      />
      <Entrance style={[styles.sheet, tall && styles.fill, { paddingBottom }]}>
        <View style={styles.header}>
          <Text variant="heading">{title}</Text>
          <IconButton icon={X} label={t('common.close')} onPress={() => onClose()} />
        </View>
        {tall ? children : <Scroll>{children}</Scroll>}
        {footer ? (
          <Stack gutter gap="sm">
            {footer}
          </Stack>
        ) : null}
      </Entrance>
    </Overlay>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  outside: { minHeight: SPACE.xl },
  fill: { flexGrow: 1, flexBasis: 0 },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    backgroundColor: colors.raised,
    boxShadow: `0 0 0 1px ${colors.hairline}`,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: SPACE.sm,
    paddingStart: GUTTER,
    paddingEnd: SPACE.xs,
  },
}))
