import { useNavigation } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { makeStyles } from '@/theme/make-styles'
import { SPACE, TARGET } from '@/theme/metrics'
import { IconButton } from './IconButton'
import { Text } from './Text'

export type HeaderProps = {
  title?: string
  actions?: ReactNode
  /** Takes the place of the back button and the title, on a screen that nothing comes before. */
  masthead?: ReactNode
}

/** Where large text leaves no room beside the title, the actions move to a line of their own. */
export function Header({ title, actions, masthead }: HeaderProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles()
  return (
    <View style={styles.header}>
      {masthead ? (
        <View style={[styles.lead, styles.masthead]}>{masthead}</View>
      ) : (
        <View style={[styles.lead, Boolean(title) && styles.titled]}>
          <IconButton
            icon={ChevronLeft}
            size={24}
            directional
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
          {title ? (
            <Text variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
          ) : null}
        </View>
      )}
      <View style={styles.actions}>{actions}</View>
    </View>
  )
}

const useStyles = makeStyles(({ scale }) => ({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: SPACE.xs },
  lead: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    minHeight: TARGET,
  },
  titled: { flexGrow: 1, flexBasis: TARGET + 120 * scale },
  title: { minWidth: 0 },
  masthead: { paddingStart: SPACE.md },
  actions: { flexDirection: 'row', alignItems: 'center', marginStart: 'auto' },
}))
