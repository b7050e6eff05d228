import type { ReactNode } from 'react'
import { View } from 'react-native'
import { makeStyles } from '@/theme/make-styles'
import { GUTTER, RADIUS, SPACE } from '@/theme/metrics'
import { Button, type ButtonProps } from '../Button'
import { Inline, Stack } from '../Layout'
import { Scroll } from '../Scroll'
import { Text } from '../Text'
import { useBottomInset } from '../useBottomInset'
import { Entrance } from './Entrance'
import { Overlay } from './Overlay'

type Props = {
  title: string
  message?: string
  actions: ButtonProps[]
  /** Android's back button, or a screen reader's escape. A tap outside does nothing. */
  onClose(): void
  children?: ReactNode
}

/** Open for as long as it is rendered. */
export function Dialog({ title, message, actions, onClose, children }: Props): ReactNode {
  const styles = useStyles()
  const paddingBottom = useBottomInset()
  return (
    <Overlay title={title} onClose={onClose}>
      <View style={[styles.centre, { paddingBottom }]}>
        <Entrance style={styles.dialog}>
          <Scroll>
            <Stack gap="sm">
              <Text variant="heading">{title}</Text>
              {message ? <Text>{message}</Text> : null}
            </Stack>
            {children}
          </Scroll>
          <Inline wrap gutter>
            {actions.map((action) => (
              <Button key={action.label} grow {...action} />
            ))}
          </Inline>
        </Entrance>
      </View>
    </Overlay>
  )
}

const useStyles = makeStyles(({ colors, isCramped }) => ({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: isCramped ? SPACE.sm : SPACE.xl,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    paddingVertical: GUTTER,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.raised,
  },
}))
