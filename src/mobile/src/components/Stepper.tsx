import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { makeStyles } from '@/theme/make-styles'
import { SPACE } from '@/theme/metrics'
import { IconButton } from './IconButton'
import { Text } from './Text'

/** A step without `onPress` is at its limit. */
type Step = { label: string; onPress?(): void }

type Props = { text: string; less: Step; more: Step }

export function Stepper({ text, less, more }: Props): ReactNode {
  const styles = useStyles()
  return (
    <View style={styles.stepper}>
      <View style={styles.face} />
      <IconButton {...less} icon={Minus} size={18} disabled={!less.onPress} />
      <Text variant="caption" weight="medium" aria-live="polite" centered style={styles.text}>
        {text}
      </Text>
      <IconButton {...more} icon={Plus} size={18} disabled={!more.onPress} />
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
  },
  face: {
    position: 'absolute',
    top: SPACE.xs,
    bottom: SPACE.xs,
    start: 0,
    end: 0,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: SPACE.xl,
    backgroundColor: colors.raised,
  },
  text: { position: 'relative', paddingVertical: SPACE.sm },
}))
