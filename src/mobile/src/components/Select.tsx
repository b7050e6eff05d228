import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { SPACE } from '@/theme/metrics'
import { FieldFrame } from './FieldFrame'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

type Props = { label: string; hint?: string; text: string; onPress(): void }

/** A form's field whose value is picked from a sheet. */
export function Select({ label, hint, text, onPress }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <FieldFrame label={label} remark={hint}>
      <Touchable
        aria-label={t('common.labelled', { label, value: text })}
        onPress={onPress}
        style={styles.select}
      >
        <Text tone="strong">{text}</Text>
        <Icon icon={ChevronDown} size={20} tone="muted" />
      </Touchable>
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  select: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    padding: SPACE.md,
  },
})
