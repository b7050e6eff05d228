import Leaf from 'lucide-react-native/icons/leaf'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { makeStyles } from '@/theme/make-styles'
import { RADIUS } from '@/theme/metrics'
import { fontOf } from '@/theme/typography'
import { Icon } from './Icon'
import { Inline } from './Layout'
import { Text } from './Text'

export function Logo(): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Inline>
      <View style={styles.mark}>
        <Icon icon={Leaf} size={20} tone="inverse" />
      </View>
      <Text variant="title" style={styles.name}>
        {t('common.appName')}
      </Text>
    </Inline>
  )
}

const useStyles = makeStyles(({ colors, scale }) => ({
  mark: { padding: 6, borderRadius: RADIUS.sm, backgroundColor: colors.accent },
  name: fontOf('title', Math.min(scale, 1.3)),
}))
