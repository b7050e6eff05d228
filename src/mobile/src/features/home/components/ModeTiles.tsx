import { useNavigation } from '@react-navigation/native'
import type { LucideIcon } from 'lucide-react-native'
import Languages from 'lucide-react-native/icons/languages'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import Mic from 'lucide-react-native/icons/mic'
import Radio from 'lucide-react-native/icons/radio'
import Send from 'lucide-react-native/icons/send'
import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { PlanBadge } from '@/components/Badge'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { Inline } from '@/components/Layout'
import { Text } from '@/components/Text'
import { AllUnreadBadge } from '@/features/messages/components/UnreadBadge'
import { usePaidFeature } from '@/features/plans/hooks/usePaidFeature'
import { makeStyles } from '@/theme/make-styles'
import { SPACE } from '@/theme/metrics'

export function ModeTiles(): ReactNode {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const hosting = usePaidFeature('hostRooms')
  const hostBadge = hosting.needsPlan && <PlanBadge />
  const host = (kind: 'broadcast' | 'party'): void =>
    hosting.attempt(() => navigate('RoomHost', { kind }))

  return (
    <Inline wrap align="stretch">
      <Tile icon={Mic} label={t('home.modes.transcribe')} onPress={() => navigate('Transcribe')} />
      <Tile
        icon={MessagesSquare}
        label={t('home.modes.liveChat')}
        onPress={() => navigate('LiveChat')}
      />
      <Tile
        icon={Languages}
        label={t('home.modes.translate')}
        onPress={() => navigate('Translate')}
      />
      <Tile
        icon={Send}
        label={t('home.modes.messages')}
        badge={<AllUnreadBadge />}
        onPress={() => navigate('Contacts')}
      />
      <Tile
        icon={Radio}
        label={t('home.modes.broadcast')}
        badge={hostBadge}
        onPress={() => host('broadcast')}
      />
      <Tile
        icon={Users}
        label={t('home.modes.party')}
        badge={hostBadge}
        onPress={() => host('party')}
      />
    </Inline>
  )
}

type TileProps = { icon: LucideIcon; label: string; badge?: ReactNode; onPress(): void }

/** The label comes first for screen readers, and is drawn last. */
function Tile({ icon, label, badge, onPress }: TileProps): ReactNode {
  const styles = useStyles()
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Text variant="caption" weight="bold" style={styles.label}>
        {label}
      </Text>
      <Inline wrap gap="xs" justify="space-between">
        <Icon icon={icon} tone="accent" />
        {badge}
      </Inline>
    </Card>
  )
}

function columnsAt(scale: number): number {
  if (scale > 1.7) return 1
  return scale > 1.1 ? 2 : 3
}

const useStyles = makeStyles(({ scale }) => ({
  // A long word may run into the padding rather than break.
  label: { marginEnd: columnsAt(scale) > 1 ? -SPACE.sm : 0 },
  tile: {
    flexGrow: 1,
    flexBasis: `${90 / columnsAt(scale)}%`,
    ...(columnsAt(scale) > 1
      ? {
          flexDirection: 'column-reverse',
          justifyContent: 'space-between',
          minHeight: 84,
          paddingEnd: SPACE.sm,
        }
      : { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' }),
  },
}))
