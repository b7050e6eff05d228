import type { Gap } from '@hearleaf/contracts'
import type { LucideIcon } from 'lucide-react-native'
import Keyboard from 'lucide-react-native/icons/keyboard'
import MicOff from 'lucide-react-native/icons/mic-off'
import Phone from 'lucide-react-native/icons/phone'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/Icon'
import { Inline } from '@/components/Layout'
import { Text } from '@/components/Text'
import { useFormat } from '@/i18n/useFormat'
import { makeStyles } from '@/theme/make-styles'
import { SPACE } from '@/theme/metrics'

export const GAP_ICONS: Record<Gap['cause'], LucideIcon> = {
  call: Phone,
  dictation: Keyboard,
  microphone: MicOff,
}

export function GapMarker({ gap }: { gap: Gap }): ReactNode {
  const { t } = useTranslation()
  const styles = useStyles()
  const length = useFormat().duration(Math.max(gap.lengthMs, 1000))
  const rule = (
    <View style={styles.rule}>
      <View style={styles.dashes} />
    </View>
  )
  return (
    <Inline style={styles.marker}>
      {rule}
      <Icon icon={GAP_ICONS[gap.cause]} size={16} tone="waiting" />
      <Text variant="caption" tone="waiting">
        {t(`notes.gap.${gap.cause}`, { length })}
      </Text>
      {rule}
    </Inline>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  marker: { paddingVertical: SPACE.sm },
  rule: { flexGrow: 1, height: 1, overflow: 'hidden', opacity: 0.4 },
  // iOS draws dashes only all the way round a box, so the rule shows the top of one.
  dashes: { height: 4, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.waiting },
}))
