import type { ReactNode } from 'react'
import { makeStyles } from '@/theme/make-styles'
import { RADIUS, SPACE } from '@/theme/metrics'
import { Button, type ButtonProps } from './Button'

/** Floats over the foot of a list, to lead back to a row that is out of sight. */
export function FloatingButton(props: ButtonProps): ReactNode {
  return <Button {...props} style={useStyles().button} />
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    bottom: SPACE.md,
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
    boxShadow: `0 2px 12px ${colors.shadow}`,
  },
}))
