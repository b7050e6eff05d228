import type { Lang } from '@hearleaf/contracts'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { makeStyles } from '@/theme/make-styles'
import { Icon } from './Icon'
import { Row } from './Row'
import { Touchable } from './Touchable'

type Props = {
  label: string
  lang?: Lang
  checked: boolean
  onChange(checked: boolean): void
  disabled?: boolean
  /** Draws the box alone, for a line whose words are a control of their own. */
  boxOnly?: boolean
}

export function Checkbox({ label, lang, checked, onChange, disabled, boxOnly }: Props): ReactNode {
  const styles = useStyles()
  const control = {
    role: 'checkbox',
    'aria-checked': checked,
    disabled,
    onPress: () => onChange(!checked),
  } as const
  const box = (
    <View style={[styles.box, checked && styles.checked]}>
      <View style={!checked && styles.unseen}>
        <Icon icon={Check} size={18} tone="inverse" />
      </View>
    </View>
  )
  if (!boxOnly)
    return <Row {...control} title={label} titleLang={lang} leading={box} divided={false} />
  return (
    <Touchable {...control} aria-label={label} style={styles.alone}>
      {box}
    </Touchable>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  box: { borderWidth: 2, borderColor: colors.border, borderRadius: 6 },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  unseen: { opacity: 0 },
  alone: { alignItems: 'center' },
}))
